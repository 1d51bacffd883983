export interface NumberRange {
  min: number;
  max: number;
}

/** Maximum text lengths, in code points. */
export const MAX_LENGTH = {
  subjectName: 20,
  content: 100,
  note: 1000,
  title: 60,
  grade: 20,
} as const;

export const RANGES = {
  logMinutes: { min: 1, max: 720 },
  plannedMinutes: { min: 5, max: 600 },
  phaseMinutes: { min: 1, max: 90 },
  rounds: { min: 1, max: 12 },
  page: { min: 1, max: 9999 },
  currentPage: { min: 0, max: 9999 },
  pass: { min: 1, max: 9999 },
  score: { min: 0, max: 10_000 },
  standardScore: { min: 0, max: 200 },
  /** A standard score outside this range is saved with a warning. */
  typicalStandardScore: { min: 20, max: 80 },
  paperYear: { min: 1900, max: 2100 },
  dailyGoalMinutes: { min: 1, max: 1440 },
  weeklyGoalMinutes: { min: 1, max: 10_080 },
  targetStandardScore: { min: 1, max: 200 },
} as const satisfies Record<string, NumberRange>;

export const MAX_SUBJECT_COUNT = 60;
