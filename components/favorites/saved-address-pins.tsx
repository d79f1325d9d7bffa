import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { MARKER_LAYERS } from '@/components/map/marker-layers';
import { ViewMarker } from '@/components/map/view-marker';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useAppStores } from '@/hooks/use-app-stores';
import { useLocalizer } from '@/hooks/use-localizer';
import { usePalette } from '@/hooks/use-palette';
import { useSavedAddresses } from '@/hooks/use-saved-addresses';
import { getLabelLength } from '@/lib/favorites/label';
import { getKnownAddress, type SavedAddress } from '@/lib/favorites/saved-address-store';

const HEIGHT = 44;
const MIN_WIDTH = 64;
const MAX_WIDTH = 152;
/** The icon and the padding. */
const FIXED_WIDTH = 40;
/** Wide enough for full-width scripts, since the marker's box has to be sized before layout. */
const CHARACTER_WIDTH = 12;

/** Map children: a labelled pin for each saved address. */
export function SavedAddressPins(): ReactNode {
  const { map, savedAddresses } = useAppStores();
  const addresses = useSavedAddresses();
  const selectedPoint = useStore(map, ({ selection }) =>
    selection?.kind === 'point' ? selection.point : null,
  );
  const selectedId = selectedPoint && savedAddresses.findAt(selectedPoint)?.id;

  return addresses.map((address) => (
    <SavedAddressPin key={address.id} address={address} isSelected={address.id === selectedId} />
  ));
}

const SavedAddressPin = memo(function SavedAddressPin({
  address,
  isSelected,
}: {
  address: SavedAddress;
  isSelected: boolean;
}): ReactNode {
  const { map } = useAppStores();
  const { t } = useLocalizer();
  const palette = usePalette();
  const { label, lat, lon } = address;
  const labelWidth = FIXED_WIDTH + getLabelLength(label) * CHARACTER_WIDTH;

  return (
    <ViewMarker
      lat={lat}
      lon={lon}
      width={Math.min(Math.max(labelWidth, MIN_WIDTH), MAX_WIDTH)}
      height={HEIGHT}
      anchorY={1}
      contentKey={`${palette.text}/${label}`}
      zIndex={isSelected ? MARKER_LAYERS.pin : MARKER_LAYERS.savedAddress}
      label={t('favorites.address.pin', { label })}
      onPress={() => map.selectPoint(address, getKnownAddress(address))}
    >
      <View className="h-full max-w-full items-center justify-end">
        <View className="h-7 max-w-full flex-row items-center gap-1 rounded-full border border-markerRing bg-text pl-2 pr-2.5">
          <Icon name="bookmark" size={14} color="background" />
          <Text
            color="background"
            allowFontScaling={false}
            numberOfLines={1}
            className="shrink font-semibold"
            style={{ fontSize: 12, lineHeight: 16 }}
          >
            {label}
          </Text>
        </View>
        <View className="-mt-px h-2.5 w-0.5 rounded-full bg-text" />
      </View>
    </ViewMarker>
  );
});
