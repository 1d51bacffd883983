import {
  DOCUMENT_NAMES,
  documentSchemas,
  recordSchemas,
  type CollectionName,
  type Documents,
} from '@tsumoru/schema';
import { listChangedCollections, type Change } from './change';
import { writeRows, type AppData } from './data';
import { listGoalStatusUpdates } from './goals';
import { findVersions, isSameVersion, writeVersions } from './merge';
import { findRow, type Row } from './table';

function applyToCollection(
  data: AppData,
  collection: CollectionName,
  change: Change,
  now: number,
): AppData {
  const drafts = change.save?.[collection] ?? [];
  const removedIds = change.remove?.[collection] ?? [];
  const editedIds = [...drafts.map((draft) => draft.id), ...removedIds];
  const previousVersions = findVersions(data, collection, editedIds);

  // The version must increase even when the device clock has moved backwards.
  function getNextVersion(id: string): number {
    return Math.max(now, (previousVersions.get(id)?.updatedAt ?? 0) + 1);
  }

  // Saving an unchanged record must not outrank a real edit made on another phone.
  const changedDrafts = drafts.filter((draft) => {
    const previous = previousVersions.get(draft.id);
    return !previous || !isSameVersion(previous, { ...draft, updatedAt: previous.updatedAt });
  });
  const records = [
    ...(change.derive?.[collection] ?? []),
    ...changedDrafts.map((draft) => ({ ...draft, updatedAt: getNextVersion(draft.id) })),
  ].map((record) => recordSchemas[collection].parse(record));
  const markers = [
    ...(change.deriveDeletions ?? []).filter((marker) => marker.collection === collection),
    ...removedIds
      .filter((id) => findRow<Row>(data[collection], id))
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
