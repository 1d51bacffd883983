import {
  DOCUMENT_NAMES,
  documentSchemas,
  recordSchemas,
  type AnyRecord,
  type CollectionName,
  type Documents,
} from '@tsumoru/schema';
import { listChangedCollections, type Change } from './change';
import { writeRows, type AppData } from './data';
import { listGoalStatusUpdates } from './goals';
import { isSameVersion, writeVersions } from './merge';
import { findRows } from './table';

function applyToCollection(
  data: AppData,
  collection: CollectionName,
  change: Change,
  now: number,
): AppData {
  const drafts = change.save?.[collection] ?? [];
  const removedIds = change.remove?.[collection] ?? [];
  const editedIds = [...drafts.map((draft) => draft.id), ...removedIds];
  const previousRecords = findRows<AnyRecord>(data[collection], editedIds);
  const previousMarkers = findRows(data.deletions, editedIds);

  // The version must increase even when the device clock has moved backwards.
  function getNextVersion(id: string): number {
    const previous = previousRecords.get(id) ?? previousMarkers.get(id);
    return Math.max(now, (previous?.updatedAt ?? 0) + 1);
  }

  // Saving an unchanged record must not outrank a real edit made on another phone.
  const changedDrafts = drafts.filter((draft) => {
    const previous = previousRecords.get(draft.id);
    return !previous || !isSameVersion(previous, { ...draft, updatedAt: previous.updatedAt });
  });
  const records = [
    ...(change.derive?.[collection] ?? []),
    ...changedDrafts.map((draft) => ({ ...draft, updatedAt: getNextVersion(draft.id) })),
  ].map((record) => recordSchemas[collection].parse(record));
  const markers = [
    ...(change.deriveDeletions ?? []).filter((marker) => marker.collection === collection),
    ...removedIds
      .filter((id) => previousRecords.has(id))
      .map((id) => ({ id, collection, updatedAt: getNextVersion(id) })),
  ];

  const updated = writeVersions(data, collection, records, markers);
  if (!data.backup.link) return updated;
  return writeRows(
    updated,
    'outbox',
    [...records, ...markers].map(({ id }) => ({ id, collection })),
  );
}

function validateDocuments(documents: Partial<Documents>): void {
  for (const name of DOCUMENT_NAMES) {
    if (name in documents) documentSchemas[name].parse(documents[name]);
  }
}

/** Throws if `change` holds a value that the next launch could not read back. */
export function applyChange(data: AppData, change: Change, now: number): AppData {
  validateDocuments(change.documents ?? {});
  let updated = change.documents ? { ...data, ...change.documents } : data;
  for (const collection of listChangedCollections(change)) {
    updated = applyToCollection(updated, collection, change, now);
  }
  // Every device computes goal status itself, so these updates bypass the outbox.
  return writeRows(updated, 'goals', listGoalStatusUpdates(updated, now));
}
