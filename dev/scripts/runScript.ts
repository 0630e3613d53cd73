import type {Service} from './processes';

const INTERRUPTED_EXIT_CODE = 130;

/** Waits for a service to start, and has it stopped when the script ends. */
export type ManageService = <Started extends Service>(start: Promise<Started>) => Promise<Started>;

/**
 * Runs a command's body. A failure prints its message alone and sets exit code 1. Success, failure
 * and Ctrl-C all stop the services that were passed to `manageService`.
 */
export function runScript(runBody: (manageService: ManageService) => Promise<void>) {
  const starts: Promise<Service>[] = [];
  let isExiting = false;

  async function exitScript(exitCode: number, message?: string) {
    if (isExiting) {
      return;
    }
    isExiting = true;
    if (message) {
      console.error(message);
    }
    await Promise.allSettled(starts.map(async start => (await start).stop()));
    process.exit(exitCode);
  }

  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signal, () => void exitScript(INTERRUPTED_EXIT_CODE));
  }
  runBody(start => {
    starts.push(start);
    return start;
  }).then(
    () => exitScript(0),
    error => exitScript(1, error instanceof Error ? error.message : String(error)),
  );
}
