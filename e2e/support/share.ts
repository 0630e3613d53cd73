import {expect} from '@playwright/test';
import type {AppDriver} from './appDriver';
import {chooseRunAction, openRunFromHistory} from './runDetail';

/** Pixels per point in the preview's captures. */
export const CAPTURE_SCALE = 3;

export async function openSharePreview(app: AppDriver, title: string) {
  await openRunFromHistory(app, title);
  await app.page.getByRole('button', {name: 'Share', exact: true}).click();
  await expect(app.page.getByTestId('share-segment-cover')).toBeVisible();
}

export async function openExportSheet(app: AppDriver, title: string) {
  await openRunFromHistory(app, title);
  await chooseRunAction(app, 'Export file');
  await expect(app.page.getByRole('heading', {name: 'Export run'})).toBeVisible();
}

export async function measureSegmentHeightsPx({page}: AppDriver) {
  const heights = await page
    .getByTestId(/^share-segment-/)
    .evaluateAll(segments => segments.map(segment => segment.clientHeight));
  return heights.map(height => height * CAPTURE_SCALE);
}

export function countSentFiles({page}: AppDriver) {
  return page.evaluate(() => window.instep.services.media.sentFiles.length);
}

/** Waits for the first file that the app shares or saves. */
export async function readSentFile(app: AppDriver) {
  await expect.poll(() => countSentFiles(app), {timeout: 60_000}).toBeGreaterThan(0);
  const {base64, ...details} = await app.page.evaluate(() => {
    const [file] = window.instep.services.media.sentFiles;
    const text = Array.from(file?.bytes ?? [], byte => String.fromCharCode(byte)).join('');
    return {fileName: file?.fileName, destination: file?.destination, base64: btoa(text)};
  });
  return {...details, bytes: Buffer.from(base64, 'base64')};
}

/** Makes each capture random noise of about 1.5 MB, which no PNG encoder can compress. */
export function captureNoiseSegments({page}: AppDriver) {
  return page.evaluate(async () => {
    const canvas = new OffscreenCanvas(1000, 400);
    const pixels = new ImageData(canvas.width, canvas.height);
    pixels.data.set(pixels.data.map(() => Math.random() * 256));
    canvas.getContext('2d')?.putImageData(pixels, 0, 0);
    const png = new Uint8Array(await (await canvas.convertToBlob()).arrayBuffer());
    window.instep.services.media.viewCapture.captureView = async () => png;
  });
}
