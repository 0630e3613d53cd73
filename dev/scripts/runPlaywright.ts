import {getChromiumLaunchOptions} from './chromium';
import {startEmulatorService} from './emulatorService';
import {startPreviewBuildServer} from './previewServer';
import {readToolOutput, runTool} from './processes';
import type {ManageService} from './runScript';
import {switchToTestPorts} from './testPorts';

/** Matches the tag `@firebase` in Playwright's JSON report. */
const FIREBASE_TAG_PATTERN = /"tags": \[[^\]]*"@?firebase"/;

/** Runs Playwright. Starts the emulators only if a selected test is tagged @firebase. */
export async function runPlaywright(manageService: ManageService, args: string[]) {
  getChromiumLaunchOptions();
  const {portOffset, ports} = switchToTestPorts();
  const testArgs = ['test', ...args];

  async function startEmulatorsIfNeeded() {
    const testList = await readToolOutput('playwright', [...testArgs, '--list', '--reporter=json']);
    if (FIREBASE_TAG_PATTERN.test(testList)) {
      await manageService(startEmulatorService({portOffset}));
    }
  }

  await Promise.all([
    manageService(startPreviewBuildServer(ports.preview)),
    startEmulatorsIfNeeded(),
  ]);
  await runTool('playwright', testArgs);
}
