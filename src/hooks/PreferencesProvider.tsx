import { createContext, use, useEffect, useState, type ReactNode } from 'react';
import { createStore, useStore } from 'zustand';
import { createJSONStorage, persist, type StateStorage } from 'zustand/middleware';
import type { LanguagePreference } from '../i18n/languages';
import { useServices } from '../services/ServicesProvider';
import type { ColorScheme } from '../theme/theme';

export type ColorSchemePreference = ColorScheme | 'system';

export interface Preferences {
  colorScheme: ColorSchemePreference;
  language: LanguagePreference;
  /** May name a Space that has since been deleted; `useCurrentSpace` resolves it. */
  currentSpaceId: string | null;
  labelSheetId: string | null;
}

const DEFAULT_PREFERENCES: Preferences = {
  colorScheme: 'system',
  language: 'system',
  currentSpaceId: null,
  labelSheetId: null,
};

function createPreferencesStore(storage: StateStorage) {
  return createStore<Preferences>()(
    persist(() => DEFAULT_PREFERENCES, {
      name: 'preferences',
      storage: createJSONStorage(() => storage),
      skipHydration: true,
    }),
  );
}

const PreferencesContext = createContext<ReturnType<typeof createPreferencesStore> | null>(null);

interface Props {
  children: ReactNode;
}

/** Renders `children` after the stored preferences load, so the first frame has the right theme. */
export function PreferencesProvider({ children }: Props) {
  const { settingsStorage } = useServices();
  const [store] = useState(() => createPreferencesStore(settingsStorage));
  const [isHydrated, setIsHydrated] = useState(false);

  useEffect(() => {
    void Promise.resolve(store.persist.rehydrate()).then(() => setIsHydrated(true));
  }, [store]);

  return isHydrated ? <PreferencesContext value={store}>{children}</PreferencesContext> : null;
}

function usePreferencesStore() {
  const store = use(PreferencesContext);
  if (!store) throw new Error('Preferences hooks require a PreferencesProvider ancestor');
  return store;
}

export function usePreferences(): Preferences {
  return useStore(usePreferencesStore());
}

export function useUpdatePreferences(): (changes: Partial<Preferences>) => void {
  return usePreferencesStore().setState;
}
