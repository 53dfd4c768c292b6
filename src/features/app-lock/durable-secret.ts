/** Keychain items that survive a failed overwrite: iOS deletes an item before it writes the new value. */
import type { SecretStore } from '@/services/storage';

export async function readDurableSecret<Value>(
  store: SecretStore,
  name: string,
): Promise<Value | null> {
  let text = await store.getSecret(name);
  if (text === null) {
    text = await store.getSecret(`${name}.next`);
    if (text !== null) {
      await store.setSecret(name, text);
    }
  }
  return text === null ? null : JSON.parse(text);
}

export async function writeDurableSecret(
  store: SecretStore,
  name: string,
  value: unknown,
): Promise<void> {
  const text = JSON.stringify(value);
  await store.setSecret(`${name}.next`, text);
  await store.setSecret(name, text);
  await store.deleteSecret(`${name}.next`);
}
