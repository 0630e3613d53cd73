import {defineConfig} from '@playwright/test';
import {getPortOffset} from './dev/portOffset';
import {getPorts} from './dev/ports';
import {getChromiumLaunchOptions} from './dev/scripts/chromium';
import {getPreviewUrl} from './dev/scripts/previewServer';
import {VIEWPORTS} from './e2e/support/captureScreen';

// `npm run test:e2e` and `npm run screenshots` start the servers and set the port offset.
const ports = getPorts(getPortOffset());

export default defineConfig({
  testDir: 'e2e',
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  workers: 1,
  timeout: 120_000,
  expect: {timeout: 15_000},
  use: {
    baseURL: getPreviewUrl(ports.preview),
    launchOptions: getChromiumLaunchOptions(),
    viewport: VIEWPORTS.large,
    locale: 'en-US',
    timezoneId: 'UTC',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
  projects: [
    {name: 'e2e', testIgnore: '**/e2e/screenshots/**'},
    // The theme scales its sizes once, at launch, so each screen size needs a run of its own.
    ...Object.entries(VIEWPORTS).map(([size, viewport]) => ({
      name: `screenshots-${size}`,
      testDir: 'e2e/screenshots',
      timeout: 600_000,
      use: {viewport, deviceScaleFactor: 2},
    })),
  ],
});
