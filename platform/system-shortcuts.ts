import { Platform } from 'react-native';
import type { SystemShortcuts } from '@/lib/actions/action-services';
import { appGroupStorage } from './app-group-storage';
import { loadQuickActions } from './quick-actions';

/** targets/app-intents/SavedAddressEntity.swift reads this key. */
const ADDRESS_ENTITIES_KEY = 'addressEntities';

export const systemShortcuts: SystemShortcuts = {
  async setLauncherShortcuts(shortcuts) {
    if (Platform.OS !== 'android') return;
    const { setItems } = await loadQuickActions();
    // The id is the link, so a pinned shortcut keeps its meaning when the list changes.
    await setItems(
      shortcuts.map(({ title, icon, link }) => ({ id: link, title, icon: `shortcut_${icon}` })),
    );
  },
  setAddressEntities(entities) {
    if (Platform.OS === 'ios') appGroupStorage.set(ADDRESS_ENTITIES_KEY, JSON.stringify(entities));
  },
};
