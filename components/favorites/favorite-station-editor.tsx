import { useMemo, useState, type ReactNode } from 'react';
import { useAppStores } from '@/hooks/use-app-stores';
import { useFavoriteRemoval } from '@/hooks/use-favorite-removal';
import { useLocalizer } from '@/hooks/use-localizer';
import type { FavoriteStation } from '@/lib/favorites/favorite-station-store';
import { EntryEditor } from './entry-editor';
import { LabelSheet } from './label-sheet';

export function FavoriteStationEditor({
  favorites,
}: {
  favorites: readonly FavoriteStation[];
}): ReactNode {
  const { favoriteStations } = useAppStores();
  const { t } = useLocalizer();
  const { removeStation } = useFavoriteRemoval();
  const [renamedId, setRenamedId] = useState<string | null>(null);
  const renamedFavorite = favorites.find((favorite) => favorite.stationId === renamedId);
  const entries = useMemo(
    () =>
      favorites.map(({ stationId, label, name }) => ({
        id: stationId,
        title: label ?? name,
        subtitle: label === null ? null : name,
      })),
    [favorites],
  );

  return (
    <>
      <EntryEditor
        entries={entries}
        onRename={setRenamedId}
        onRemove={removeStation}
        onMove={favoriteStations.moveFavorite}
      />
      {renamedFavorite && (
        <LabelSheet
          title={t('favorites.station.rename')}
          subtitle={renamedFavorite.name}
          currentLabel={renamedFavorite.label ?? ''}
          placeholder={renamedFavorite.name}
          hint={t('favorites.station.labelHint')}
          onSubmit={(text) => favoriteStations.renameFavorite(renamedFavorite.stationId, text)}
          onClose={() => setRenamedId(null)}
        />
      )}
    </>
  );
}
