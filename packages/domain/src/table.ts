import type { LogSummary } from '@tsumoru/schema';
import { groupBy, memoizeByReference } from './collections';

export interface Row {
  id: string;
}

/** The unit of storage: one shard is one stored value. */
export interface Shard<T> {
  /** A stored shard is decoded when this is first read. */
  readonly rows: readonly T[];
  /** Present only on stored logs that have not been decoded yet. */
  readonly storedSummary?: LogSummary;
}

export type Partition<T> = readonly Shard<T>[];

/**
 * An immutable set of rows, by partition key (the month, for logs). An update copies only the
 * shards it touches, so reference equality tells storage what to write and caches what to keep.
 */
export type Table<T> = Readonly<Record<string, Partition<T>>>;

/** The largest valid record serializes to about 7 KB, so a full shard stays below 1 MB. */
export const SHARD_CAPACITY = 100;

export const EMPTY_SHARD: Shard<never> = { rows: [] };
const EMPTY_PARTITION: Partition<never> = [];

export function getPartition<T>(table: Table<T>, partitionKey: string): Partition<T> {
  return table[partitionKey] ?? EMPTY_PARTITION;
}

/** Partitions in descending key order, which for logs is newest month first. */
export const listPartitionsDescending = memoizeByReference(
  <T>(table: Table<T>): readonly Partition<T>[] =>
    Object.keys(table)
      .sort()
      .reverse()
      .map((partitionKey) => getPartition(table, partitionKey)),
);

export const listPartitionRows = memoizeByReference(<T>(partition: Partition<T>): readonly T[] =>
  ([] as T[]).concat(...partition.map((shard) => shard.rows)),
);

const listShards = memoizeByReference(<T>(table: Table<T>): readonly Shard<T>[] =>
  Object.values(table).flat(),
);

export const listRows = memoizeByReference(<T>(table: Table<T>): readonly T[] =>
  listShards(table).flatMap((shard) => shard.rows),
);

/** The same shards under new references, so every value cached for `table` is computed again. */
export function cloneTable<T>(table: Table<T>): Table<T> {
  return Object.fromEntries(Object.entries(table).map(([key, partition]) => [key, [...partition]]));
}

export function hasRows<T>(table: Table<T>): boolean {
  return listShards(table).some((shard) => shard.rows.length > 0);
}

export const getIdIndex = memoizeByReference(<T extends Row>(partition: Partition<T>) => {
  const rowsById = new Map<string, T>();
  for (const row of listPartitionRows(partition)) rowsById.set(row.id, row);
  return rowsById;
});

/** Searches the newest month first, so finding a recent row decodes no older one. */
export function findRow<T extends Row>(table: Table<T>, id: string | undefined): T | undefined {
  if (id === undefined) return undefined;
  for (const partition of listPartitionsDescending(table)) {
    const row = getIdIndex(partition).get(id);
    if (row) return row;
  }
  return undefined;
}

export function findRows<T extends Row>(table: Table<T>, ids: Iterable<string>): Map<string, T> {
  const found = new Map<string, T>();
  for (const id of ids) {
    const row = findRow(table, id);
    if (row) found.set(id, row);
  }
  return found;
}

function removeFromPartition<T extends Row>(partition: Partition<T>, rows: T[]): Partition<T> {
  const removed = new Set(rows);
  return partition.map((shard) => {
    const remaining = shard.rows.filter((row) => !removed.has(row));
    return remaining.length === shard.rows.length ? shard : { rows: remaining };
  });
}

function addToPartition<T>(partition: Partition<T>, rows: T[]): Partition<T> {
  const shards = [...partition];
  const remaining = [...rows];
  for (let index = 0; remaining.length > 0; index++) {
    const shard = shards[index] ?? EMPTY_SHARD;
    const addedRows = remaining.splice(0, SHARD_CAPACITY - shard.rows.length);
    if (addedRows.length > 0) shards[index] = { rows: [...shard.rows, ...addedRows] };
  }
  return shards;
}

/** Row order is unspecified afterwards. If `upserts` repeats an id, the last row wins. */
export function updateTable<T extends Row>(
  table: Table<T>,
  upserts: readonly T[],
  removedIds: readonly string[],
  getPartitionKey: (row: T) => string,
): Table<T> {
  const upsertsById = new Map(upserts.map((row) => [row.id, row]));
  const previousRows = findRows(table, [...upsertsById.keys(), ...removedIds]);
  if (previousRows.size === 0 && upsertsById.size === 0) return table;

  const updated = { ...table };
  for (const [key, rows] of groupBy(previousRows.values(), getPartitionKey)) {
    updated[key] = removeFromPartition(getPartition(updated, key), rows);
  }
  for (const [key, rows] of groupBy(upsertsById.values(), getPartitionKey)) {
    updated[key] = addToPartition(getPartition(updated, key), rows);
  }
  return updated;
}
