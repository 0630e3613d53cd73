import {LOOPBACK_HOST} from '../ports';
import {runTool, startServerTool} from './processes';

const CONFIG_ARGS = ['--config', 'dev/preview/vite.config.mts', '--configLoader', 'runner'];

export function getPreviewUrl(port: number) {
  return `http://${LOOPBACK_HOST}:${port}`;
}

export function startPreviewDevServer(port: number) {
  return startServerTool('vite', CONFIG_ARGS, port);
}

/** Serves a production build, which loads much faster than the dev server's modules. */
export async function startPreviewBuildServer(port: number) {
  await runTool('vite', ['build', ...CONFIG_ARGS]);
  return startServerTool('vite', ['preview', ...CONFIG_ARGS], port, 'ignore');
}
