import type { AppData } from '@tsumoru/domain/data';
import type { KeyValueStorage } from '../../services/types';
import { decodeJson } from './codec';
import { decodeData, type StoredValues, type UnreadableShardListener } from './decodeData';
import {
  FORMAT_VERSION_KEY,
  getQuarantineKey,
  isQuarantineKey,
  JOURNAL_KEY,
  parseDocumentKey,
  parseShardKey,
} from './keys';
import { getLatestVersion, MIGRATIONS, runMigrations } from './migrations';
import {
  applyWrites,
  createMoveTransactions,
  journalSchema,
  replayOperation,
  type KeyWrite,
} from './transaction';

type LoadResult =
  { status: 'ready'; data: AppData; quarantineKeys: string[] } | { status: 'newerFormat' };

async function readValues(storage: KeyValueStorage, keys: string[]): Promise<StoredValues> {
  const values: StoredValues = new Map();
  for (const [key, text] of Object.entries(await storage.getMany(keys))) {
    if (text !== null) values.set(key, text);
  }
  return values;
}

/** Moves an unreadable value to a key that the app never writes again. */
async function quarantineValue(storage: KeyValueStorage, key: string, text: string): Promise<void> {
  const sequenceNumber = (await storage.getAllKeys()).filter(isQuarantineKey).length;
  for (const writes of createMoveTransactions(key, getQuarantineKey(key, sequenceNumber), text)) {
    await applyWrites(storage, writes);
  }
}

async function replayJournal(storage: KeyValueStorage, journalText: string): Promise<void> {
  const operations = decodeJson(journalSchema, journalText);
  if (!operations) return quarantineValue(storage, JOURNAL_KEY, journalText);

  const stored = await readValues(
    storage,
    operations.map(({ key }) => key),
  );
  const writes: KeyWrite[] = [];
  for (const operation of operations) {
    const storedText = stored.get(operation.key);
    const write = replayOperation(operation, storedText);
    if (!write) {
      await quarantineValue(storage, operation.key, storedText ?? '');
      return replayJournal(storage, journalText);
    }
    writes.push(write);
  }
  await applyWrites(storage, writes);
  await storage.removeMany([JOURNAL_KEY]);
}

/** Rejects if `storage` fails, in which case no stored record has been lost or replaced. */
export async function loadData(
  storage: KeyValueStorage,
  onUnreadableShard: UnreadableShardListener,
  migrations = MIGRATIONS,
): Promise<LoadResult> {
  const latestVersion = getLatestVersion(migrations);
  const header = await readValues(storage, [FORMAT_VERSION_KEY, JOURNAL_KEY]);
  const storedVersion = Number(header.get(FORMAT_VERSION_KEY) ?? latestVersion);
  const isKnownVersion = storedVersion >= 1 && storedVersion <= latestVersion;
  if (!isKnownVersion) return { status: 'newerFormat' };

  const journalText = header.get(JOURNAL_KEY);
  if (journalText !== undefined) await replayJournal(storage, journalText);
  await runMigrations(storage, storedVersion, migrations);

  const keys = await storage.getAllKeys();
  const dataKeys = keys.filter((key) => parseDocumentKey(key) ?? parseShardKey(key));
  const { data, unreadable } = decodeData(await readValues(storage, dataKeys), onUnreadableShard);
  for (const [key, text] of unreadable) await quarantineValue(storage, key, text);
  if (!header.has(FORMAT_VERSION_KEY)) {
    await storage.setItem(FORMAT_VERSION_KEY, String(latestVersion));
  }

  const finalKeys = unreadable.size > 0 ? await storage.getAllKeys() : keys;
  return { status: 'ready', data, quarantineKeys: finalKeys.filter(isQuarantineKey) };
}
