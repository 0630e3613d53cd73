import path from 'node:path';
import {expect, type Page} from '@playwright/test';
import type axeCore from 'axe-core';
import {PROJECT_DIRECTORY} from '../../dev/scripts/processes';
import type {Units} from '../../src/domain/units';
import type {AppDriver} from './appDriver';

export const VIEWPORTS = {
  small: {width: 320, height: 568},
  large: {width: 390, height: 844},
  extraLarge: {width: 430, height: 932},
};
type Size = keyof typeof VIEWPORTS;

const MAX_FULL_HEIGHT_PX = 7500;
const MIN_OVERFLOW_PX = 8;
const SETTLE_DURATION_MS = 350;

export interface CaptureOptions {
  sizes?: Size[];
  units?: Units[];
  /** False skips the extra picture of a scrolling screen's whole length. */
  isFullLength?: boolean;
}

/** For a screen that shows no distance or pace. */
export const KM_ONLY: CaptureOptions = {units: ['km']};

/** Keeps the values that the comma-separated environment variable lists, if it is set. */
function filterByVariable<Value extends string>(values: Value[], variableName: string) {
  const listed = values.filter(value => process.env[variableName]?.split(',').includes(value));
  return listed.length > 0 ? listed : values;
}

function getSize(page: Page) {
  const sizes = Object.keys(VIEWPORTS) as Size[];
  return sizes.find(size => VIEWPORTS[size].width === page.viewportSize()?.width) ?? 'large';
}

/** Layout callbacks and JavaScript-driven transitions expose no completion event. */
function waitForLayout(page: Page) {
  return page.waitForTimeout(SETTLE_DURATION_MS);
}

/** How much the topmost vertical scroll view hides. */
function measureOverflowPx(page: Page) {
  return page.evaluate(() => {
    const overflows = [...document.querySelectorAll('div')]
      .filter(element => element.scrollHeight > element.clientHeight)
      .filter(element => /auto|scroll/.test(getComputedStyle(element).overflowY))
      .filter(element => {
        const {x, y, width, height} = element.getBoundingClientRect();
        return element.contains(document.elementFromPoint(x + width / 2, y + height / 2));
      })
      .map(element => element.scrollHeight - element.clientHeight);
    return Math.max(0, ...overflows);
  });
}

async function listAccessibilityViolations(page: Page) {
  if (!(await page.evaluate(() => 'axe' in window))) {
    await page.addScriptTag({path: require.resolve('axe-core/axe.min.js')});
  }
  return page.evaluate(async () => {
    const {axe} = window as unknown as {axe: typeof axeCore};
    // react-native-web removes the role of a modal that another one covers.
    const context = {exclude: '[aria-modal="true"]:not([role])'};
    const {violations} = await axe.run(context, {
      resultTypes: ['violations'],
      // A phone scrolls by touch and by screen reader gestures, without keyboard focus.
      rules: {'scrollable-region-focusable': {enabled: false}},
    });
    return violations
      .filter(({impact}) => impact === 'serious' || impact === 'critical')
      .flatMap(({id, nodes}) =>
        nodes.map(node => `${id}: ${node.failureSummary} ${node.html.slice(0, 240)}`),
      );
  });
}

async function saveFullLength(page: Page, size: Size, filePath: string) {
  const overflowPx = await measureOverflowPx(page);
  if (overflowPx >= MIN_OVERFLOW_PX) {
    const {width, height} = VIEWPORTS[size];
    await page.setViewportSize({width, height: Math.min(height + overflowPx, MAX_FULL_HEIGHT_PX)});
    await waitForLayout(page);
    await page.screenshot({path: filePath});
    await page.setViewportSize(VIEWPORTS[size]);
    await waitForLayout(page);
  }
}

/** Writes screenshots/<name>-<size>-<units>[-full].png at the page's size, in each of the units. */
export async function captureScreen(app: AppDriver, name: string, options: CaptureOptions = {}) {
  const {page} = app;
  const size = getSize(page);
  const fontScale = process.env.SCREENSHOT_FONT_SCALE;
  const variant = fontScale ? `${size}-text${fontScale}` : size;
  if (options.sizes && !options.sizes.includes(size)) {
    return;
  }
  const initialUnits = await page.evaluate(() => window.instep.core.getState().profile.units);
  let currentUnits = initialUnits;

  async function showUnits(units: Units) {
    if (units !== currentUnits) {
      currentUnits = units;
      await app.setUnits(units);
    }
  }

  for (const units of filterByVariable(options.units ?? ['km', 'mi'], 'SCREENSHOT_UNITS')) {
    const pathPrefix = path.join(PROJECT_DIRECTORY, 'screenshots', `${name}-${variant}-${units}`);
    await showUnits(units);
    await waitForLayout(page);
    await page.screenshot({path: `${pathPrefix}.png`, animations: 'disabled'});
    if (options.isFullLength ?? true) {
      await saveFullLength(page, size, `${pathPrefix}-full.png`);
    }
  }
  await showUnits(initialUnits);
  expect.soft(await listAccessibilityViolations(page), `accessibility of ${name}`).toEqual([]);
}
