import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StorageBanner } from '@/components/app/storage-banner';
import { NavigationAppRow } from '@/components/directions/navigation-app-row';
import { Card } from '@/components/ui/card';
import { IconRow } from '@/components/ui/icon-row';
import { Screen, ScreenScrollView, TabHeader } from '@/components/ui/screen';
import { Section } from '@/components/ui/section';
import { useAppStores } from '@/hooks/use-app-stores';
import { useCityName } from '@/hooks/use-city-name';
import { useLocalizer } from '@/hooks/use-localizer';
import { useSetting } from '@/hooks/use-setting';
import { ALERT_RADIUS_RANGE_M, MIN_DOCKS_RANGE } from '@/lib/settings/settings';
import { LanguageRow } from './language-row';
import { LocationPermissionRow, NotificationPermissionRow } from './permission-rows';
import { SliderRow } from './slider-row';
import { WidgetModeRow } from './widget-mode-row';

const ALERT_RADIUS_STEP_M = 50;

export function SettingsScreen(): ReactNode {
  const { appVersion } = useAppStores().services.deviceInfo;
  const { t, formatRadius } = useLocalizer();
  const city = useCityName();
  const [alertRadiusM, setAlertRadiusM] = useSetting('alertRadiusM');
  const [minDocks, setMinDocks] = useSetting('minDocks');

  return (
    <Screen>
      <TabHeader title={t('common.tabs.settings')} />
      <ScreenScrollView>
        <StorageBanner />
        <Section title={t('settings.alerts.title')}>
          <Card>
            <SliderRow
              title={t('settings.alerts.radius')}
              value={alertRadiusM}
              range={ALERT_RADIUS_RANGE_M}
              step={ALERT_RADIUS_STEP_M}
              formatValue={formatRadius}
              onChange={setAlertRadiusM}
            />
            <SliderRow
              title={t('settings.alerts.minDocks')}
              value={minDocks}
              range={MIN_DOCKS_RANGE}
              step={1}
              formatValue={String}
              onChange={setMinDocks}
            />
            <NavigationAppRow />
          </Card>
        </Section>

        <Section title={t('settings.permissions.title')}>
          <Card>
            <LocationPermissionRow />
            <NotificationPermissionRow />
          </Card>
        </Section>

        <Section title={t('settings.region.title')}>
          <Card>
            <IconRow
              icon="location-city"
              iconColor="brand"
              title={t('cities.title')}
              value={city}
              hasChevron
              onPress={() => router.navigate('/cities')}
            />
            <LanguageRow />
          </Card>
        </Section>

        <Section title={t('settings.widget.title')}>
          <Card>
            <WidgetModeRow />
            <IconRow
              icon="mic"
              iconColor="ebike"
              title={t('actions.settings.title')}
              hasChevron
              onPress={() => router.navigate('/widgets-and-voice')}
            />
          </Card>
        </Section>

        <Section title={t('settings.about.title')}>
          <Card>
            <IconRow
              icon="info"
              iconColor="stale"
              title={t('settings.about.version', { version: appVersion })}
              subtitle={t('settings.about.tagline')}
              hasChevron
              onPress={() => router.navigate('/about')}
            />
            <IconRow
              icon="lock"
              iconColor="stale"
              title={t('settings.privacy.title')}
              hasChevron
              onPress={() => router.navigate('/privacy')}
            />
            <IconRow
              icon="receipt-long"
              iconColor="stale"
              title={t('settings.diagnostics.title')}
              hasChevron
              onPress={() => router.navigate('/diagnostics')}
            />
          </Card>
        </Section>
      </ScreenScrollView>
    </Screen>
  );
}
