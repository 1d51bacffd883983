import {
  COLLECTION_NAMES,
  type CollectionName,
  type DeletionMarker,
  type Documents,
  type Draft,
  type RecordTypes,
} from '@tsumoru/schema';

/** The result of a domain rule. The store applies and persists it atomically. */
export interface Change {
  /** The student's own edits. Each gets a new version. */
  save?: { [Name in CollectionName]?: readonly Draft<RecordTypes[Name]>[] };
  /** The student's own deletions, by id. Each leaves a marker with a new version. */
  remove?: { [Name in CollectionName]?: readonly string[] };
  /** Records computed by the app. They keep their version, so they never outrank an edit. */
  derive?: { [Name in CollectionName]?: readonly RecordTypes[Name][] };
  /** Deletions computed by the app, with their version already assigned. */
  deriveDeletions?: readonly DeletionMarker[];
  documents?: Partial<Documents>;
}

export function listChangedCollections(change: Change): CollectionName[] {
  const { save = {}, remove = {}, derive = {}, deriveDeletions = [] } = change;
  return COLLECTION_NAMES.filter(
    (name) =>
      save[name]?.length ||
      remove[name]?.length ||
      derive[name]?.length ||
      deriveDeletions.some((marker) => marker.collection === name),
  );
}

/** A marker that outranks `record` but no later edit of it. */
export function createDerivedDeletion(
  collection: CollectionName,
  record: { id: string; updatedAt: number },
): DeletionMarker {
  return { collection, id: record.id, updatedAt: record.updatedAt + 1 };
}
