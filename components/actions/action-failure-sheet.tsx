import { router, type Href } from 'expo-router';
import type { ReactNode } from 'react';
import { SAVE_ADDRESS_ROUTE } from '@/components/search/save-address-route';
import { Button } from '@/components/ui/button';
import { ButtonRow } from '@/components/ui/button-row';
import { Card } from '@/components/ui/card';
import { IconRow } from '@/components/ui/icon-row';
import { Notice } from '@/components/ui/notice';
import { Sheet, SheetHeader } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useAppStores } from '@/hooks/use-app-stores';
import { useCityName } from '@/hooks/use-city-name';
import { useLocalizer } from '@/hooks/use-localizer';
import { useSavedAddresses } from '@/hooks/use-saved-addresses';
import type { FailedLink } from '@/lib/actions/action-controller';
import { buildAddressLink, type AddressActionKind } from '@/lib/actions/action-links';
import { describeFailure } from '@/lib/actions/describe-failure';
import { needsSystemSettings } from '@/lib/arrival/watch-blocker';
import { VOICE_ACTION_APPEARANCE } from './voice-action-appearance';

export function ActionFailureSheet({ failure }: { failure: FailedLink }): ReactNode {
  const { actions } = useAppStores();
  const { t } = useLocalizer();
  const city = useCityName();
  const { title, message } = describeFailure(failure, city, t);

  return (
    <Sheet onClose={actions.dismissFailure}>
      <SheetHeader title={title} onClose={actions.dismissFailure} />
      {failure.kind === 'watchRefused' ? (
        <Notice icon="notifications-off" message={message} />
      ) : (
        <Text role="alert" color="textMuted" className="px-1 pb-1">
          {message}
        </Text>
      )}
      <RecoveryControls failure={failure} />
    </Sheet>
  );
}

function RecoveryControls({ failure }: { failure: FailedLink }): ReactNode {
  const { actions, services } = useAppStores();
  const { t } = useLocalizer();
  const retryProps = { label: t('common.retry'), onPress: () => actions.openLink(failure.link) };

  switch (failure.kind) {
    case 'malformed':
      return <RouteButton label={t('actions.failure.showLinks')} route="/widgets-and-voice" />;
    case 'unknownStation':
      return <RouteButton label={t('actions.failure.searchStations')} route="/search" />;
    case 'otherNetwork':
      return <RouteButton label={t('actions.failure.changeCity')} route="/cities" />;
    case 'unknownAddress':
      return <AddressChoices action={failure.action} />;
    case 'stationsUnavailable':
    case 'addressesUnavailable':
      return <Button {...retryProps} />;
    case 'watchRefused':
      if (!needsSystemSettings(failure.reason)) return <Button {...retryProps} />;
      return (
        <ButtonRow>
          <Button variant="secondary" className="shrink grow" {...retryProps} />
          <Button
            className="shrink grow"
            label={t('common.openSettings')}
            onPress={services.externalApps.openSystemSettings}
          />
        </ButtonRow>
      );
  }
}

function RouteButton({ label, route }: { label: string; route: Href }): ReactNode {
  const { actions } = useAppStores();
  return (
    <Button
      label={label}
      onPress={() => {
        actions.dismissFailure();
        router.navigate(route);
      }}
    />
  );
}

/** Continues `action` with an address that the rider picks, as after a misheard label. */
function AddressChoices({ action }: { action: AddressActionKind }): ReactNode {
  const { actions } = useAppStores();
  const { t } = useLocalizer();
  const addresses = useSavedAddresses();
  const { icon, color } = VOICE_ACTION_APPEARANCE[action];

  if (addresses.length === 0) {
    return <RouteButton label={t('actions.saveAddress')} route={SAVE_ADDRESS_ROUTE} />;
  }
  return (
    <Card>
      {addresses.map(({ id, label, formatted }) => (
        <IconRow
          key={id}
          icon={icon}
          iconColor={color}
          title={t(`actions.launcher.${action}`, { label })}
          subtitle={formatted}
          hasChevron
          onPress={() => actions.openLink(buildAddressLink(action, id))}
        />
      ))}
    </Card>
  );
}
