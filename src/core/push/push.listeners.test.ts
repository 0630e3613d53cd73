import {flushPromises} from '../../../dev/standIns/simulatedClock';
import {
  createTestCore,
  createTestServices,
  restartTestCore,
} from '../../../dev/testing/createTestCore';

test('a push message becomes a local notice', async () => {
  const {services} = await createTestCore();

  services.push.sendMessage({title: 'New pod firmware', body: 'Version 2.1 is out.'});

  expect(services.notifications.notices).toEqual([
    {title: 'New pod firmware', body: 'Version 2.1 is out.'},
  ]);
});

test('registers the same token after a restart', async () => {
  const core = await createTestCore();

  const {services} = await restartTestCore(core);

  expect(services.push.registeredTokens).toEqual([core.services.push.registeredTokens[0]]);
});

test('registers once the phone is online', async () => {
  const {network} = createTestServices();
  network.setOnline(false);
  const {services} = await createTestCore({network});
  expect(services.push.registeredTokens).toEqual([]);

  network.setOnline(true);
  await flushPromises();

  expect(services.push.registeredTokens).toEqual([expect.any(String)]);
});

test('launches without a push gateway', async () => {
  const core = await createTestCore({push: undefined});

  expect(core.getState().app.launchStatus).toBe('ready');
});
