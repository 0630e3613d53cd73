import {flushPromises} from '../../../dev/standIns/simulatedClock';
import {createPhoneCrashReporter} from './phoneCrashReporter';

function createPhone({isConfigured = true} = {}) {
  const reports = [];
  let globalHandler;
  const errorUtils = {
    getGlobalHandler: () => globalHandler,
    setGlobalHandler: handler => (globalHandler = handler),
  };
  const library = {
    getCrashlytics() {
      if (!isConfigured) {
        throw new Error("No Firebase App '[DEFAULT]' has been created");
      }
      errorUtils.setGlobalHandler((error, isFatal) => reports.push({error, isFatal}));
      return {isCrashlyticsCollectionEnabled: true};
    },
    recordError: (_crashlytics, error) => reports.push({error, isFatal: false}),
  };
  const crashReporter = createPhoneCrashReporter(async () => library, errorUtils);
  return {crashReporter, reports, errorUtils};
}

async function getReportedError(error) {
  const {crashReporter, reports} = createPhone();
  crashReporter.recordError(error, 'sign-in');
  await flushPromises();
  return reports[0].error;
}

test('a report has the context, name and code in place of the message', async () => {
  const error = Object.assign(new TypeError('runner@example.com'), {code: 'auth/invalid-email'});

  expect((await getReportedError(error)).message).toBe('sign-in TypeError auth/invalid-email');
});

test('a report keeps the stack frames and no line of the message', async () => {
  const error = new Error('Notes:\n  at home with a cold');
  error.stack = `Error: ${error.message}\n    at saveRun (address at main.jsbundle:1:4711)`;

  expect((await getReportedError(error)).stack).toBe(
    'Error: sign-in Error\n    at saveRun (address at main.jsbundle:1:4711)',
  );
});

test.each([['runner@example.com'], [null], [{code: '/data/user/0/Morning run.fit'}]])(
  'the thrown value %j is reported by its context alone',
  async value => {
    expect((await getReportedError(value)).message).toBe('sign-in');
  },
);

test('an uncaught error is reported without its message', async () => {
  const {reports, errorUtils} = createPhone();
  await flushPromises();

  errorUtils.getGlobalHandler()(new RangeError('runner@example.com'), true);

  expect(reports).toEqual([{error: new Error('uncaught RangeError'), isFatal: true}]);
});

test('a build without Firebase settings drops its reports', async () => {
  const {crashReporter, reports} = createPhone({isConfigured: false});

  crashReporter.recordError(new Error('Disk is full'), 'state-write');
  await flushPromises();

  expect(reports).toEqual([]);
});
