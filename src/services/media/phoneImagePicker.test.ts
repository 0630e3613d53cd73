import {createPhoneImagePicker} from './phoneImagePicker';

function pickWithResponse(response) {
  return createPhoneImagePicker(async () => response).pickImage();
}

test('a picked image has its URI and size', async () => {
  const image = await pickWithResponse({assets: [{uri: 'file:///tmp/a.png', fileSize: 1200}]});

  expect(image).toEqual({uri: 'file:///tmp/a.png', byteCount: 1200});
});

test('a cancelled picker gives null', async () => {
  expect(await pickWithResponse({didCancel: true})).toBeNull();
});

test('an error response rejects', async () => {
  await expect(pickWithResponse({errorCode: 'others'})).rejects.toThrow('errorCode others');
});
