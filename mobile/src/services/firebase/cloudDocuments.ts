import { isDeletionMarker, type RecordVersion } from '@tsumoru/domain/merge';
import { deletionMarkerSchema, recordSchemas, type CollectionName } from '@tsumoru/schema';
import { CloudError } from '../cloud';

type DocumentFields = Record<string, unknown>;

/** The fields of a backup document, without `syncedAt`, which the server assigns. */
export function toDocumentFields(version: RecordVersion, epoch: number): DocumentFields {
  if (!isDeletionMarker(version)) return { ...version, epoch };
  const { id, updatedAt, mergedIntoId } = version;
  return { id, updatedAt, mergedIntoId, deleted: true, epoch };
}

/** Throws instead of skipping an unreadable document, so a restore is never silently incomplete. */
export function fromDocumentFields(
  collection: CollectionName,
  fields: DocumentFields,
): RecordVersion {
  const result = fields.deleted
    ? deletionMarkerSchema.safeParse({ ...fields, collection })
    : recordSchemas[collection].safeParse(fields);
  if (!result.success) throw new CloudError('newerFormat', result.error);
  return result.data;
}
