import {useEffect, useReducer, useRef, useState} from 'react';
import type {Preview} from '../preview/createPreview';
import {ControlPanel} from './ControlPanel';
import {Choice} from './controls';

const REFRESH_INTERVAL_MS = 300;
const PHONE_SIZES = {
  small: {width: 320, height: 568},
  medium: {width: 390, height: 844},
  large: {width: 430, height: 932},
};
const SIZE_LABELS = {small: '320 × 568', medium: '390 × 844', large: '430 × 932'};
/** The bezel, the size picker and the page's margins. */
const FRAME_ALLOWANCE_PX = 110;

/** The app runs in an iframe, so that its window, modals and toasts have the phone's size. */
export function PreviewPage() {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const [preview, setPreview] = useState<Preview>();
  const [sizeName, setSizeName] = useState<keyof typeof PHONE_SIZES>('medium');
  const [, refreshPage] = useReducer((count: number) => count + 1, 0);
  const {width, height} = PHONE_SIZES[sizeName];
  const scale = Math.min(1, (window.innerHeight - FRAME_ALLOWANCE_PX) / height);

  // The stand-ins are plain objects without change events, and a relaunch replaces them all.
  useEffect(() => {
    const intervalId = setInterval(() => {
      setPreview(frameRef.current?.contentWindow?.instep);
      refreshPage();
    }, REFRESH_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, []);

  return (
    <main className="preview-page">
      <div className="phone-column">
        <div className="phone" style={{width: width * scale, height: height * scale}}>
          {/* The theme scales its sizes at launch, so a new size relaunches the app. */}
          <iframe
            key={sizeName}
            ref={frameRef}
            title="Instep"
            src="app.html"
            style={{width, height, scale}}
          />
        </div>
        <Choice label="Screen" options={SIZE_LABELS} value={sizeName} onChange={setSizeName} />
      </div>
      <aside className="panel" aria-label="Controls" onClick={refreshPage} onChange={refreshPage}>
        {preview && (
          <ControlPanel
            preview={preview}
            reloadApp={() => frameRef.current?.contentWindow?.location.reload()}
          />
        )}
      </aside>
    </main>
  );
}
