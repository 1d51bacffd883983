import type { AnyRecord, CollectionName, DeletionMarker } from '@tsumoru/schema';
import { writeRows, type AppData, type Tables } from './data';
import { findRows } from './table';

/** Versions of records in one collection, as exchanged with the cloud. */
export interface RecordBatch {
  collection: CollectionName;
  versions: RecordVersion[];
}

/** A deletion marker is a version of the record that it replaces. */
export type RecordVersion = AnyRecord | DeletionMarker;

export function isDeletionMarker(version: RecordVersion): version is DeletionMarker {
  return 'collection' in version;
}

export function findVersions(
  data: Tables,
  collection: CollectionName,
  ids: string[],
): Map<string, RecordVersion> {
  const records = findRows<AnyRecord>(data[collection], ids);
  const markers = findRows(
    data.deletions,
    ids.filter((id) => !records.has(id)),
  );
  return new Map<string, RecordVersion>([...records, ...markers]);
}

/** Compares every field. An absent field equals one that is `undefined`. */
export function isSameVersion(
  left: Record<string, unknown>,
  right: Record<string, unknown>,
): boolean {
  return (
    left === right ||
    Object.keys({ ...left, ...right }).every(
      (key) => JSON.stringify(left[key]) === JSON.stringify(right[key]),
    )
  );
}

/**
 * Keeps the newer version of each record. On a tie the last upload wins: the cloud's version,
 * unless the local one is still in the outbox. `preferRemote` overrides both rules.
 */
export function mergeBatch(
  data: AppData,
  { collection, versions }: RecordBatch,
  preferRemote: boolean,
): AppData {
  const ids = versions.map((version) => version.id);
  const localVersions = findVersions(data, collection, ids);
  const unsent = findRows(data.outbox, ids);
  const accepted: RecordVersion[] = [];
  const settledIds: string[] = [];

  for (const remote of versions) {
    const local = localVersions.get(remote.id);
    if (local && isSameVersion(local, remote)) {
      settledIds.push(remote.id);
      continue;
    }
    const versionLead = remote.updatedAt - (local?.updatedAt ?? -1);
    if (preferRemote || versionLead > 0 || (versionLead === 0 && !unsent.has(remote.id))) {
      accepted.push(remote);
      settledIds.push(remote.id);
    }
  }

  const markers = accepted.filter(isDeletionMarker);
  const records = accepted.filter((version): version is AnyRecord => !isDeletionMarker(version));
  return writeRows(writeVersions(data, collection, records, markers), 'outbox', [], settledIds);
}

/** Writes records and markers so that each id is in exactly one of the two tables. */
export function writeVersions(
  data: AppData,
  collection: CollectionName,
  records: AnyRecord[],
  markers: DeletionMarker[],
): AppData {
  const withRecords = writeRows(
    data,
    collection,
    records,
    markers.map(({ id }) => id),
  );
  return writeRows(
    withRecords,
    'deletions',
    markers,
    records.map(({ id }) => id),
  );
}
