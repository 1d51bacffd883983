import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { KeyValueStorage } from '../../mobile/src/services/types';
import { useControls } from './controlsStore';

export const database = createAsyncStorage('tsumoru');

async function writeEntries(entries: Record<string, string>): Promise<void> {
  if (useControls.getState().isStorageFull) throw new Error('Simulated full storage');
  await database.setMany(entries);
}

export const browserStorage: KeyValueStorage = {
  getAllKeys: () => database.getAllKeys(),
  getMany: (keys) => database.getMany(keys),
  setItem: (key, value) => writeEntries({ [key]: value }),
  setMany: writeEntries,
  removeMany: (keys) => database.removeMany(keys),
};
