import {runPlaywright} from './runPlaywright';
import {runScript} from './runScript';

const QUICK_FLAG = '--quick';
const args = process.argv.slice(2);

if (args.includes(QUICK_FLAG)) {
  process.env.SCREENSHOT_SIZES ??= 'large';
  process.env.SCREENSHOT_UNITS ??= 'km';
}

const sizes = (process.env.SCREENSHOT_SIZES ?? 'large,small').split(',');
const projectArgs = sizes.map(size => `--project=screenshots-${size}`);
const filterArgs = args.filter(arg => arg !== QUICK_FLAG);

runScript(manageService => runPlaywright(manageService, [...projectArgs, ...filterArgs]));
