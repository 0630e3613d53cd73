import {spawn, type ChildProcess} from 'node:child_process';
import {once} from 'node:events';
import {accessSync, constants} from 'node:fs';
import {connect} from 'node:net';
import path from 'node:path';
import {setTimeout as waitForTimeout} from 'node:timers/promises';
import {LOOPBACK_HOST} from '../ports';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');

const POLL_INTERVAL_MS = 100;
const START_TIMEOUT_MS = 180_000;

export interface Service {
  stop(): Promise<void>;
}

function isExecutable(filePath: string) {
  try {
    accessSync(filePath, constants.X_OK);
    return true;
  } catch {
    return false;
  }
}

export function findExecutable(name: string) {
  const directories = (process.env.PATH ?? '').split(path.delimiter);
  return directories.map(directory => path.join(directory, name)).find(isExecutable);
}

export function isPortListening(port: number) {
  return new Promise<boolean>(resolve => {
    const socket = connect(port, LOOPBACK_HOST, () => {
      socket.destroy();
      resolve(true);
    });
    socket.on('error', () => resolve(false));
  });
}

export async function assertPortsFree(ports: Record<string, number>) {
  for (const [name, port] of Object.entries(ports)) {
    if (await isPortListening(port)) {
      throw new Error(`Port ${port} (${name}) is busy: free it or set INSTEP_PORT_OFFSET.`);
    }
  }
}

function spawnTool(toolName: string, args: string[], stdout: 'inherit' | 'pipe' | 'ignore') {
  const toolPath = path.join(PROJECT_DIRECTORY, 'node_modules/.bin', toolName);
  const child = spawn(toolPath, args, {
    cwd: PROJECT_DIRECTORY,
    stdio: ['ignore', stdout, 'inherit'],
  });
  const killChild = () => child.kill();
  process.on('exit', killChild);
  return child.on('exit', () => process.off('exit', killChild));
}

function hasExited(child: ChildProcess) {
  return child.exitCode !== null || child.signalCode !== null;
}

/** Runs a tool of node_modules/.bin to its end. Rejects unless its exit code is 0. */
export async function runTool(toolName: string, args: string[]) {
  const [exitCode] = await once(spawnTool(toolName, args, 'inherit'), 'close');
  if (exitCode !== 0) {
    throw new Error(`${toolName} ${args.join(' ')} ended with exit code ${exitCode}.`);
  }
}

/** Returns the standard output of a tool of node_modules/.bin, whatever its exit code. */
export async function readToolOutput(toolName: string, args: string[]) {
  const child = spawnTool(toolName, args, 'pipe');
  let output = '';
  child.stdout?.setEncoding('utf8').on('data', text => (output += text));
  await once(child, 'close');
  return output;
}

/** Starts a server of node_modules/.bin, and resolves once it listens on `port`. */
export async function startServerTool(
  toolName: string,
  args: string[],
  port: number,
  stdout: 'inherit' | 'ignore' = 'inherit',
) {
  await assertPortsFree({[toolName]: port});
  const child = spawnTool(toolName, args, stdout);
  const exit = new Promise(resolve => child.on('exit', resolve));
  const deadlineMs = Date.now() + START_TIMEOUT_MS;
  while (!(await isPortListening(port))) {
    if (hasExited(child) || Date.now() > deadlineMs) {
      child.kill();
      throw new Error(`${toolName} did not start listening on port ${port}.`);
    }
    await waitForTimeout(POLL_INTERVAL_MS);
  }
  return {
    waitForExit: () => exit,
    async stop() {
      child.kill();
      await exit;
    },
  };
}
