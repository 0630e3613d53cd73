import {createPhoneAlbum} from './phoneAlbum';

function saveWithRejection(details) {
  const error = Object.assign(new Error('Unable to save'), {code: 'E_UNABLE_TO_SAVE', ...details});
  return createPhoneAlbum({saveAsset: () => Promise.reject(error)}).saveImage('file:///run.png');
}

test('a saved image that iOS may not read back counts as saved', async () => {
  await expect(saveWithRejection({domain: 'RCTErrorDomain'})).resolves.toBeUndefined();
});

test.each([
  ['iOS', {domain: 'PHPhotosErrorDomain'}],
  ['Android', {}],
])('a failed save on %s rejects', async (_platform, details) => {
  await expect(saveWithRejection(details)).rejects.toThrow('Unable to save');
});
