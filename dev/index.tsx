import { registerRootComponent } from 'expo';
import { installBrowserShims } from './preview/browser-shims';
import { Workbench } from './preview/panel/workbench';
import { PhoneScreen } from './preview/phone/phone-screen';
import { createPreview, publishPreview } from './preview/preview';
import { loadSnapshot, saveSnapshot } from './preview/preview-snapshot';

const MIN_WORKBENCH_WIDTH = 760;

// A wide window shows the control panel, and loads this page again in a phone-sized iframe so that
// the app measures the phone rather than the window.
if (window.parent === window && window.innerWidth >= MIN_WORKBENCH_WIDTH) {
  registerRootComponent(Workbench);
} else {
  installBrowserShims();
  const preview = createPreview(loadSnapshot());
  window.addEventListener('pagehide', () => saveSnapshot(preview.takeSnapshot()));
  publishPreview(preview);
  registerRootComponent(() => <PhoneScreen preview={preview} />);
}
