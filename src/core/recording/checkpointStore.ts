import {createRecorder, type Recorder} from '../../domain/recording/recorder';
import type {RecorderState} from '../../domain/recording/recorderState';
import {restoreLostDistance} from '../../domain/summary/lostChunks';
import {writeFailed, writeSucceeded} from '../app/app.slice';
import type {CoreContext} from '../core';
import {createChunkEntries, listChunkKeys} from '../runs/chunkStore';
import {archiveRows} from '../storage/archive';

const CHECKPOINT_KEY = 'checkpoint';
const CHECKPOINT_VERSION = 1;

interface Checkpoint {
  version: number;
  /** The run time that stored chunks cover. */
  durationS: number;
  state: RecorderState;
}

function parseCheckpoint(text: string): Checkpoint | 'unreadable' {
  try {
    const checkpoint = JSON.parse(text) as Checkpoint;
    return checkpoint.version === CHECKPOINT_VERSION ? checkpoint : 'unreadable';
  } catch {
    return 'unreadable';
  }
}

export function createCheckpointStore({
  services,
  storage,
  chunkStore,
  dispatch,
  getState,
}: CoreContext) {
  /** Encoded chunks that no write has stored yet. A retry does not encode them again. */
  let unsavedEntries: Record<string, string> = {};

  /** Stores the changed chunks and the recorder's state in one atomic write. */
  async function writeCheckpoint({state, samples, getDurationS}: Recorder) {
    const chunks = samples.takeDirtyChunks(getDurationS());
    Object.assign(unsavedEntries, createChunkEntries(state.setup.id, chunks));
    const checkpoint: Checkpoint = {
      version: CHECKPOINT_VERSION,
      durationS: Math.min(getDurationS(), samples.getCapacityS()),
      state,
    };
    try {
      await storage.setMany({
        ...unsavedEntries,
        [CHECKPOINT_KEY]: JSON.stringify(checkpoint),
      });
      unsavedEntries = {};
      dispatch(writeSucceeded('recording'));
    } catch (error) {
      if (!getState().app.failedWrites.recording) {
        services.crashReporter.recordError(error, 'checkpoint-write');
      }
      dispatch(writeFailed('recording'));
      throw error;
    }
  }

  async function readCheckpoint() {
    const text = (await storage.getMany([CHECKPOINT_KEY]))[CHECKPOINT_KEY];
    return typeof text === 'string' ? parseCheckpoint(text) : null;
  }

  /** The checkpoint knows the total distance, so a lost chunk costs its readings but no meters. */
  async function readRecorder({state, durationS}: Checkpoint) {
    const samples = await chunkStore.readSamples({...state.setup, durationS});
    restoreLostDistance(samples, state.distance.final.distanceM);
    return createRecorder(state, samples);
  }

  function archiveCheckpoint() {
    return archiveRows(storage, CHECKPOINT_KEY, services.clock.getWallTimeMs());
  }

  function removeCheckpoint() {
    return storage.removeMany([CHECKPOINT_KEY]);
  }

  async function removeRecording({state, samples}: Recorder) {
    const durationS = samples.getCapacityS();
    await storage.removeMany([CHECKPOINT_KEY, ...listChunkKeys({id: state.setup.id, durationS})]);
    unsavedEntries = {};
    dispatch(writeSucceeded('recording'));
  }

  return {
    writeCheckpoint,
    readCheckpoint,
    readRecorder,
    archiveCheckpoint,
    removeCheckpoint,
    removeRecording,
  };
}

export type CheckpointStore = ReturnType<typeof createCheckpointStore>;
