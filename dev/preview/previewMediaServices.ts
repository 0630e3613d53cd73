import html2canvas from 'html2canvas-pro';
import type {View} from 'react-native';
import type {Clock} from '../../src/services/clock/clock';
import {createFakeMediaServices} from '../standIns/fakeMediaServices';

/** The pixel ratio of most phones. */
const CAPTURE_SCALE = 3;

async function captureElement(element: HTMLElement) {
  const canvas = await html2canvas(element, {
    scale: CAPTURE_SCALE,
    logging: false,
    // The canvas is rounded up to whole points, and its default white would show as a seam.
    backgroundColor: getComputedStyle(element).backgroundColor,
    // html2canvas clones the whole document by default, once for each capture.
    ignoreElements: other =>
      document.body.contains(other) && !other.contains(element) && !element.contains(other),
  });
  const blob = await new Promise<Blob | null>(resolve => canvas.toBlob(resolve, 'image/png'));
  if (!blob) {
    throw new Error(`A canvas of ${canvas.width} × ${canvas.height} px could not be encoded`);
  }
  return new Uint8Array(await blob.arrayBuffer());
}

function pickImageFile() {
  return new Promise<File | undefined>(resolve => {
    const input = Object.assign(document.createElement('input'), {type: 'file', accept: 'image/*'});
    input.addEventListener('change', () => resolve(input.files?.[0]));
    input.addEventListener('cancel', () => resolve(undefined));
    input.click();
  });
}

/** The fake media services, with real captures and the browser's file picker. */
export function createPreviewMediaServices(clock?: Clock) {
  const media = createFakeMediaServices(clock, ({bytes}) => URL.createObjectURL(new Blob([bytes])));

  // With react-native-web, a view's ref is its DOM element.
  media.viewCapture.captureView = (view: View) => captureElement(view as unknown as HTMLElement);

  media.imagePicker.pickImage = async () => {
    const file = await pickImageFile();
    if (!file) {
      return null;
    }
    const bytes = new Uint8Array(await file.arrayBuffer());
    return {uri: media.files.addFile({fileName: file.name, bytes}), byteCount: file.size};
  };

  return media;
}

export type PreviewMediaServices = ReturnType<typeof createPreviewMediaServices>;
