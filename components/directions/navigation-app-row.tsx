import { useState, type ReactNode } from 'react';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { IconRow } from '@/components/ui/icon-row';
import { Sheet, SheetHeader } from '@/components/ui/sheet';
import { useAppStores } from '@/hooks/use-app-stores';
import { useLocalizer } from '@/hooks/use-localizer';
import { useInstalledNavigationApps } from '@/hooks/use-navigation-apps';
import { useSetting } from '@/hooks/use-setting';
import { resolveDefaultApp } from '@/lib/directions/directions';
import type { NavigationApp } from '@/lib/directions/directions-links';
import { NAVIGATION_APP_APPEARANCE } from './navigation-app-appearance';

/** The Settings row of the default navigation app, with its chooser. */
export function NavigationAppRow(): ReactNode {
  const { os } = useAppStores().services.deviceInfo;
  const { t } = useLocalizer();
  const [navApp, setNavApp] = useSetting('navApp');
  const installedApps = useInstalledNavigationApps();
  const [isChooserOpen, setIsChooserOpen] = useState(false);
  const defaultApp = installedApps && resolveDefaultApp(navApp, os, installedApps);
  const closeChooser = (): void => setIsChooserOpen(false);

  function chooseApp(app: NavigationApp): void {
    setNavApp(app);
    closeChooser();
  }

  return (
    <>
      <IconRow
        icon="directions"
        iconColor="brand"
        title={t('directions.default.title')}
        value={defaultApp ? t(`directions.app.${defaultApp}`) : undefined}
        hasChevron
        onPress={() => setIsChooserOpen(true)}
      />
      {isChooserOpen && defaultApp && (
        <Sheet onClose={closeChooser}>
          <SheetHeader
            title={t('directions.default.title')}
            subtitle={t('directions.default.subtitle')}
            onClose={closeChooser}
          />
          <Card>
            {[...new Set([...installedApps, defaultApp])].map((app) => (
              <IconRow
                key={app}
                role="radio"
                aria-checked={app === defaultApp}
                {...NAVIGATION_APP_APPEARANCE[app]}
                title={t(`directions.app.${app}`)}
                subtitle={installedApps.includes(app) ? null : t('directions.opensInBrowser')}
                trailing={app === defaultApp && <Icon name="check" color="brand" />}
                onPress={() => chooseApp(app)}
              />
            ))}
          </Card>
        </Sheet>
      )}
    </>
  );
}
