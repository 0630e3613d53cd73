import type {CoreContext} from '../core';
import type {PodLink} from '../pods/podLink';

export type CalibrationController = object;

export function createCalibrationController(
  context: CoreContext,
  podLink: PodLink,
): CalibrationController {
  return {context, podLink};
}
