import {getRunFigures, type RunFigures} from '../../domain/analysis/runFigures';
import type {Run} from '../../domain/runs/run';
import type {Samples} from '../../domain/samples/samples';
import {buildRunSummary, getRowFigures} from '../../domain/summary/buildRunSummary';
import {restoreLostDistance} from '../../domain/summary/lostChunks';
import type {RunSummary} from '../../domain/summary/summary';
import type {KeyValueStorage} from '../../services/storage/storage';
import type {ChunkStore} from './chunkStore';

/** Increase this when a summary's shape or analysis changes; stored ones are then rebuilt. */
const SUMMARY_VERSION = 1;

interface Envelope<Content> {
  version: number;
  distanceScale: number;
  content: Content;
}

function getSummaryKey(run: Pick<Run, 'id'>) {
  return `run/${run.id}/summary`;
}

export function getFiguresKey(run: Pick<Run, 'id'>) {
  return `run/${run.id}/figures`;
}

function serializeContent<Content>({distanceScale}: Run, content: Content) {
  const envelope: Envelope<Content> = {version: SUMMARY_VERSION, distanceScale, content};
  return JSON.stringify(envelope);
}

/** Returns null for text that is absent, corrupt or outdated for `run`. */
function parseContent<Content>(run: Run, text: string | null | undefined): Content | null {
  try {
    const {version, distanceScale, content} = JSON.parse(text ?? '{}') as Envelope<Content>;
    const isCurrent = version === SUMMARY_VERSION && distanceScale === run.distanceScale;
    return isCurrent ? (content ?? null) : null;
  } catch {
    return null;
  }
}

export function createSummaryStore(storage: KeyValueStorage, chunkStore: ChunkStore) {
  function storeSummary(run: Run, summary: RunSummary) {
    return storage.setMany({
      [getSummaryKey(run)]: serializeContent(run, summary),
      [getFiguresKey(run)]: serializeContent(run, getRunFigures(summary)),
    });
  }

  async function readStoredSamples(run: Run) {
    if (!run.isDownloaded) {
      throw new Error(`Samples of run ${run.id} are not downloaded`);
    }
    const samples = await chunkStore.readSamples(run);
    restoreLostDistance(samples, run.distanceM / run.distanceScale);
    return samples;
  }

  async function rebuildSummary(run: Run) {
    const summary = buildRunSummary(run, await readStoredSamples(run));
    // A full disk must not keep a run from opening: the next read rebuilds the summary again.
    await storeSummary(run, summary).catch(() => undefined);
    return summary;
  }

  /** Builds and stores the summary. Returns `run` with its distance and averages filled in. */
  async function writeSummary(run: Run, samples: Samples): Promise<Run> {
    const summary = buildRunSummary(run, samples);
    await storeSummary(run, summary);
    return {...run, ...getRowFigures(summary, run.durationS)};
  }

  /**
   * Reads no samples unless the stored summary is absent, corrupt or outdated for `run`. Rejects if
   * samples are needed and the run is not downloaded.
   */
  async function readSummary(run: Run): Promise<RunSummary> {
    const key = getSummaryKey(run);
    const text = (await storage.getMany([key]))[key];
    return parseContent<RunSummary>(run, text) ?? rebuildSummary(run);
  }

  /** Rebuilds the summary for a treadmill correction, and returns the changes for the run's row. */
  async function rescaleRun(run: Run, distanceScale: number) {
    const scaledRun = {...run, distanceScale};
    const summary = buildRunSummary(scaledRun, await readStoredSamples(run));
    await storeSummary(scaledRun, summary);
    return {distanceScale, ...getRowFigures(summary, run.durationS)};
  }

  /** In the order of `runs`; null for a run whose figures are still in the cloud. */
  async function readFigures(runs: Run[]) {
    const texts = await storage.getMany(runs.map(getFiguresKey));
    const figuresList: (RunFigures | null)[] = [];
    for (const run of runs) {
      const figures = parseContent<RunFigures>(run, texts[getFiguresKey(run)]);
      const needsRebuild = figures === null && run.isDownloaded;
      figuresList.push(needsRebuild ? getRunFigures(await rebuildSummary(run)) : figures);
    }
    return figuresList;
  }

  /** The current summary as it is uploaded. */
  async function readSummaryText(run: Run) {
    return serializeContent(run, await readSummary(run));
  }

  /** Stores a downloaded summary, unless it is corrupt or outdated for `run`. */
  async function writeSummaryText(run: Run, text: string) {
    const summary = parseContent<RunSummary>(run, text);
    if (summary) {
      await storeSummary(run, summary);
    }
  }

  function removeSummaries(runs: Pick<Run, 'id'>[]) {
    return storage.removeMany(runs.flatMap(run => [getSummaryKey(run), getFiguresKey(run)]));
  }

  return {
    writeSummary,
    readSummary,
    rescaleRun,
    readFigures,
    readSummaryText,
    writeSummaryText,
    removeSummaries,
  };
}

export type SummaryStore = ReturnType<typeof createSummaryStore>;
