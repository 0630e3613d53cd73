import type {RootState} from '../rootReducer';

const MIN_DURATION_S = 60;
const MIN_DISTANCE_M = 50;

export function selectIsRunTooShort({recording}: RootState) {
  const figures = recording.activeRun?.figures;
  return !!figures && (figures.durationS < MIN_DURATION_S || figures.distanceM < MIN_DISTANCE_M);
}

/** Counts the active run's pods only. */
export function selectConnectedPodCount({recording, podStatus}: RootState) {
  const pods = recording.activeRun?.pods ?? [];
  return pods.filter(pod => podStatus.statuses[pod.id]?.connection === 'connected').length;
}

export function selectIsReconnecting(state: RootState) {
  return selectConnectedPodCount(state) < (state.recording.activeRun?.pods.length ?? 0);
}

export function selectIsLocationLost({recording}: RootState) {
  return recording.activeRun !== null && recording.gpsStatus === 'lost';
}
