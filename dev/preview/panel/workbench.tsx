import { useLayoutEffect, useRef, useState, type ReactNode } from 'react';
import { PREVIEW_READY_EVENT, type Preview } from '../preview';
import { ActivitySection } from './activity-section';
import { AppSection } from './app-section';
import { ClockSection, NetworkSection } from './environment-sections';
import { DeviceSection, type Display } from './device-section';
import { PermissionSection } from './permission-section';
import { RiderSection } from './rider-section';
import './workbench.css';

/** The phone in an iframe, beside the controls of the preview that runs in it. */
export function Workbench(): ReactNode {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const [preview, setPreview] = useState<Preview>();
  const [display, setDisplay] = useState<Display>({ size: '390x844', scheme: 'light dark' });
  const [width, height] = display.size.split('x').map(Number);

  useLayoutEffect(() => {
    const frame = frameRef.current;
    const readPreview = (): void => setPreview(frame?.contentWindow?.preview);
    frame?.addEventListener(PREVIEW_READY_EVENT, readPreview);
    return () => frame?.removeEventListener(PREVIEW_READY_EVENT, readPreview);
  }, []);

  return (
    <main className="workbench">
      {/* The `color-scheme` of an iframe sets `prefers-color-scheme` inside it. */}
      <iframe
        ref={frameRef}
        title="Phone"
        src={location.href}
        style={{ width, height, colorScheme: display.scheme }}
      />
      <aside className="control-panel" aria-label="Preview controls">
        <header>
          <h1>Dockbell preview</h1>
          <p>
            Drag to pan, scroll to zoom, Shift-drag to rotate, hold to drop a pin. Escape closes the
            top sheet.
          </p>
        </header>
        {preview && (
          <div className="control-columns">
            <RiderSection preview={preview} />
            <NetworkSection preview={preview} />
            <ClockSection preview={preview} />
            <PermissionSection preview={preview} />
            <AppSection preview={preview} />
            <ActivitySection preview={preview} />
            <DeviceSection preview={preview} display={display} onDisplayChange={setDisplay} />
          </div>
        )}
      </aside>
    </main>
  );
}
