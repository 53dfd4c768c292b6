import type { KeyValueStore, SecretStore } from '@/services/storage';

/** `localStorage` in the preview, a MemoryStorage in tests. */
export type SyncStorage = Pick<Storage, 'getItem' | 'setItem' | 'removeItem'>;

export class MemoryStorage implements SyncStorage {
  readonly items = new Map<string, string>();
  getItem = (key: string): string | null => this.items.get(key) ?? null;
  setItem = (key: string, value: string): void =>
    void this.items.set(key, value);
  removeItem = (key: string): void => void this.items.delete(key);
}

export class FakeKeyValueStore implements KeyValueStore {
  constructor(private readonly storage: SyncStorage) {}
  getItem = async (key: string): Promise<string | null> =>
    this.storage.getItem(`async-storage:${key}`);
  setItem = async (key: string, value: string): Promise<void> =>
    this.storage.setItem(`async-storage:${key}`, value);
  removeItem = async (key: string): Promise<void> =>
    this.storage.removeItem(`async-storage:${key}`);
}

export class FakeSecretStore implements SecretStore {
  constructor(private readonly storage: SyncStorage) {}
  getSecret = async (name: string): Promise<string | null> =>
    this.storage.getItem(`keychain:${name}`);
  setSecret = async (name: string, value: string): Promise<void> =>
    this.storage.setItem(`keychain:${name}`, value);
  deleteSecret = async (name: string): Promise<void> =>
    this.storage.removeItem(`keychain:${name}`);
}
