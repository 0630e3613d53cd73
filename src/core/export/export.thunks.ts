import {strToU8} from 'fflate';
import {formatRunIndexRow, RUN_INDEX_HEADER} from '../../domain/export/csvEncoder';
import {createFileNamer, formatLocalTime, getRunFileStem} from '../../domain/export/fileNames';
import {
  EXPORT_MIME_TYPES,
  type ArchiveFormat,
  type ExportFormat,
} from '../../domain/export/runEncoder';
import {createZipEncoder} from '../../domain/export/zipEncoder';
import type {Run} from '../../domain/runs/run';
import type {SharedFile} from '../../services/media/media';
import type {AppThunk, Core} from '../core';
import {selectVisibleRun, selectVisibleRuns} from '../runs/runs.selectors';
import {
  createSlicedWriter,
  throwIfAborted,
  writeTemporaryFile,
  type TaskControl,
  type WriteBytes,
} from '../share/fileTask';
import {writeRun} from './writeRun';

const INDEX_FILE_NAME = 'runs.csv';

export class RunNotDownloadedError extends Error {}

export interface RunArchive extends SharedFile {
  /** The runs that could not be downloaded: the archive lists them, but has no file for them. */
  missingRunCount: number;
}

/** Tries to download the run's samples if they are absent, and returns its current row. */
async function loadRun({getState, syncEngine}: Core, runId: string) {
  if (selectVisibleRun(getState(), runId)?.isDownloaded === false) {
    // A failure leaves `isDownloaded` false, and the callers report that.
    await Promise.allSettled([syncEngine.downloadRun(runId)]);
  }
  return selectVisibleRun(getState(), runId);
}

/** Writes one run to a temporary file. Downloads it first, or throws `RunNotDownloadedError`. */
export function exportRun(
  runId: string,
  format: ExportFormat,
  {signal, onProgress}: TaskControl,
): AppThunk<Promise<SharedFile>> {
  return async (_dispatch, _getState, core) => {
    const run = await loadRun(core, runId);
    if (!run?.isDownloaded) {
      throw new RunNotDownloadedError(`The samples of run ${runId} are not on this phone`);
    }
    const fileName = `${getRunFileStem(run)}.${format}`;
    const uri = await writeTemporaryFile(core.services.media.files, fileName, signal, writeBytes =>
      writeRun(core, run, format, {writeBytes, onProgress}),
    );
    return {uri, mimeType: EXPORT_MIME_TYPES[format]};
  };
}

function createArchiveWriter(writeBytes: WriteBytes, signal: AbortSignal) {
  const zip = createZipEncoder();
  return {
    async writeEntry(fileName: string, writeContent: (writeBytes: WriteBytes) => Promise<void>) {
      const entry = zip.startEntry(fileName);
      await writeContent(createSlicedWriter(bytes => writeBytes(entry.encodeBytes(bytes)), signal));
      await writeBytes(entry.encodeEnd());
    },
    writeDirectory: () => writeBytes(zip.encodeDirectory()),
  };
}

/** Returns the number of runs that could not be downloaded. */
async function writeArchive(
  core: Core,
  format: ArchiveFormat,
  writeArchiveBytes: WriteBytes,
  {signal, onProgress}: TaskControl,
) {
  const runs = selectVisibleRuns(core.getState());
  const totalS = runs.reduce((sumS, run) => sumS + run.durationS, 0);
  const archive = createArchiveWriter(writeArchiveBytes, signal);
  const getUniqueFileName = createFileNamer(format);
  const indexRows = [RUN_INDEX_HEADER];
  let completedS = 0;
  let missingRunCount = 0;

  async function addRun(run: Run) {
    const fileName = getUniqueFileName(getRunFileStem(run));
    await archive.writeEntry(fileName, writeBytes =>
      writeRun(core, run, format, {
        writeBytes,
        onProgress: fraction => onProgress((completedS + fraction * run.durationS) / totalS),
      }),
    );
    return fileName;
  }

  for (const listedRun of runs) {
    throwIfAborted(signal);
    const run = await loadRun(core, listedRun.id);
    // A sync may have deleted the run since the export began.
    if (run) {
      indexRows.push(formatRunIndexRow(run, run.isDownloaded ? await addRun(run) : null));
      missingRunCount += run.isDownloaded ? 0 : 1;
    }
    completedS += listedRun.durationS;
  }
  await archive.writeEntry(INDEX_FILE_NAME, writeBytes => writeBytes(strToU8(indexRows.join(''))));
  await archive.writeDirectory();
  return missingRunCount;
}

/** Writes a ZIP archive with a file for each run and a list of all runs, one run at a time. */
export function exportAllRuns(
  format: ArchiveFormat,
  control: TaskControl,
): AppThunk<Promise<RunArchive>> {
  return async (_dispatch, _getState, core) => {
    const {clock, media} = core.services;
    const [date] = formatLocalTime(clock.getWallTimeMs(), clock.getUtcOffsetMin()).split(' ');
    const fileName = `Instep runs ${date}.zip`;
    let missingRunCount = 0;
    const uri = await writeTemporaryFile(
      media.files,
      fileName,
      control.signal,
      async writeBytes => {
        missingRunCount = await writeArchive(core, format, writeBytes, control);
      },
    );
    return {uri, mimeType: 'application/zip', missingRunCount};
  };
}
