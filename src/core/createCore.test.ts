import {createTestCore} from '../../dev/testing/createTestCore';

test('launches on empty storage', async () => {
  const core = await createTestCore();

  expect(core.getState().app.launchStatus).toBe('ready');
});
