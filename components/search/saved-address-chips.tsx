import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { Chip } from '@/components/ui/chip';
import { Section } from '@/components/ui/section';
import { useLocalizer } from '@/hooks/use-localizer';
import type { SavedAddress } from '@/lib/favorites/saved-address-store';

interface SavedAddressChipsProps {
  addresses: readonly SavedAddress[];
  onSelect: (address: SavedAddress) => void;
}

/** One scrolling line, so that many addresses do not push Recent under the keyboard. */
export function SavedAddressChips({ addresses, onSelect }: SavedAddressChipsProps): ReactNode {
  const { t } = useLocalizer();
  if (addresses.length === 0) return null;

  return (
    <Section title={t('search.savedAddresses')}>
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        className="-mx-4 -my-1"
        contentContainerClassName="gap-2 px-4"
      >
        {addresses.map((address) => (
          <Chip
            key={address.id}
            label={address.label}
            icon="bookmark"
            color="brand"
            onPress={() => onSelect(address)}
          />
        ))}
      </ScrollView>
    </Section>
  );
}
