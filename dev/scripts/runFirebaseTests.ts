import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {getOfflineEnvironment, startEmulators} from '../emulators/startEmulators';
import {getPortOffset} from '../portOffset';
import {getPorts} from '../ports';

async function runFirebaseTests() {
  const portOffset = getPortOffset();
  // Exiting, unlike the default action of a signal, lets the emulators stop.
  process.once('SIGINT', () => process.exit(130));
  process.once('SIGTERM', () => process.exit(143));
  const stopEmulators = await startEmulators({portOffset});
  try {
    const jest = spawn(
      'jest',
      ['--selectProjects=firebase', '--runInBand', '--testTimeout=60000', ...process.argv.slice(2)],
      {stdio: 'inherit', env: {...process.env, ...getOfflineEnvironment(getPorts(portOffset))}},
    );
    const [exitCode] = await once(jest, 'exit');
    process.exitCode = exitCode ?? 1;
  } finally {
    await stopEmulators();
  }
}

runFirebaseTests().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
