import type {PodReadingEvent} from '../../domain/pods/pod';
import {createEmitter, type Unsubscribe} from '../../utils/emitter';
import type {CoreContext} from '../core';

export interface PodLink {
  /** Called once at launch, after stored state and any interrupted run are restored. */
  start(): void;
  subscribeToReadings(listener: (event: PodReadingEvent) => void): Unsubscribe;
}

export function createPodLink(context: CoreContext): PodLink {
  const readings = createEmitter<PodReadingEvent>();
  return {start: () => void context, subscribeToReadings: readings.subscribe};
}
