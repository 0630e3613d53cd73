import {inMemoryPersistence} from 'firebase/auth';
import {httpsCallable} from 'firebase/functions';
import {createFirebaseClient} from './firebaseClient';

const StandardUrl = URL;

/** React Native's `URL` accepts any text, and gives it an empty origin. */
function parseUrlLeniently(text) {
  return StandardUrl.canParse(text) ? new StandardUrl(text) : {origin: '', pathname: '/'};
}

afterEach(() => jest.restoreAllMocks());

test("a function is called at its project's host under React Native's URL class", async () => {
  jest.spyOn(globalThis, 'URL').mockImplementation(parseUrlLeniently);
  const fetch = jest.spyOn(globalThis, 'fetch').mockResolvedValue(Response.json({result: null}));
  const config = {projectId: 'demo-instep', apiKey: 'key', appId: 'app'};
  const {functions} = createFirebaseClient(config, inMemoryPersistence);

  await httpsCallable(functions, 'requestCode')();

  expect(fetch.mock.calls[0][0]).toBe(
    'https://us-central1-demo-instep.cloudfunctions.net/requestCode',
  );
});
