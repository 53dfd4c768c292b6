/** Unencrypted storage for caches and preferences. */
export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

/** The device-only keychain. `getSecret` returns null for a missing item and rejects on a read error. */
export interface SecretStore {
  getSecret(name: string): Promise<string | null>;
  setSecret(name: string, value: string): Promise<void>;
  deleteSecret(name: string): Promise<void>;
}

/** Returns `undefined` for a missing or unparsable item. */
export async function readJsonItem<Value>(
  store: KeyValueStore,
  key: string,
): Promise<Value | undefined> {
  const text = await store.getItem(key);
  try {
    return text === null ? undefined : JSON.parse(text);
  } catch {
    return undefined;
  }
}
