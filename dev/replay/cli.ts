import {readFile} from 'node:fs/promises';
import {replayTrace} from './replayTrace';
import {parseTrace} from './trace';

async function printResult(tracePath: string) {
  const events = parseTrace(await readFile(tracePath, 'utf8'));
  const {run, summary, samples, probes, storedByteCount} = await replayTrace(events);
  const {averages, balance, splits, laps} = summary;
  const route = samples.route;
  console.log(
    JSON.stringify({
      // Without the random ID, equal traces print equal lines.
      run: {...run, id: undefined},
      averages,
      balance,
      splits: splits.km,
      laps,
      route,
      probes,
      storedByteCount,
    }),
  );
}

async function replayFiles(tracePaths: string[]) {
  if (tracePaths.length === 0) {
    console.error('Usage: npm run replay -- TRACE...');
    process.exitCode = 2;
  }
  for (const tracePath of tracePaths) {
    await printResult(tracePath).catch((error: Error) => {
      // One line per trace, so that a failure does not shift the results that follow it.
      console.log(JSON.stringify({tracePath, error: error.message}));
      process.exitCode = 1;
    });
  }
}

void replayFiles(process.argv.slice(2));
