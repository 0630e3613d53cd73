import type {Locator} from '@playwright/test';
import {PNG} from 'pngjs';
import {expect, test} from './support/fixtures';
import {
  CAPTURE_SCALE,
  captureNoiseSegments,
  countSentFiles,
  measureSegmentHeightsPx,
  openSharePreview,
  readSentFile,
} from './support/share';

/** The figure's box within the image, and whether its text fits that box. */
function measureFigure(figure: Locator) {
  return figure.evaluate(element => {
    const cover = element.closest('[data-testid="share-segment-cover"]')?.getBoundingClientRect();
    const box = element.firstElementChild?.getBoundingClientRect();
    const range = document.createRange();
    const textNode = document.createTreeWalker(element, NodeFilter.SHOW_TEXT).nextNode();
    range.selectNode(textNode ?? element);
    const text = range.getBoundingClientRect();
    return {
      isComplete: text.right <= Math.min(box?.right ?? 0, cover?.right ?? 0),
      left: text.left - (cover?.left ?? 0),
      width: text.width,
      middleY: text.top + text.height / 2 - (cover?.top ?? 0),
    };
  });
}

/** The share of the text's width from its first white pixel to its last, along its middle. */
function measureInkFraction(image: PNG, box: {left: number; width: number; middleY: number}) {
  const width = Math.round(box.width * CAPTURE_SCALE);
  const firstPixelIndex =
    Math.round(box.middleY * CAPTURE_SCALE) * image.width + Math.round(box.left * CAPTURE_SCALE);
  const reds = Array.from({length: width}, (_, x) => image.data[(firstPixelIndex + x) * 4]);
  return (reds.lastIndexOf(255) - reds.indexOf(255)) / width;
}

test('an 8-hour run is shared as one image with its summary numbers in full', async ({app}) => {
  const {page} = app;
  await app.openAsGuest();
  await app.addRun({title: 'Ultra', durationS: 8 * 3600, speedMps: 3.5, isNoisy: false});
  await openSharePreview(app, 'Ultra');
  const segmentHeightsPx = await measureSegmentHeightsPx(app);

  await page.getByRole('button', {name: 'Share to chat app'}).click();
  await page.getByRole('button', {name: 'WhatsApp'}).click({timeout: 60_000});

  const file = await readSentFile(app);
  const image = PNG.sync.read(file.bytes);
  expect(file.destination).toBe('whatsApp');
  expect(await countSentFiles(app)).toBe(1);
  expect(image.height).toBe(segmentHeightsPx.reduce((sum, height) => sum + height));
  expect(Math.max(...segmentHeightsPx)).toBeLessThan(4000);
  for (const name of ['Distance, 100.80', 'Time, 8:00:00', 'Average pace, 4:46 /km']) {
    const box = await measureFigure(page.getByTestId('share-segment-cover').getByLabel(name));
    expect(box.isComplete, name).toBe(true);
    expect(measureInkFraction(image, box), name).toBeGreaterThan(0.75);
  }
});

test('an image over 10 MB shows the too-large message and is not sent', async ({app}) => {
  await app.openAsGuest();
  await app.addRun({title: 'Tempo', durationS: 600});
  await openSharePreview(app, 'Tempo');
  await captureNoiseSegments(app);

  await app.page.getByRole('button', {name: 'Share to chat app'}).click();

  await expect(
    app.page.getByText('Image too large: save to album, then send from the chat app'),
  ).toBeVisible({timeout: 60_000});
  expect(await countSentFiles(app)).toBe(0);
});
