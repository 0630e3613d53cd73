import {listLapMarks} from '../../domain/recording/lapTracker';
import {listClosedPauses} from '../../domain/recording/pauses';
import type {Recorder} from '../../domain/recording/recorder';
import type {RunSetup} from '../../domain/recording/recorderState';
import type {Run} from '../../domain/runs/run';
import {i18n} from '../../i18n';
import {selectOwnerId} from '../account/account.slice';
import type {CoreContext} from '../core';
import {runsAdded} from '../runs/runs.slice';
import type {CheckpointStore} from './checkpointStore';

function getPartOfDay(hour: number) {
  if (hour < 4 || hour >= 22) {
    return 'night';
  }
  if (hour < 12) {
    return 'morning';
  }
  return hour < 17 ? 'afternoon' : 'evening';
}

function getDefaultTitle({workoutName, startedAt, utcOffsetMin}: RunSetup) {
  const localHour = new Date(startedAt + utcOffsetMin * 60_000).getUTCHours();
  return workoutName ?? i18n.t(`recording.titles.${getPartOfDay(localHour)}`);
}

/** The summary supplies the distance and the averages. */
function createRunRow(
  {state, getDurationS}: Recorder,
  userId: string | null,
  updatedAt: number,
): Run {
  const {id, mode, startedAt, utcOffsetMin, pods, distanceScale, workoutName} = state.setup;
  const durationS = getDurationS();
  return {
    id,
    userId,
    mode,
    title: getDefaultTitle(state.setup),
    notes: '',
    startedAt,
    utcOffsetMin,
    durationS,
    distanceM: 0,
    avgPaceSPerKm: null,
    avgCadenceSpm: null,
    avgStrideM: null,
    bestEffortsS: [],
    distanceScale,
    pods,
    pauses: listClosedPauses(state.pauses),
    laps: listLapMarks(state.laps, durationS),
    workoutName,
    syncState: 'local',
    isDownloaded: true,
    updatedAt,
    deleted: false,
  };
}

/**
 * Stores a stopped run: chunks, then summary, then row. The checkpoint goes last, so after a kill
 * or a failure at any step the whole save can be repeated.
 */
export async function saveRun(
  context: CoreContext,
  checkpointStore: CheckpointStore,
  recorder: Recorder,
) {
  const {services, summaryStore, dispatch, getState, saveState} = context;
  await checkpointStore.writeCheckpoint(recorder);
  if (!getState().runs.entities[recorder.state.setup.id]) {
    const row = createRunRow(recorder, selectOwnerId(getState()), services.clock.getWallTimeMs());
    const run = await summaryStore.writeSummary(row, recorder.samples.joinChunks(row.durationS));
    dispatch(runsAdded([run]));
  }
  await saveState();
  await checkpointStore.removeCheckpoint();
}
