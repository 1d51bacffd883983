import {
  COLLECTION_NAMES,
  PROFILE_ID,
  type DeletionMarker,
  type Documents,
  type OutboxEntry,
  type Profile,
  type RecordTypes,
} from '@tsumoru/schema';
import { getMonth } from './days';
import { findRow, updateTable, type Table } from './table';

export interface RowTypes extends RecordTypes {
  deletions: DeletionMarker;
  outbox: OutboxEntry;
}

export type TableName = keyof RowTypes;
export type Tables = { [Name in TableName]: Table<RowTypes[Name]> };

/** Everything that is stored on the device. */
export interface AppData extends Tables, Documents {}

export const TABLE_NAMES: TableName[] = [...COLLECTION_NAMES, 'deletions', 'outbox'];
export const REPEAT_RULES_PARTITION = 'rules';

const getSinglePartitionKey = () => 'all';

const PARTITION_KEY_GETTERS: { [Name in TableName]: (row: RowTypes[Name]) => string } = {
  profile: getSinglePartitionKey,
  subjects: getSinglePartitionKey,
  textbooks: getSinglePartitionKey,
  goals: getSinglePartitionKey,
  tests: getSinglePartitionKey,
  results: getSinglePartitionKey,
  plans: (item) => (item.repeatWeekdays ? REPEAT_RULES_PARTITION : getMonth(item.date)),
  logs: (log) => getMonth(log.date),
  deletions: (marker) => marker.collection,
  outbox: (entry) => entry.collection,
};

export const EMPTY_TABLES: Tables = {
  profile: {},
  subjects: {},
  textbooks: {},
  goals: {},
  tests: {},
  results: {},
  plans: {},
  logs: {},
  deletions: {},
  outbox: {},
};

export const EMPTY_DATA: AppData = {
  ...EMPTY_TABLES,
  preferences: {
    language: 'system',
    appearance: 'system',
    timerMode: 'pomodoro',
    acknowledgedQuarantineCount: 0,
  },
  timer: null,
  plus: { isReceiptUnverified: false },
  backup: { pendingDeletions: [] },
};

export const DEFAULT_PROFILE: Profile = {
  id: PROFILE_ID,
  updatedAt: 0,
  stage: 'high',
  reminderOn: false,
  reminderTime: '20:00',
  timerSettings: { work: 25, short: 5, long: 15, roundsBeforeLong: 4 },
};

export function isOnboarded(data: Pick<Tables, 'profile'>): boolean {
  return findRow(data.profile, PROFILE_ID) !== undefined;
}

export function getProfile(data: Pick<Tables, 'profile'>): Profile {
  return findRow(data.profile, PROFILE_ID) ?? DEFAULT_PROFILE;
}

/** Writes rows as given. Versions, markers and the outbox are the caller's responsibility. */
export function writeRows<Name extends TableName>(
  data: AppData,
  tableName: Name,
  upserts: readonly RowTypes[Name][],
  removedIds: readonly string[] = [],
): AppData {
  const tables: Tables = data;
  const table = updateTable(
    tables[tableName],
    upserts,
    removedIds,
    PARTITION_KEY_GETTERS[tableName],
  );
  return table === tables[tableName] ? data : { ...data, [tableName]: table };
}
