import {LOOPBACK_HOST} from '../ports';
import {runTool, startServerTool} from './processes';

const CONFIG_ARGS = ['--config', 'dev/preview/vite.config.mts'];

function getServerArgs(port: number) {
  return [...CONFIG_ARGS, `--host=${LOOPBACK_HOST}`, `--port=${port}`, '--strictPort'];
}

export function getPreviewUrl(port: number) {
  return `http://${LOOPBACK_HOST}:${port}`;
}

export function startPreviewDevServer(port: number) {
  return startServerTool('vite', getServerArgs(port), port);
}

/** Serves a production build, which loads much faster than the dev server's modules. */
export async function startPreviewBuildServer(port: number) {
  await runTool('vite', ['build', ...CONFIG_ARGS]);
  return startServerTool('vite', ['preview', ...getServerArgs(port)], port, 'ignore');
}
