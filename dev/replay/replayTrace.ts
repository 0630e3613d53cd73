import {selectVisibleRuns} from '../../src/core/runs/runs.selectors';
import {restartTestCore} from '../testing/createTestCore';
import {createSimulatedPhone, type SimulatedPhone} from './simulatedPhone';
import type {TraceEvent} from './trace';

/** Reads the newest run back from storage, in a new process. */
export async function readSavedRun(phone: SimulatedPhone) {
  const core = await restartTestCore(phone.getCore());
  const [run] = selectVisibleRuns(core.getState());
  if (!run) {
    throw new Error('The trace saved no run: it needs pair, start and stop events');
  }
  return {
    run,
    summary: await core.summaryStore.readSummary(run),
    samples: await core.chunkStore.readSamples(run),
    probes: phone.probes,
    storedByteCount: core.services.storage.getStoredByteCount(),
  };
}

/** Plays `events` through the real core, on fresh in-memory storage. */
export async function replayTrace(events: TraceEvent[]) {
  const phone = await createSimulatedPhone();
  await phone.playEvents(events);
  return readSavedRun(phone);
}
