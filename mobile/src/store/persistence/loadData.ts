import { EMPTY_DATA, type AppData, type TableName } from '@tsumoru/domain/data';
import type { Row } from '@tsumoru/domain/table';
import type { DocumentName } from '@tsumoru/schema';
import type { KeyValueStorage } from '../../services/types';
import { decodeDocument, decodeJson, decodeShard } from './codec';
import {
  FORMAT_VERSION_KEY,
  getQuarantineKey,
  isQuarantineKey,
  JOURNAL_KEY,
  parseDocumentKey,
  parseShardKey,
} from './keys';
import { getLatestVersion, MIGRATIONS, runMigrations } from './migrations';
import { applyWrites, journalSchema, replayOperation, type KeyWrite } from './transaction';

type StoredValues = Map<string, string>;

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
  await storage.setItem(getQuarantineKey(key, sequenceNumber), text);
  await storage.removeMany([key]);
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

function decodeData(values: StoredValues): { data: AppData; unreadable: StoredValues } {
  const tables: Partial<Record<TableName, Record<string, Row[][]>>> = {};
  const documents: Partial<Record<DocumentName, unknown>> = {};
  const unreadable: StoredValues = new Map();

  for (const [key, text] of values) {
    const documentName = parseDocumentKey(key);
    const address = parseShardKey(key);
    const document = documentName && decodeDocument(documentName, text);
    const rows = address && decodeShard(address.tableName, text);
    if (documentName && document !== undefined) {
      documents[documentName] = document;
    } else if (address && rows) {
      const table = (tables[address.tableName] ??= {});
      const shards = (table[address.partitionKey] ??= []);
      // An empty shard has no key, which leaves gaps between the stored indexes.
      while (shards.length < address.shardIndex) shards.push([]);
      shards[address.shardIndex] = rows;
    } else {
      unreadable.set(key, text);
    }
  }
  // Each value was validated against the schema of the table or document that it is assigned to.
  return { data: { ...EMPTY_DATA, ...tables, ...documents } as AppData, unreadable };
}

/** Rejects if `storage` fails, in which case no stored record has been lost or replaced. */
export async function loadData(
  storage: KeyValueStorage,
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
  const { data, unreadable } = decodeData(await readValues(storage, dataKeys));
  for (const [key, text] of unreadable) await quarantineValue(storage, key, text);
  if (!header.has(FORMAT_VERSION_KEY)) {
    await storage.setItem(FORMAT_VERSION_KEY, String(latestVersion));
  }

  const finalKeys = unreadable.size > 0 ? await storage.getAllKeys() : keys;
  return { status: 'ready', data, quarantineKeys: finalKeys.filter(isQuarantineKey) };
}
