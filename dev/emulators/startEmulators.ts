import {spawn, type ChildProcessWithoutNullStreams} from 'node:child_process';
import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {getPorts, LOOPBACK_HOST, type Ports} from '../ports';
import {EMULATOR_PROJECT_ID} from './emulatorProject';
import {prepareProject} from './prepareProject';
import {startInbox} from './startInbox';

const START_TIMEOUT_MS = 180_000;
const READY_TEXT = 'All emulators ready';
/** The CLI reports this and carries on without functions. */
const LOAD_FAILURE_TEXT = 'Failed to load function definition';

export interface EmulatorOptions {
  portOffset: number;
  /** Imported at start and exported at stop. Without it the emulators start empty. */
  dataDirectory?: string;
}

/** Keeps the CLI and the Admin SDK from looking for a cloud metadata server. */
export function getOfflineEnvironment(ports: Ports) {
  return {
    METADATA_SERVER_DETECTION: 'none',
    GCE_METADATA_HOST: `${LOOPBACK_HOST}:${ports.inbox}`,
  };
}

function waitUntilReady(cli: ChildProcessWithoutNullStreams) {
  return new Promise<void>((resolve, reject) => {
    let output = '';
    const rejectWithOutput = (cause: string) => reject(new Error(`${cause}\n${output}`));
    const readOutput = (data: Buffer) => {
      output = (output + data.toString()).slice(-8000);
      if (output.includes(LOAD_FAILURE_TEXT)) {
        rejectWithOutput('The Functions emulator could not load dev/functions/index.ts');
      } else if (output.includes(READY_TEXT)) {
        resolve();
      }
    };
    cli.stdout.on('data', readOutput);
    cli.stderr.on('data', readOutput);
    cli.on('error', error => reject(new Error(`Cannot run the Firebase CLI: ${error.message}`)));
    cli.on('exit', exitCode => rejectWithOutput(`The Firebase CLI exited with code ${exitCode}`));
    AbortSignal.timeout(START_TIMEOUT_MS).addEventListener('abort', () =>
      rejectWithOutput(`The emulators were not ready after ${START_TIMEOUT_MS} ms`),
    );
  });
}

/** Starts the Auth, Firestore and Functions emulators and the inbox. Returns their stop function. */
export async function startEmulators({portOffset, dataDirectory}: EmulatorOptions) {
  const ports = getPorts(portOffset);
  const stopInbox = await startInbox(ports);
  const {projectDirectory, configDirectory} = await prepareProject(ports).catch(async error => {
    await stopInbox();
    throw error;
  });
  // The hub's locator file is in TMPDIR and is named only after the project ID.
  const temporaryDirectory = await mkdtemp(path.join(tmpdir(), 'instep-'));
  const dataArguments = dataDirectory
    ? ['--import', path.resolve(dataDirectory), '--export-on-exit']
    : [];
  const cli = spawn(
    'firebase',
    [
      'emulators:start',
      '--only=auth,firestore,functions',
      `--project=${EMULATOR_PROJECT_ID}`,
      ...dataArguments,
    ],
    {
      cwd: projectDirectory,
      // Ctrl-C must not reach the CLI as well: a second signal makes it skip the data export.
      detached: true,
      env: {
        ...process.env,
        ...getOfflineEnvironment(ports),
        INSTEP_PORT_OFFSET: String(portOffset),
        TMPDIR: temporaryDirectory,
        XDG_CONFIG_HOME: configDirectory,
        NO_UPDATE_NOTIFIER: '1',
        FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: 'true',
        FUNCTIONS_DISCOVERY_TIMEOUT: '60',
        // The CLI asks npm for the latest firebase-functions version.
        npm_config_offline: 'true',
        // The CLI posts its status to an editor extension's fixed port. The inbox ignores it.
        VSCODE_WEBHOOK_PORT: String(ports.inbox),
      },
    },
  );
  const cliClosed = new Promise(resolve => cli.on('exit', resolve).on('error', resolve));
  const interruptCli = () => void (cli.killed || cli.kill('SIGINT'));
  process.on('exit', interruptCli);

  async function stopEmulators() {
    interruptCli();
    await cliClosed;
    process.off('exit', interruptCli);
    await stopInbox();
    await rm(temporaryDirectory, {recursive: true, force: true});
  }

  try {
    await waitUntilReady(cli);
  } catch (error) {
    await stopEmulators();
    throw error;
  }
  return stopEmulators;
}
