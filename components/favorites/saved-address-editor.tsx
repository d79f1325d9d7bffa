import { useMemo, useState, type ReactNode } from 'react';
import { useAppStores } from '@/hooks/use-app-stores';
import { useFavoriteRemoval } from '@/hooks/use-favorite-removal';
import { describeAddress, type SavedAddress } from '@/lib/favorites/saved-address-store';
import { AddressLabelSheet } from './address-label-sheet';
import { EntryEditor } from './entry-editor';

export function SavedAddressEditor({
  addresses,
}: {
  addresses: readonly SavedAddress[];
}): ReactNode {
  const { savedAddresses } = useAppStores();
  const { removeAddress } = useFavoriteRemoval();
  const [renamedId, setRenamedId] = useState<string | null>(null);
  const renamedAddress = addresses.find((address) => address.id === renamedId);
  const entries = useMemo(
    () =>
      addresses.map((address) => ({
        id: address.id,
        title: address.label,
        subtitle: describeAddress(address),
      })),
    [addresses],
  );

  return (
    <>
      <EntryEditor
        entries={entries}
        onRename={setRenamedId}
        onRemove={removeAddress}
        onMove={savedAddresses.moveAddress}
      />
      {renamedAddress && (
        <AddressLabelSheet
          point={renamedAddress}
          address={null}
          renamedAddress={renamedAddress}
          onClose={() => setRenamedId(null)}
        />
      )}
    </>
  );
}
