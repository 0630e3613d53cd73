import {getAuxiliaryPorts} from '../emulators/prepareProject';
import {startEmulators, type EmulatorOptions} from '../emulators/startEmulators';
import {getPorts} from '../ports';
import {assertPortsFree, findExecutable, type Service} from './processes';

/** The tests share one set of emulators, so they run one file at a time. */
export const FIREBASE_JEST_ARGS = [
  '--selectProjects=firebase',
  '--runInBand',
  '--testTimeout=60000',
];

const PREREQUISITES = {
  java: 'Java was not found on PATH: install Java 11 or newer for the Firestore emulator.',
  firebase: 'The Firebase CLI was not found on PATH: run `npm install -g firebase-tools@14`.',
};

/** Throws a one-line error for a missing prerequisite or a busy port. */
export async function assertEmulatorsCanStart(portOffset: number) {
  for (const [executableName, message] of Object.entries(PREREQUISITES)) {
    if (!findExecutable(executableName)) {
      throw new Error(message);
    }
  }
  const ports = getPorts(portOffset);
  const {auth, firestore, functions, smtp, inbox} = ports;
  await assertPortsFree({auth, firestore, functions, smtp, inbox, ...getAuxiliaryPorts(ports)});
}

export async function startEmulatorService(options: EmulatorOptions): Promise<Service> {
  await assertEmulatorsCanStart(options.portOffset);
  console.log('Starting the Firebase emulators…');
  return {stop: await startEmulators(options)};
}
