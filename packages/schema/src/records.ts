import * as z from 'zod';
import { MAX_LENGTH, RANGES } from './limits';
import {
  createDecimalSchema,
  createIntegerSchema,
  daySchema,
  idSchema,
  timeOfDaySchema,
  timestampSchema,
} from './primitives';
import { activitySchema, timerSettingsSchema } from './timer';

/** `updatedAt` is the record's version: the higher value wins a merge. */
const versionFields = { id: idSchema, updatedAt: timestampSchema };
const titleSchema = z.string().min(1).max(MAX_LENGTH.title);
const noteSchema = z.string().max(MAX_LENGTH.note);

const subjectSchema = z.object({
  ...versionFields,
  name: z.string().min(1).max(MAX_LENGTH.subjectName),
  color: z.string().regex(/^#[0-9A-F]{6}$/),
  sortOrder: z.int().min(0),
  archived: z.boolean(),
  createdAt: timestampSchema,
});

const studyLogSchema = z.object({
  ...versionFields,
  ...activitySchema.shape,
  date: daySchema,
  startTime: timeOfDaySchema.optional(),
  minutes: createIntegerSchema(RANGES.logMinutes),
  pageFrom: createIntegerSchema(RANGES.page).optional(),
  pageTo: createIntegerSchema(RANGES.page).optional(),
  source: z.enum(['timer', 'manual']),
  note: noteSchema.optional(),
  createdAt: timestampSchema,
});

/** With `repeatWeekdays` the record is a repeat rule, and `date` is the rule's first day. */
const planItemSchema = z.object({
  ...versionFields,
  ...activitySchema.omit({ planItemId: true }).shape,
  date: daySchema,
  plannedMinutes: createIntegerSchema(RANGES.plannedMinutes),
  /** ISO weekdays: 1 is Monday, 7 is Sunday. */
  repeatWeekdays: z.array(z.int().min(1).max(7)).min(1).max(7).optional(),
  /** The last day of a rule that was ended. */
  repeatUntil: daySchema.optional(),
  ruleId: idSchema.optional(),
  done: z.boolean(),
  doneAt: timestampSchema.optional(),
  createdAt: timestampSchema,
});

export const TEST_TYPES = ['regular', 'mock', 'pastPaper'] as const;

const testSchema = z.object({
  ...versionFields,
  name: titleSchema,
  type: z.enum(TEST_TYPES),
  date: daySchema,
  organizer: titleSchema.optional(),
  paperYear: createIntegerSchema(RANGES.paperYear).optional(),
  note: noteSchema.optional(),
  createdAt: timestampSchema,
});

const testResultSchema = z.object({
  ...versionFields,
  testId: idSchema,
  subjectId: idSchema,
  score: createDecimalSchema(RANGES.score).optional(),
  maxScore: z.number().positive().max(RANGES.score.max),
  standardScore: createDecimalSchema(RANGES.standardScore).optional(),
  grade: z.string().max(MAX_LENGTH.grade).optional(),
  targetScore: createDecimalSchema(RANGES.score).optional(),
});

export const TEXTBOOK_UNITS = ['page', 'chapter'] as const;

const textbookSchema = z.object({
  ...versionFields,
  title: titleSchema,
  subjectId: idSchema,
  unit: z.enum(TEXTBOOK_UNITS),
  total: createIntegerSchema(RANGES.page),
  current: createIntegerSchema(RANGES.currentPage),
  /** The page last entered in the textbook form: the lower bound when progress is moved back. */
  manualCurrent: createIntegerSchema(RANGES.currentPage),
  pass: createIntegerSchema(RANGES.pass),
  completedAt: timestampSchema.optional(),
  createdAt: timestampSchema,
});

export const GOAL_TYPES = [
  'dailyMinutes',
  'weeklyMinutes',
  'standardScore',
  'textbookFinish',
] as const;

const goalSchema = z.object({
  ...versionFields,
  type: z.enum(GOAL_TYPES),
  subjectId: idSchema.optional(),
  textbookId: idSchema.optional(),
  targetValue: z.number().positive().max(RANGES.weeklyGoalMinutes.max),
  /** The day on which `targetValue` was set. */
  startDate: daySchema,
  deadline: daySchema.optional(),
  status: z.enum(['active', 'achieved', 'expired']),
  achievedAt: timestampSchema.optional(),
});

export const STAGES = ['middle', 'high', 'examPrep'] as const;
export const PROFILE_ID = 'profile';

/** Plan, account and backup fields are in the device documents, so a backup cannot grant Plus. */
const profileSchema = z.object({
  ...versionFields,
  id: z.literal(PROFILE_ID),
  stage: z.enum(STAGES),
  examDate: daySchema.optional(),
  reminderOn: z.boolean(),
  reminderTime: timeOfDaySchema,
  timerSettings: timerSettingsSchema,
});

export const recordSchemas = {
  profile: profileSchema,
  subjects: subjectSchema,
  textbooks: textbookSchema,
  goals: goalSchema,
  tests: testSchema,
  results: testResultSchema,
  plans: planItemSchema,
  logs: studyLogSchema,
};

export type CollectionName = keyof typeof recordSchemas;
export const COLLECTION_NAMES = Object.keys(recordSchemas) as CollectionName[];
export type RecordTypes = { [Name in CollectionName]: z.infer<(typeof recordSchemas)[Name]> };

/** Refers to a record, or its deletion marker, that has not been uploaded yet. */
export const outboxEntrySchema = z.object({ id: idSchema, collection: z.enum(COLLECTION_NAMES) });

export const deletionMarkerSchema = z.object({
  ...outboxEntrySchema.shape,
  updatedAt: timestampSchema,
  /** For a same-name duplicate subject: the subject that its records move to. */
  mergedIntoId: idSchema.optional(),
});

export type OutboxEntry = z.infer<typeof outboxEntrySchema>;
export type DeletionMarker = z.infer<typeof deletionMarkerSchema>;
export type AnyRecord = RecordTypes[CollectionName];
export type Subject = RecordTypes['subjects'];
export type StudyLog = RecordTypes['logs'];
export type PlanItem = RecordTypes['plans'];
export type Test = RecordTypes['tests'];
export type TestResult = RecordTypes['results'];
export type Textbook = RecordTypes['textbooks'];
export type Goal = RecordTypes['goals'];
export type Profile = RecordTypes['profile'];

/** A record before the store assigns its version. */
export type Draft<RecordType> = Omit<RecordType, 'updatedAt'>;
