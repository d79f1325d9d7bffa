import { useState, type ReactNode } from 'react';
import { Button } from '@/components/ui/button';
import { useFavoriteRemoval } from '@/hooks/use-favorite-removal';
import { useIsCompactLayout } from '@/hooks/use-is-compact-layout';
import { useLocalizer } from '@/hooks/use-localizer';
import { useSavedAddressAt } from '@/hooks/use-saved-addresses';
import type { GeoPoint } from '@/lib/geo/geo-point';
import type { Address } from '@/lib/geocoding/address-lookup';
import { AddressLabelSheet } from './address-label-sheet';

interface SavedAddressButtonsProps {
  point: GeoPoint;
  address: Address | null;
}

/** Children for a `ButtonRow`: Save address, or Edit and Remove once `point` is saved. */
export function SavedAddressButtons({ point, address }: SavedAddressButtonsProps): ReactNode {
  const { t } = useLocalizer();
  const savedAddress = useSavedAddressAt(point);
  const { removeAddress } = useFavoriteRemoval();
  const [isLabelSheetOpen, setIsLabelSheetOpen] = useState(false);
  const saveLabel = t(useIsCompactLayout() ? 'favorites.label.save' : 'favorites.address.save');

  return (
    <>
      <Button
        variant="secondary"
        className="shrink grow"
        icon={savedAddress ? 'edit' : 'bookmark-border'}
        label={savedAddress ? t('favorites.edit') : saveLabel}
        spokenLabel={savedAddress ? undefined : t('favorites.address.save')}
        onPress={() => setIsLabelSheetOpen(true)}
      />
      {savedAddress && (
        <Button
          variant="secondary"
          className="shrink grow"
          icon="delete-outline"
          label={t('favorites.remove')}
          onPress={() => removeAddress(savedAddress.id)}
        />
      )}
      {isLabelSheetOpen && (
        <AddressLabelSheet
          point={point}
          address={address}
          onClose={() => setIsLabelSheetOpen(false)}
        />
      )}
    </>
  );
}
