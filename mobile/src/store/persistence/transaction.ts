import { TABLE_NAMES, type AppData, type TableName } from '@tsumoru/domain/data';
import { EMPTY_SHARD, getPartition, type Row, type Shard, type Table } from '@tsumoru/domain/table';
import { DOCUMENT_NAMES } from '@tsumoru/schema';
import * as z from 'zod';
import type { KeyValueStorage } from '../../services/types';
import { decodeJson, encodeShard, getRowsLine } from './codec';
import { getDocumentKey, getShardKey, JOURNAL_KEY, type ShardAddress } from './keys';

// Loose on purpose: a journal is replayed before migrations, so its rows may be in an older format.
const rowsSchema = z.array(z.looseObject({ id: z.string() }));

/** Every operation is idempotent, so a journal can be replayed any number of times. */
export const journalSchema = z.array(
  z.discriminatedUnion('type', [
    z.object({ type: z.literal('set'), key: z.string(), value: z.unknown() }),
    z.object({ type: z.literal('remove'), key: z.string() }),
    z.object({
      type: z.literal('patch'),
      key: z.string(),
      upserts: rowsSchema,
      removedIds: z.array(z.string()),
    }),
  ]),
);

export type Operation =
  | { type: 'set'; key: string; value: unknown }
  | { type: 'remove'; key: string }
  | { type: 'patch'; key: string; upserts: Row[]; removedIds: string[] };

export interface KeyWrite {
  /** The journal's compact description of this write. */
  operation: Operation;
  /** Returns the text to store. Absent for a removal. */
  encodeValue?: () => string;
}

export function createRemoval(key: string): KeyWrite {
  return { operation: { type: 'remove', key } };
}

function createJsonWrite(key: string, value: unknown): KeyWrite {
  return { operation: { type: 'set', key, value }, encodeValue: () => JSON.stringify(value) };
}

/** Two single-key transactions, which need no journal and so keep `text` exactly as it is. */
export function createMoveTransactions(fromKey: string, toKey: string, text: string): KeyWrite[][] {
  const copy: KeyWrite = {
    operation: { type: 'set', key: toKey, value: text },
    encodeValue: () => text,
  };
  return [[copy], [createRemoval(fromKey)]];
}

function diffShard(address: ShardAddress, previous: Shard<Row>, next: Shard<Row>): KeyWrite[] {
  if (previous === next) return [];
  const key = getShardKey(address);
  if (next.rows.length === 0) return previous.rows.length === 0 ? [] : [createRemoval(key)];
  const previousRows = new Set(previous.rows);
  const nextIds = new Set(next.rows.map((row) => row.id));
  const upserts = next.rows.filter((row) => !previousRows.has(row));
  const removedIds = previous.rows.map((row) => row.id).filter((id) => !nextIds.has(id));
  const encodeValue = () => encodeShard(address.tableName, next);
  return [{ operation: { type: 'patch', key, upserts, removedIds }, encodeValue }];
}

function diffTable(tableName: TableName, previous: Table<Row>, next: Table<Row>): KeyWrite[] {
  if (previous === next) return [];
  const writes: KeyWrite[] = [];
  for (const partitionKey of Object.keys({ ...previous, ...next })) {
    const previousShards = getPartition(previous, partitionKey);
    const nextShards = getPartition(next, partitionKey);
    if (previousShards === nextShards) continue;
    const shardCount = Math.max(previousShards.length, nextShards.length);
    for (let shardIndex = 0; shardIndex < shardCount; shardIndex++) {
      const previousShard = previousShards[shardIndex] ?? EMPTY_SHARD;
      const nextShard = nextShards[shardIndex] ?? EMPTY_SHARD;
      writes.push(...diffShard({ tableName, partitionKey, shardIndex }, previousShard, nextShard));
    }
  }
  return writes;
}

/** The writes that turn the stored form of `previous` into the stored form of `next`. */
export function diffData(previous: AppData, next: AppData): KeyWrite[] {
  const tableWrites = TABLE_NAMES.flatMap((name) => diffTable(name, previous[name], next[name]));
  const documentWrites = DOCUMENT_NAMES.filter((name) => previous[name] !== next[name]).map(
    (name) => createJsonWrite(getDocumentKey(name), next[name]),
  );
  return [...tableWrites, ...documentWrites];
}

/** Returns `undefined` if `storedText` is needed for a patch but is not a list of rows. */
export function replayOperation(
  operation: Operation,
  storedText: string | undefined,
): KeyWrite | undefined {
  if (operation.type === 'remove') return { operation };
  if (operation.type === 'set') return createJsonWrite(operation.key, operation.value);
  const storedRows = decodeJson(rowsSchema, getRowsLine(storedText ?? '[]'));
  if (!storedRows) return undefined;
  const replacedIds = new Set([...operation.removedIds, ...operation.upserts.map(({ id }) => id)]);
  const keptRows = storedRows.filter((row) => !replacedIds.has(row.id));
  // These rows are not validated yet, so a shard of logs loses its summary until its next write.
  return { operation, encodeValue: () => JSON.stringify([...keptRows, ...operation.upserts]) };
}

export async function applyWrites(storage: KeyValueStorage, writes: KeyWrite[]): Promise<void> {
  const entries: Record<string, string> = {};
  const removedKeys: string[] = [];
  for (const { operation, encodeValue } of writes) {
    if (encodeValue) entries[operation.key] = encodeValue();
    else removedKeys.push(operation.key);
  }
  if (removedKeys.length > 0) await storage.removeMany(removedKeys);
  if (removedKeys.length < writes.length) await storage.setMany(entries);
}

/** Multi-key writes are not atomic on iOS, so they are recorded in a single journal key first. */
export async function writeAtomically(storage: KeyValueStorage, writes: KeyWrite[]): Promise<void> {
  if (writes.length === 1) return applyWrites(storage, writes);
  await storage.setItem(JOURNAL_KEY, JSON.stringify(writes.map((write) => write.operation)));
  await applyWrites(storage, writes);
  await storage.removeMany([JOURNAL_KEY]);
}
