import {execFile} from 'node:child_process';
import {mkdir, readFile, stat} from 'node:fs/promises';
import path from 'node:path';
import {promisify} from 'node:util';
import {PROJECT_DIRECTORY, runTool} from './processes';
import {runScript} from './runScript';

const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, '.cache/bundles');
const DEV_DIRECTORY = path.join(PROJECT_DIRECTORY, 'dev', path.sep);
/** The compiler that the Gradle and Xcode builds use. */
const HERMESC_PATH = path.join(
  path.dirname(require.resolve('hermes-compiler/package.json')),
  'hermesc',
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin',
  'hermesc',
);

async function assertNoDevModules(sourceMapPath: string) {
  const {sources}: {sources: string[]} = JSON.parse(await readFile(sourceMapPath, 'utf8'));
  const devModules = sources.filter(source =>
    path.resolve(PROJECT_DIRECTORY, source).startsWith(DEV_DIRECTORY),
  );
  if (devModules.length > 0) {
    throw new Error(`The release bundle contains dev/ modules:\n${devModules.join('\n')}`);
  }
}

async function buildBundle(platform: 'ios' | 'android') {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${platform}.js`);
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = path.join(OUTPUT_DIRECTORY, `${platform}.hbc`);
  await runTool('react-native', [
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
    `--assets-dest=${path.join(OUTPUT_DIRECTORY, platform)}`,
  ]);
  await assertNoDevModules(sourceMapPath);
  await promisify(execFile)(HERMESC_PATH, [
    '-emit-binary',
    '-O',
    '-w',
    '-out',
    bytecodePath,
    bundlePath,
  ]);
  const {size} = await stat(bytecodePath);
  console.log(`${path.relative(PROJECT_DIRECTORY, bytecodePath)}: ${(size / 1e6).toFixed(1)} MB`);
}

runScript(async () => {
  await mkdir(OUTPUT_DIRECTORY, {recursive: true});
  await buildBundle('ios');
  await buildBundle('android');
});
