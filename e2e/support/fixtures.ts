import {test as baseTest, expect, type BrowserContext} from '@playwright/test';
import {createAppDriver, type AppDriver} from './appDriver';
import {captureScreen, type CaptureOptions} from './captureScreen';

interface Fixtures {
  /** Console errors and warnings that the test provokes on purpose, set with `test.use`. */
  allowedConsolePattern: RegExp | null;
  /** Fails the test on a console error or warning, or an uncaught exception, in a context. */
  watchConsole(context: BrowserContext): void;
  app: AppDriver;
  /** Returns the driver of a second phone, with storage of its own. */
  createSecondApp(): Promise<AppDriver>;
  /** Saves screenshots/<name>/… and checks the screen's accessibility. */
  capture(name: string, options?: CaptureOptions): Promise<void>;
}

export const test = baseTest.extend<Fixtures>({
  allowedConsolePattern: [null, {option: true}],
  watchConsole: [
    async ({context, allowedConsolePattern}, provide) => {
      const problems: string[] = [];
      function watchConsole(watchedContext: BrowserContext) {
        watchedContext.on('weberror', event => problems.push(String(event.error().stack)));
        watchedContext.on('console', message => {
          if (['error', 'warning'].includes(message.type())) {
            problems.push(`${message.text()} (${message.location().url})`);
          }
        });
      }
      watchConsole(context);
      await provide(watchConsole);
      const unexpectedProblems = problems.filter(problem => !allowedConsolePattern?.test(problem));
      expect(unexpectedProblems, 'console errors and warnings').toEqual([]);
    },
    {auto: true},
  ],
  app: ({page}, provide) => provide(createAppDriver(page)),
  createSecondApp: async ({browser, watchConsole}, provide) => {
    const context = await browser.newContext();
    watchConsole(context);
    await provide(async () => createAppDriver(await context.newPage()));
    await context.close();
  },
  capture: ({app}, provide) => provide((name, options) => captureScreen(app, name, options)),
});

export {expect};
