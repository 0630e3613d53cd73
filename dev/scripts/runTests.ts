import {getChromiumLaunchOptions} from './chromium';
import {assertEmulatorsCanStart, FIREBASE_JEST_ARGS, startEmulatorService} from './emulatorService';
import {startPreviewBuildServer} from './previewServer';
import {runTool} from './processes';
import {runScript} from './runScript';
import {switchToTestPorts} from './testPorts';

runScript(async manageService => {
  const {portOffset, ports} = switchToTestPorts();
  // A missing prerequisite is reported before the first test, not minutes later.
  getChromiumLaunchOptions();
  await assertEmulatorsCanStart(portOffset);

  await runTool('jest', ['--selectProjects', 'core', 'ui']);
  await Promise.all([
    manageService(startEmulatorService({portOffset})),
    manageService(startPreviewBuildServer(ports.preview)),
  ]);
  await runTool('jest', FIREBASE_JEST_ARGS);
  await runTool('playwright', ['test', '--project=e2e']);
});
