import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { WidgetPreviewPanel } from '@/dev/widget-preview/widget-preview-panel';
import type { Preview } from '../preview';
import { AppIcon } from './app-icon';

/** Covers the app while it is in the background or killed. */
export function HomeScreen({ preview }: { preview: Preview }): ReactNode {
  const { phone } = preview;
  const isAppActive = useStore(phone.state, (state) => state.isAppActive);
  const isPrompting = useStore(preview.prompts, (prompt) => prompt !== null);
  const shortcuts = useStore(phone.actions.state, (state) => state.launcherShortcuts);
  if (isAppActive || isPrompting) return null;

  return (
    <div className="home-screen" data-testid="home-screen">
      <WidgetPreviewPanel phone={phone} ensureProcess={preview.ensureProcess} />
      <div className="launcher">
        <button
          className="launcher-icon"
          onClick={() => phone.state.setState({ isAppActive: true })}
        >
          <AppIcon size={60} />
          Dockbell
        </button>
        <div className="launcher-shortcuts">
          {shortcuts.map(({ title, link }) => (
            <button key={link} onClick={() => phone.actions.openLink(link)}>
              {title}
            </button>
          ))}
        </div>
      </div>
    </div>
  );
}
