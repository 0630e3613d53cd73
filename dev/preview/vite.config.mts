import {fileURLToPath} from 'node:url';
import react from '@vitejs/plugin-react';
import {defineConfig} from 'vite';

const EXTENSIONS = ['.tsx', '.ts', '.jsx', '.js', '.mjs'];
const extensions = [...EXTENSIONS.map(extension => `.web${extension}`), ...EXTENSIONS, '.json'];
// Several React Native libraries publish JSX in .js files.
const moduleTypes = {'.js': 'jsx'} as const;
// dev/scripts/previewServer.ts passes the host and the port.
const portOffset = Number(process.env.INSTEP_PORT_OFFSET ?? 0);

function resolvePath(relativePath: string) {
  return fileURLToPath(new URL(relativePath, import.meta.url));
}

export default defineConfig(({command}) => ({
  root: resolvePath('.'),
  cacheDir: resolvePath('../../.cache/vite'),
  clearScreen: false,
  logLevel: 'warn',
  plugins: [react()],
  define: {
    global: 'globalThis',
    __DEV__: JSON.stringify(command === 'serve'),
    INSTEP_PORT_OFFSET: JSON.stringify(portOffset),
  },
  resolve: {alias: [{find: /^react-native$/, replacement: 'react-native-web'}], extensions},
  optimizeDeps: {rolldownOptions: {moduleTypes, resolve: {extensions}}},
  build: {
    outDir: resolvePath(`../../.cache/preview-${portOffset}`),
    emptyOutDir: true,
    // Unminified names keep the stack traces of failed tests readable.
    minify: false,
    reportCompressedSize: false,
    chunkSizeWarningLimit: Infinity,
    rolldownOptions: {
      moduleTypes,
      input: [resolvePath('index.html'), resolvePath('app.html')],
      checks: {pluginTimings: false},
    },
  },
}));
