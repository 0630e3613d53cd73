import {mkdir} from 'node:fs/promises';
import path from 'node:path';
import {getInboxUrl} from '../emulators/inboxClient';
import {getPortOffset} from '../portOffset';
import {getPorts, LOOPBACK_HOST} from '../ports';
import {assertEmulatorsCanStart, startEmulatorService} from './emulatorService';
import {getPreviewUrl, startPreviewDevServer} from './previewServer';
import {assertPortsFree, PROJECT_DIRECTORY, startServerTool} from './processes';
import {runScript} from './runScript';

const DATA_DIRECTORY = path.join(PROJECT_DIRECTORY, '.dev-data/emulators');

function startMetro(port: number) {
  const args = ['start', `--host=${LOOPBACK_HOST}`, `--port=${port}`, '--no-interactive'];
  return startServerTool('react-native', args, port, 'ignore');
}

runScript(async manageService => {
  const portOffset = getPortOffset();
  const ports = getPorts(portOffset);
  await assertPortsFree({preview: ports.preview, Metro: ports.metro});
  await assertEmulatorsCanStart(portOffset);
  await mkdir(DATA_DIRECTORY, {recursive: true});
  const [preview, metro] = await Promise.all([
    manageService(startPreviewDevServer(ports.preview)),
    manageService(startMetro(ports.metro)),
    manageService(startEmulatorService({portOffset, dataDirectory: DATA_DIRECTORY})),
  ]);
  console.log(`
Instep is running. Ctrl-C stops everything.

  Preview     ${getPreviewUrl(ports.preview)}
  Metro       http://${LOOPBACK_HOST}:${ports.metro}
  Inbox       ${getInboxUrl(ports)}
  Auth        http://${LOOPBACK_HOST}:${ports.auth}
  Firestore   http://${LOOPBACK_HOST}:${ports.firestore}
  Functions   http://${LOOPBACK_HOST}:${ports.functions}
`);
  await Promise.race([preview.waitForExit(), metro.waitForExit()]);
  throw new Error('The preview server or Metro has exited.');
});
