import * as z from 'zod';
import { entitlementSchema, epochSchema, receiptSchema } from './cloud';
import { daySchema, timestampSchema } from './primitives';
import { COLLECTION_NAMES } from './records';
import { TIMER_MODES, timerRunSchema } from './timer';

export const LANGUAGE_SETTINGS = ['system', 'ja', 'en'] as const;
export const APPEARANCE_SETTINGS = ['system', 'light', 'dark'] as const;

const preferencesSchema = z.object({
  language: z.enum(LANGUAGE_SETTINGS),
  appearance: z.enum(APPEARANCE_SETTINGS),
  /** The mode last selected, also used by one-tap starts. */
  timerMode: z.enum(TIMER_MODES),
  /** How many quarantined values the student has already dismissed the notice for. */
  acknowledgedQuarantineCount: z.int().min(0),
});

const plusSchema = z.object({
  receipt: receiptSchema.optional(),
  /** True from a purchase until the server has answered for `receipt`. */
  isReceiptUnverified: z.boolean(),
  lastCheck: entitlementSchema.extend({ checkedAt: timestampSchema }).optional(),
  /** True from the check that ended Plus until the student dismisses the notice. */
  isLapseUnacknowledged: z.boolean().optional(),
  /** Cleared by a lapse, so that renewal does not generate plan items for the lapsed days. */
  repeatsGeneratedThrough: daySchema.optional(),
});

const accountEpochSchema = z.object({ userId: z.string(), epoch: epochSchema });

const backupSchema = z.object({
  /** The signed-in account. Cached so that launch does not wait for Firebase. */
  userId: z.string().optional(),
  /** The cloud copy that this device's records belong to. While set, edits enter the outbox. */
  link: accountEpochSchema
    .extend({
      /** Opaque per-collection positions from which the next download continues. */
      cursors: z.partialRecord(z.enum(COLLECTION_NAMES), z.string()),
      /** First-sync progress: queue every local record, download the cloud copy, then sync. */
      stage: z.enum(['enqueue', 'restore', 'synced']),
      lastBackupAt: timestampSchema.optional(),
    })
    .optional(),
  /** Unsent "Delete all data" requests. `epoch` is absent if the device had never fetched it. */
  pendingDeletions: z.array(accountEpochSchema.partial({ epoch: true })),
});

/** Single values that stay on the device. */
export const documentSchemas = {
  preferences: preferencesSchema,
  timer: timerRunSchema.nullable(),
  plus: plusSchema,
  backup: backupSchema,
};

export type DocumentName = keyof typeof documentSchemas;
export const DOCUMENT_NAMES = Object.keys(documentSchemas) as DocumentName[];
export type Documents = { [Name in DocumentName]: z.infer<(typeof documentSchemas)[Name]> };
export type Preferences = Documents['preferences'];
export type PlusState = Documents['plus'];
export type BackupState = Documents['backup'];
export type BackupLink = NonNullable<BackupState['link']>;
export type AccountEpoch = z.infer<typeof accountEpochSchema>;
