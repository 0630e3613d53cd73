import {toByteArray} from 'base64-js';
import type {View} from 'react-native';
import type * as ViewShot from 'react-native-view-shot';
import type {ViewCapture} from './media';

type ViewShotLibrary = Pick<typeof ViewShot, 'captureRef' | 'releaseCapture'>;

function measureView(view: View) {
  return new Promise<{width: number; height: number}>(resolve =>
    view.measure((_x, _y, width, height) => resolve({width, height})),
  );
}

export function createPhoneViewCapture(
  viewShot: ViewShotLibrary,
  readFile: (path: string, encoding: 'base64') => Promise<string>,
): ViewCapture {
  return {
    async captureView(view) {
      const uri = await viewShot.captureRef(view, {
        format: 'png',
        result: 'tmpfile',
        // With a `sizeUnit`, view-shot rounds the size to whole pixels. A fractional size leaves a
        // transparent edge (its issue 506), which would be a seam in the stitched image.
        ...(await measureView(view)),
        sizeUnit: 'dp',
        // On iOS this draws from the layer tree, so the view need not be on screen. It paints the
        // background of a view with a border over that view's children (view-shot issue 677).
        useRenderInContext: true,
      });
      try {
        return toByteArray(await readFile(uri, 'base64'));
      } finally {
        viewShot.releaseCapture(uri);
      }
    },
  };
}
