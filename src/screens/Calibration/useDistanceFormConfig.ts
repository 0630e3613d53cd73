import type {FormikConfig} from 'formik';
import {useTranslation} from 'react-i18next';
import {object, string} from 'yup';
import {KNOWN_DISTANCE_RANGE_M, TRACK_LAP_M} from '../../domain/calibration/calibrationFactor';
import {useAppSelector, useCore} from '../../hooks/useCore';
import {createNumberSchema, parseNumber} from '../../utils/parseNumber';

export interface DistanceValues {
  kind: 'trackLap' | 'custom';
  customText: string;
}

/** Submitting sets the calibration's known distance and then calls `onSubmit`. */
export function useDistanceFormConfig(onSubmit: () => void): FormikConfig<DistanceValues> {
  const {t} = useTranslation();
  const {calibration} = useCore();
  const knownDistanceM = useAppSelector(state => state.calibration.knownDistanceM);
  const customSchema = createNumberSchema({
    ...KNOWN_DISTANCE_RANGE_M,
    rangeMessage: t('calibration.distance.outOfRange'),
  });

  return {
    initialValues:
      knownDistanceM === TRACK_LAP_M
        ? {kind: 'trackLap', customText: ''}
        : {kind: 'custom', customText: String(knownDistanceM)},
    validationSchema: object({
      customText: string().when('kind', {is: 'custom', then: () => customSchema}),
    }),
    async onSubmit({kind, customText}) {
      const distanceM = kind === 'custom' ? parseNumber(customText).value : TRACK_LAP_M;
      if (distanceM !== null) {
        calibration.setKnownDistance(distanceM);
        onSubmit();
      }
    },
  };
}
