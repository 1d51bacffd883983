import type { KeyValueStorage } from '../../services/types';
import { FORMAT_VERSION_KEY } from './keys';

/** Must be idempotent per key: a migration that is interrupted runs again from its start. */
type Migration = (storage: KeyValueStorage) => Promise<void>;

/** `MIGRATIONS[n]` converts format `n + 1` to format `n + 2`. */
export const MIGRATIONS: Migration[] = [
  // Format 2 adds an optional summary line to a shard of logs, so every older value is valid.
  () => Promise.resolve(),
];

export function getLatestVersion(migrations: Migration[]): number {
  return migrations.length + 1;
}

export async function runMigrations(
  storage: KeyValueStorage,
  storedVersion: number,
  migrations: Migration[],
): Promise<void> {
  let version = storedVersion;
  for (const migrate of migrations.slice(storedVersion - 1)) {
    await migrate(storage);
    version++;
    await storage.setItem(FORMAT_VERSION_KEY, String(version));
  }
}
