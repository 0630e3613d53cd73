import {getChromiumLaunchOptions} from './chromium';
import {startPreviewBuildServer} from './previewServer';
import {runTool} from './processes';
import type {ManageService} from './runScript';
import {switchToTestPorts} from './testPorts';

/** Runs one Playwright project with the servers that the selected tests need. */
export async function runPlaywright(manageService: ManageService, project: string, args: string[]) {
  getChromiumLaunchOptions();
  const {ports} = switchToTestPorts();
  await manageService(startPreviewBuildServer(ports.preview));
  await runTool('playwright', ['test', `--project=${project}`, ...args]);
}
