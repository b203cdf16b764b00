import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Schema } from '@domain/collection';
import { parseTolerantly } from '@domain/parseTolerantly';
import { onWriteInOtherTab } from './otherTabs';

/**
 * The console can share the app's origin. Raise the version, with a migration
 * in `loadDeviceStorage`, when a stored shape changes.
 */
const FORMAT = `${process.env.APP_NAME ?? 'app'}/v1/`;

// Read once at launch, so that a screen's first render already has its data.
const texts = new Map<string, string>();

export async function loadDeviceStorage() {
  const keys = await AsyncStorage.getAllKeys();
  const entries = await AsyncStorage.multiGet(
    keys.filter(key => key.startsWith(FORMAT)),
  );
  texts.clear();
  for (const [key, text] of entries) {
    texts.set(key.slice(FORMAT.length), text ?? '');
  }
  // Release 1.0.0 kept what it had told where the end of a session did not wipe it.
  const isOldNews = (key: string) => /^outbox\/[^/]+\/news$/.test(key);
  for (const key of [...texts.keys()].filter(isOldNews)) {
    texts.set(key.replace('outbox', 'copy'), texts.get(key)!);
  }
  await removeStored(isOldNews);
}

/** Takes in what a browser's other tabs store, and tells `listener` each key. */
export const followOtherTabs = (listener: (key: string) => void) =>
  onWriteInOtherTab((fullKey, text) => {
    if (fullKey.startsWith(FORMAT)) {
      const key = fullKey.slice(FORMAT.length);
      texts.set(key, text ?? '');
      listener(key);
    }
  });

/** Undefined when nothing is stored, or what is stored is damaged. */
export function readStored<T>(key: string, schema: Schema<T>): T | undefined {
  try {
    return parseTolerantly(schema, JSON.parse(texts.get(key) ?? ''));
  } catch {
    return undefined;
  }
}

/** False if the device could not store it, as when it is full. */
export function writeStored(key: string, value: unknown): Promise<boolean> {
  const text = JSON.stringify(value);
  texts.set(key, text);
  return AsyncStorage.setItem(FORMAT + key, text).then(
    () => true,
    () => false,
  );
}

export async function removeStored(doomed: (key: string) => boolean) {
  const keys = [...texts.keys()].filter(doomed);
  keys.forEach(key => texts.delete(key));
  await Promise.all(keys.map(key => AsyncStorage.removeItem(FORMAT + key)));
}
