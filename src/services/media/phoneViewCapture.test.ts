import {createPhoneViewCapture} from './phoneViewCapture';

const CAPTURE_URI = 'file:///cache/snapshot.png';
const view = {measure: callback => callback(0, 0, 363, 333.33334)};

function createViewShot() {
  return {captureRef: jest.fn(async () => CAPTURE_URI), releaseCapture: jest.fn()};
}

test('a capture has the size of its view, in the unit that view-shot rounds to pixels', async () => {
  const viewShot = createViewShot();

  await createPhoneViewCapture(viewShot, async () => '').captureView(view);

  expect(viewShot.captureRef).toHaveBeenCalledWith(
    view,
    expect.objectContaining({width: 363, height: 333.33334, sizeUnit: 'dp'}),
  );
});

test('a capture that cannot be read is released', async () => {
  const viewShot = createViewShot();
  const readFile = () => Promise.reject(new Error('EIO'));

  await expect(createPhoneViewCapture(viewShot, readFile).captureView(view)).rejects.toThrow('EIO');

  expect(viewShot.releaseCapture).toHaveBeenCalledWith(CAPTURE_URI);
});
