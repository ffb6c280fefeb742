import AsyncStorage from '@react-native-async-storage/async-storage';
import type { z } from 'zod';

/** A small value that the app can do without: one that is unreadable or cannot be written counts as absent. */
export const savedValue = <Schema extends z.ZodType>(key: string, schema: Schema) => ({
  load: (): Promise<z.output<Schema> | null> =>
    AsyncStorage.getItem(key)
      .then((stored) => schema.parse(JSON.parse(stored ?? 'null')))
      .catch(() => null),
  save: (value: z.output<Schema>) => AsyncStorage.setItem(key, JSON.stringify(value)).catch(() => undefined),
  remove: () => AsyncStorage.removeItem(key).catch(() => undefined),
});
