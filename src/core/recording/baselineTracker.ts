import type {PodReadingEvent} from '../../domain/pods/pod';
import type {Recorder} from '../../domain/recording/recorder';
import type {Clock} from '../../services/clock/clock';

/** A pod that dropped out this recently before Start can still supply the run's first meters. */
const MAX_BASELINE_AGE_S = 60;

/** Remembers each pod's latest packet, so that a run is measured from the moment of Start. */
export function createBaselineTracker(clock: Clock) {
  const latestPackets = new Map<string, {event: PodReadingEvent; arrivalMs: number}>();

  function addPacket(event: PodReadingEvent) {
    latestPackets.set(event.podId, {event, arrivalMs: clock.getMonotonicTimeMs()});
  }

  function applyBaselines(recorder: Recorder) {
    for (const {event, arrivalMs} of latestPackets.values()) {
      const ageS = (clock.getMonotonicTimeMs() - arrivalMs) / 1000;
      if (ageS <= MAX_BASELINE_AGE_S) {
        recorder.addBaseline(event, ageS);
      }
    }
  }

  return {addPacket, applyBaselines};
}
