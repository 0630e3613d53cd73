import {createRoot} from 'react-dom/client';
import {App} from '../../src/App';
import type {Core} from '../../src/core/core';
import {createPreview} from './createPreview';
import {emulateFontScale} from './emulateFontScale';
import type {PreviewClock} from './previewClock';

/** Lets React render once after a jump of the clock, not after each of its thousands of packets. */
function deferRenderingDuringJumps(core: Core, clock: PreviewClock): Core {
  function subscribe(listener: () => void) {
    const subscriptions = [
      core.store.subscribe(() => {
        if (!clock.isJumping()) {
          listener();
        }
      }),
      clock.subscribeToJumpEnds(listener),
    ];
    return () => subscriptions.forEach(unsubscribe => unsubscribe());
  }
  return {...core, store: {...core.store, subscribe}};
}

async function startApp() {
  const fontScale = new URLSearchParams(location.search).get('fontScale');
  if (fontScale) {
    emulateFontScale(Number(fontScale));
  }
  // A phone has its fonts before the first layout.
  await Promise.all([...document.fonts].map(font => font.load()));
  const preview = createPreview();
  window.instep = preview;
  void preview.core.launch();
  createRoot(document.getElementById('root') as HTMLElement).render(
    <App core={deferRenderingDuringJumps(preview.core, preview.services.clock)} />,
  );
}

void startApp();
