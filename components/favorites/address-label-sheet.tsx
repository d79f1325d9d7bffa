import type { ReactNode } from 'react';
import { useAppStores } from '@/hooks/use-app-stores';
import { useLocalizer } from '@/hooks/use-localizer';
import { useSavedAddressAt } from '@/hooks/use-saved-addresses';
import type { LabelError } from '@/lib/favorites/label';
import type { SavedAddress } from '@/lib/favorites/saved-address-store';
import { formatCoordinates, type GeoPoint } from '@/lib/geo/geo-point';
import type { Address } from '@/lib/geocoding/address-lookup';
import { LabelSheet } from './label-sheet';

const SUGGESTIONS = [
  { labelKey: 'favorites.label.suggestions.home', icon: 'home' },
  { labelKey: 'favorites.label.suggestions.work', icon: 'work' },
  { labelKey: 'favorites.label.suggestions.school', icon: 'school' },
] as const;

interface AddressLabelSheetProps {
  point: GeoPoint;
  /** Null while `point` has not been geocoded. */
  address: Address | null;
  /** The address to rename, where the caller knows it. Defaults to the one saved at `point`. */
  renamedAddress?: SavedAddress;
  /** Must unmount the sheet. It is called after `onSaved` too. */
  onClose: () => void;
  onSaved?: () => void;
}

/** Saves `point` under a label, or renames the address that is already saved there. */
export function AddressLabelSheet({
  point,
  address,
  renamedAddress,
  onClose,
  onSaved,
}: AddressLabelSheetProps): ReactNode {
  const { services, savedAddresses } = useAppStores();
  const { t } = useLocalizer();
  const addressAtPoint = useSavedAddressAt(point);
  const savedAddress = renamedAddress ?? addressAtPoint;
  const unusedSuggestions = SUGGESTIONS.map(({ labelKey, icon }) => ({
    label: t(labelKey),
    icon,
  })).filter(({ label }) => !savedAddresses.findByLabel(label));

  function saveLabel(text: string): LabelError | null {
    const error = savedAddress
      ? savedAddresses.renameAddress(savedAddress.id, text)
      : savedAddresses.addAddress(point, address, text);
    if (error) return error;
    services.haptics.playImpact();
    onSaved?.();
    return null;
  }

  return (
    <LabelSheet
      title={savedAddress ? t('favorites.address.rename') : t('favorites.address.save')}
      subtitle={savedAddress?.formatted || address?.title || formatCoordinates(point)}
      currentLabel={savedAddress?.label ?? ''}
      placeholder={t('favorites.address.labelPlaceholder')}
      hint={t('favorites.address.labelHint')}
      suggestions={unusedSuggestions}
      onSubmit={saveLabel}
      onClose={onClose}
    />
  );
}
