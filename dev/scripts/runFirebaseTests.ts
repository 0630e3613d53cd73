import {FIREBASE_JEST_ARGS, startEmulatorService} from './emulatorService';
import {runTool} from './processes';
import {runScript} from './runScript';
import {switchToTestPorts} from './testPorts';

runScript(async manageService => {
  const {portOffset} = switchToTestPorts();
  await manageService(startEmulatorService({portOffset}));
  await runTool('jest', [...FIREBASE_JEST_ARGS, ...process.argv.slice(2)]);
});
