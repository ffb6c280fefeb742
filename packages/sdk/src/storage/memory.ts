import type { Store } from './store';

/** For programs with no disk. A second store on the same map is that device after a restart. */
export function memoryStore(values = new Map<string, string>()): Store {
  return {
    get: (key) => Promise.resolve(JSON.parse(values.get(key) ?? 'null')),
    keys: (prefix) => Promise.resolve([...values.keys()].filter((key) => key.startsWith(prefix))),
    commit(changes) {
      for (const [key, value] of Object.entries(changes)) {
        if (value === null) values.delete(key);
        else values.set(key, JSON.stringify(value));
      }
      return Promise.resolve();
    },
  };
}
