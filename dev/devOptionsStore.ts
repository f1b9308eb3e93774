import AsyncStorage from '@react-native-async-storage/async-storage';
import { createStore, type StoreApi } from 'zustand';
import { type DevOptions, devOptionsSchema } from './devOptions';

const STORAGE_KEY = 'devOptions';

export type DevOptionsStore = StoreApi<DevOptions>;

/** The options persist across launches. `parameters` override the stored values. */
export async function loadDevOptionsStore(
  parameters: Record<string, string>,
): Promise<DevOptionsStore> {
  const saveOptions = (options: DevOptions) =>
    AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(options));
  const storedOptions = JSON.parse((await AsyncStorage.getItem(STORAGE_KEY)) ?? '{}');
  const store = createStore(() => devOptionsSchema.parse({ ...storedOptions, ...parameters }));
  await saveOptions(store.getState());
  store.subscribe(saveOptions);
  return store;
}
