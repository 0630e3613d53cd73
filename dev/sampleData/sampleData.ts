import type {CoreContext} from '../../src/core/core';
import {runsAdded} from '../../src/core/runs/runs.slice';
import {getFiguresKey} from '../../src/core/runs/summaryStore';
import {RUN_MODES, type Run} from '../../src/domain/runs/run';
import type {Samples} from '../../src/domain/samples/samples';
import {generateRun, type RunShape} from './generateRun';
import {EIGHT_HOUR_RUN, listTrainingRuns} from './trainingPlan';

const DAY_MS = 24 * 3600 * 1000;
const BULK_TEMPLATE_COUNT = 9;
const COPIED_WEEK_COUNT = 3;
const MAX_HISTORY_DAY_COUNT = 3650;

export interface SampleRunOptions extends Partial<RunShape> {
  title?: string;
  notes?: string;
  /** The run ends this many days before now. Ignored when `startedAt` is given. */
  daysAgo?: number;
  /** Epoch milliseconds. */
  startedAt?: number;
  /** Applied to the stored row last, for example `{syncState: 'failed'}`. */
  row?: Partial<Run>;
}

/** Adds generated runs to the app's storage, in the format that the recorder writes. */
export function createSampleData(core: CoreContext) {
  const {clock, createUuid} = core.services;

  async function writeRun({run, samples}: {run: Run; samples: Samples}, options: SampleRunOptions) {
    const endedAt = Math.round(clock.getWallTimeMs() - (options.daysAgo ?? 0) * DAY_MS);
    const startedAt = options.startedAt ?? endedAt - run.durationS * 1000;
    const row: Run = {
      ...run,
      id: createUuid(),
      userId: core.getState().account.userId,
      title: options.title ?? run.title,
      notes: options.notes ?? run.notes,
      startedAt,
      utcOffsetMin: clock.getUtcOffsetMin(),
      updatedAt: startedAt + run.durationS * 1000,
      ...options.row,
    };
    await core.chunkStore.writeSamples(row.id, samples);
    return core.summaryStore.writeSummary(row, samples);
  }

  async function commitRuns(runs: Run[]) {
    core.dispatch(runsAdded(runs));
    await core.saveState();
  }

  /** Stores a run that was recorded elsewhere, such as by a replay, under a new ID. */
  async function importRun(run: Run, samples: Samples, options: SampleRunOptions = {}) {
    const storedRun = await writeRun({run, samples}, options);
    await commitRuns([storedRun]);
    return storedRun;
  }

  function addRun(options: SampleRunOptions = {}) {
    const {run, samples} = generateRun(options);
    return importRun(run, samples, options);
  }

  async function addRuns(optionsList: SampleRunOptions[]) {
    const runs: Run[] = [];
    for (const options of optionsList) {
      runs.push(await writeRun(generateRun(options), options));
    }
    await commitRuns(runs);
    return runs;
  }

  /** One run a day. The runs are short and share a few sample sets, to bound time and storage. */
  async function addManyRuns(runCount = 2000) {
    const templates = Array.from({length: BULK_TEMPLATE_COUNT}, (_, index) =>
      generateRun({
        mode: RUN_MODES[index % RUN_MODES.length],
        sides: ['single'],
        durationS: 600 + 67 * index,
        speedMps: 3 + 0.11 * ((index * 4) % BULK_TEMPLATE_COUNT),
        seed: index + 1,
      }),
    );
    const runs: Run[] = [];
    while (runs.length < runCount) {
      for (const template of templates.slice(0, runCount - runs.length)) {
        runs.push(await writeRun(template, {title: 'Daily run', daysAgo: runs.length}));
      }
    }
    await commitRuns(runs);
  }

  /**
   * Adds full-length runs quickly: one a day, or as many a day as fit them into ten years. Only the
   * newest few have samples. The others copy their row and figures, and count as not downloaded.
   */
  async function addLongHistory(runCount: number) {
    const intervalDays = Math.min(1, MAX_HISTORY_DAY_COUNT / runCount);
    const templates = await addRuns(
      listTrainingRuns(COPIED_WEEK_COUNT).map((run, index) => ({
        ...run,
        daysAgo: index * intervalDays,
      })),
    );
    const figureTexts = await core.storage.getMany(templates.map(getFiguresKey));
    const copies: Run[] = [];
    const entries: Record<string, string> = {};
    for (let index = templates.length; index < runCount; index++) {
      const template = templates[index % templates.length] as Run;
      const startedAt = Math.round(clock.getWallTimeMs() - index * intervalDays * DAY_MS);
      const copy = {...template, id: createUuid(), startedAt, isDownloaded: false};
      copies.push(copy);
      entries[getFiguresKey(copy)] = figureTexts[getFiguresKey(template)] ?? '';
    }
    await core.storage.setMany(entries);
    await commitRuns(copies);
  }

  return {
    importRun,
    addRun,
    addRuns,
    addManyRuns,
    addLongHistory,
    addTrainingHistory: (weekCount = 14) => addRuns(listTrainingRuns(weekCount)),
    addEightHourRun: (options: SampleRunOptions = {}) => addRun({...EIGHT_HOUR_RUN, ...options}),
  };
}

export type SampleData = ReturnType<typeof createSampleData>;
