import { EMPTY_DATA, type AppData, type TableName } from '@tsumoru/domain/data';
import { EMPTY_SHARD, type Row, type Shard } from '@tsumoru/domain/table';
import type { DocumentName } from '@tsumoru/schema';
import { decodeDocument } from './codec';
import { parseDocumentKey, parseShardKey } from './keys';
import { createLazyShard } from './lazyShard';

export type StoredValues = Map<string, string>;

/** Called when a shard turns out to be invalid, which can be in the middle of a render. */
export type UnreadableShardListener = (key: string, text: string) => void;

/** `unreadable` holds the invalid documents. Shards are decoded later, on first use. */
export function decodeData(
  values: StoredValues,
  onUnreadableShard: UnreadableShardListener,
): { data: AppData; unreadable: StoredValues } {
  const tables: Partial<Record<TableName, Record<string, Shard<Row>[]>>> = {};
  const documents: Partial<Record<DocumentName, unknown>> = {};
  const unreadable: StoredValues = new Map();

  for (const [key, text] of values) {
    const documentName = parseDocumentKey(key);
    const address = parseShardKey(key);
    const document = documentName && decodeDocument(documentName, text);
    if (documentName && document !== undefined) {
      documents[documentName] = document;
    } else if (address) {
      const shard = createLazyShard(address.tableName, text, onUnreadableShard.bind(null, key));
      const table = (tables[address.tableName] ??= {});
      const shards = (table[address.partitionKey] ??= []);
      // An empty shard has no key, which leaves gaps between the stored indexes.
      while (shards.length < address.shardIndex) shards.push(EMPTY_SHARD);
      shards[address.shardIndex] = shard;
    } else {
      unreadable.set(key, text);
    }
  }
  // Each value is validated against the schema of the table or document that it is assigned to.
  return { data: { ...EMPTY_DATA, ...tables, ...documents } as AppData, unreadable };
}
