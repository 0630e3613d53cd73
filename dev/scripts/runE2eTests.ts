import {runPlaywright} from './runPlaywright';
import {runScript} from './runScript';

runScript(manageService =>
  runPlaywright(manageService, ['--project=e2e', ...process.argv.slice(2)]),
);
