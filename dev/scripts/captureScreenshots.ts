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
const playwrightArgs = args.filter(arg => arg !== QUICK_FLAG);
const optionIndex = playwrightArgs.findIndex(arg => arg.startsWith('-'));
const names = playwrightArgs.splice(0, optionIndex === -1 ? playwrightArgs.length : optionIndex);
// Playwright matches a filter against the absolute path, which includes the checkout's name.
const filterArgs = [...names.map(name => `${name}[^/]*$`), ...playwrightArgs];

runScript(manageService => runPlaywright(manageService, [...projectArgs, ...filterArgs]));
