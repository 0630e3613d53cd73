import {mkdir, rm, writeFile} from 'node:fs/promises';
import path from 'node:path';
import {build} from 'esbuild';
import firebaseJson from '../../firebase.json';
import {LOOPBACK_HOST, type Ports} from '../ports';

const ROOT_DIRECTORY = path.resolve(__dirname, '../..');

/** The CLI's auxiliary servers. Their default ports would collide between two checkouts. */
export function getAuxiliaryPorts({auth}: Ports) {
  return {
    hub: auth + 2000,
    logging: auth + 3000,
    eventarc: auth + 4000,
    tasks: auth + 5000,
    firestoreWebsocket: auth + 6000,
  };
}

function createCliConfig(ports: Ports) {
  const auxiliaryPorts = getAuxiliaryPorts(ports);
  const host = LOOPBACK_HOST;
  return {
    firestore: {rules: path.join(ROOT_DIRECTORY, firebaseJson.firestore.rules)},
    functions: {source: 'functions', runtime: firebaseJson.functions.runtime},
    emulators: {
      auth: {host, port: ports.auth},
      firestore: {host, port: ports.firestore, websocketPort: auxiliaryPorts.firestoreWebsocket},
      functions: {host, port: ports.functions},
      hub: {host, port: auxiliaryPorts.hub},
      logging: {host, port: auxiliaryPorts.logging},
      eventarc: {host, port: auxiliaryPorts.eventarc},
      tasks: {host, port: auxiliaryPorts.tasks},
      ui: {enabled: false},
      singleProjectMode: false,
    },
  };
}

async function writeJson(filePath: string, value: unknown) {
  await mkdir(path.dirname(filePath), {recursive: true});
  await writeFile(filePath, JSON.stringify(value, null, 2));
}

/**
 * Writes a Firebase project directory that has these `ports` and the dev functions entry. Returns
 * it with the directory to use as the CLI's `XDG_CONFIG_HOME`.
 */
export async function prepareProject(ports: Ports) {
  const projectDirectory = path.join(ROOT_DIRECTORY, '.cache', `emulators-${ports.auth}`);
  const configDirectory = path.join(projectDirectory, 'config');
  await rm(projectDirectory, {recursive: true, force: true});
  await writeJson(path.join(projectDirectory, 'firebase.json'), createCliConfig(ports));
  await writeJson(path.join(projectDirectory, 'functions/package.json'), {
    main: 'index.js',
    dependencies: {'firebase-admin': '*', 'firebase-functions': '*'},
  });
  // Without a recent message of the day in its settings, the CLI downloads one at every start.
  await writeJson(path.join(configDirectory, 'configstore/firebase-tools.json'), {
    motd: {fetched: Date.now()},
  });
  await build({
    entryPoints: [path.join(ROOT_DIRECTORY, 'dev/functions/index.ts')],
    outfile: path.join(projectDirectory, 'functions/index.js'),
    bundle: true,
    packages: 'external',
    platform: 'node',
  });
  return {projectDirectory, configDirectory};
}
