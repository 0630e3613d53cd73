import {createPhoneSharing} from './phoneSharing';

const IMAGE = {uri: 'file:///cache/run.png', mimeType: 'image/png'};

function createShareLibrary(installedPackageNames = []) {
  return {
    open: jest.fn(),
    shareSingle: jest.fn(),
    isPackageInstalled: async name => ({isInstalled: installedPackageNames.includes(name)}),
  };
}

test('Android lists only the installed chat apps', async () => {
  const share = createShareLibrary(['com.viber.voip', 'com.whatsapp']);

  expect(await createPhoneSharing(share, 'android').listChatApps()).toEqual(['whatsApp', 'viber']);
});

test('iOS has no list of chat apps', async () => {
  expect(await createPhoneSharing(createShareLibrary(), 'ios').listChatApps()).toBeNull();
});

test('sendToChatApp addresses the chosen app', async () => {
  const share = createShareLibrary();

  await createPhoneSharing(share, 'android').sendToChatApp('whatsApp', IMAGE);

  expect(share.shareSingle.mock.calls).toEqual([
    [{social: 'whatsapp', url: IMAGE.uri, type: 'image/png'}],
  ]);
});

test('the share sheet is opened so that dismissing it is no failure', async () => {
  const share = createShareLibrary();

  await createPhoneSharing(share, 'ios').openShareSheet(IMAGE);

  expect(share.open.mock.calls).toEqual([
    [{url: IMAGE.uri, type: 'image/png', failOnCancel: false}],
  ]);
});
