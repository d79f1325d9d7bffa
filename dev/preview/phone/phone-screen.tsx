import { useLayoutEffect, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { AppRoot } from '@/components/app/app-root';
import { standInMapPrimitives } from '@/dev/map/stand-in-map-primitives';
import { applyTextScale } from '../browser-shims';
import type { Preview } from '../preview';
import { HomeScreen } from './home-screen';
import { NotificationBanners } from './notification-banners';
import { PermissionDialog } from './permission-dialog';
import './phone.css';
import { SystemBars } from './system-bars';

/** The whole display of the stand-in phone: the app, and the system UI above it. */
export function PhoneScreen({ preview }: { preview: Preview }): ReactNode {
  const { stores, launchCount, isUiMounted } = useStore(preview.app);
  const hasMap = useStore(preview.settings, (settings) => settings.hasMap);
  const textScale = useStore(preview.settings, (settings) => settings.textScale);
  const os = useStore(preview.phone.state, (state) => state.os);

  useLayoutEffect(() => applyTextScale(textScale), [textScale]);
  useLayoutEffect(() => {
    document.documentElement.dataset.os = os;
  }, [os]);

  return (
    <>
      {stores && isUiMounted && (
        <AppRoot
          key={launchCount}
          stores={stores}
          mapPrimitives={hasMap ? standInMapPrimitives : null}
        />
      )}
      <div className="system-ui">
        <HomeScreen preview={preview} />
        <NotificationBanners preview={preview} />
        <PermissionDialog preview={preview} />
        <SystemBars preview={preview} />
      </div>
    </>
  );
}
