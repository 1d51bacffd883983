import type { Change } from '@tsumoru/domain/change';
import { DEFAULT_PROFILE } from '@tsumoru/domain/data';
import { addDays, getWeekStart, padTwoDigits, toLocalDate } from '@tsumoru/domain/days';
import { isFinished, setCurrentPage } from '@tsumoru/domain/textbooks';
import type {
  Day,
  Draft,
  Goal,
  PlanItem,
  StudyLog,
  Test,
  TestResult,
  Textbook,
} from '@tsumoru/schema';
import { SAMPLE_TEXT } from './catalogue';
import { createRandom, type Random } from './random';

const TYPICAL_LOGS_PER_DAY = 9;
const PLAN_ITEMS_PER_DAY = 3;
const RULES_PER_TERM = 5;
const TERM_DAYS = 90;
/** Larger samples get more logs per day instead of a longer history. */
const MAX_HISTORY_DAYS = 3650;
const THREE_YEARS_DAYS = 1095;

export interface SampleOptions {
  seed: number;
  logCount: number;
  planCount: number;
  ruleCount?: number;
  testCount: number;
  language: keyof typeof SAMPLE_TEXT;
}

interface Context extends SampleOptions {
  random: Random;
  today: Day;
  subjects: ((typeof SAMPLE_TEXT.en.subjects)[number] & { id: string })[];
}

/** `count` days in ascending order, spread evenly over the `dayCount` days ending on `lastDay`. */
function spreadOverDays(count: number, dayCount: number, lastDay: Day): Day[] {
  return Array.from({ length: count }, (_, index) =>
    addDays(lastDay, -Math.floor(((count - 1 - index) * dayCount) / count)),
  );
}

function createLogsAndTextbooks({ random, today, subjects, logCount, language }: Context) {
  const finishedBooks: Draft<Textbook>[] = [];
  const openBooks = new Map<string, Draft<Textbook>>();

  function readPages(subject: Context['subjects'][number], createdAt: number) {
    const book = openBooks.get(subject.id) ?? {
      id: random.createId(),
      title: subject.textbook,
      subjectId: subject.id,
      unit: 'page',
      total: random.pickInteger(8, 20) * 20,
      current: 0,
      manualCurrent: 0,
      pass: finishedBooks.filter(({ subjectId }) => subjectId === subject.id).length + 1,
      createdAt,
    };
    const advanced = setCurrentPage(book, book.current + random.pickInteger(3, 10), createdAt);
    openBooks.delete(subject.id);
    if (isFinished(advanced)) finishedBooks.push(advanced);
    else openBooks.set(subject.id, advanced);
    return { textbookId: book.id, pageFrom: book.current + 1, pageTo: advanced.current };
  }

  const dayCount = Math.min(logCount / TYPICAL_LOGS_PER_DAY, MAX_HISTORY_DAYS);
  const logs = spreadOverDays(logCount, dayCount, today).map((date, index): Draft<StudyLog> => {
    const subject = random.pickItem(subjects);
    const createdAt = toLocalDate(date, '00:00').getTime() + index;
    return {
      id: random.createId(),
      subjectId: subject.id,
      content: random.pickItem(subject.contents),
      date,
      startTime: `${padTwoDigits(random.pickInteger(6, date === today ? 11 : 22))}:${random.pickInteger(0, 5)}0`,
      minutes: random.pickItem([10, 15, 25, 25, 25, 30, 45, 50, 60]),
      source: random.pickItem(['timer', 'timer', 'manual'] as const),
      note: random.pickInteger(1, 12) === 1 ? SAMPLE_TEXT[language].note : undefined,
      createdAt,
      ...(random.pickInteger(0, 1) === 1 && readPages(subject, createdAt)),
    };
  });
  return { logs, textbooks: [...finishedBooks, ...openBooks.values()] };
}

function createPlans({ random, today, subjects, planCount }: Context): Draft<PlanItem>[] {
  const dayCount = planCount / PLAN_ITEMS_PER_DAY;
  return spreadOverDays(planCount, dayCount, addDays(getWeekStart(today), 6)).map((date, index) => {
    const subject = random.pickItem(subjects);
    return {
      id: random.createId(),
      subjectId: subject.id,
      content: random.pickItem(subject.contents),
      date,
      plannedMinutes: random.pickItem([30, 40, 45, 60, 75]),
      done: date < today && random.pickInteger(1, 5) > 1,
      createdAt: index,
    };
  });
}

/** Links each log to a done plan item of the same day and subject, if there is one. */
function linkLogsToPlans(logs: Draft<StudyLog>[], plans: Draft<PlanItem>[]): Draft<StudyLog>[] {
  const getKey = ({ date, subjectId }: { date: Day; subjectId: string }) => `${date}/${subjectId}`;
  const itemIds = new Map(plans.filter((item) => item.done).map((item) => [getKey(item), item.id]));
  return logs.map((log) => ({ ...log, planItemId: itemIds.get(getKey(log)) }));
}

/** Only the rules of the current term are still running. The app generates their items. */
function createRepeatRules({ random, today, subjects, ruleCount = 0 }: Context): Draft<PlanItem>[] {
  return Array.from({ length: ruleCount }, (_, index) => {
    const subject = random.pickItem(subjects);
    const termsAgo = Math.floor(index / RULES_PER_TERM);
    return {
      id: random.createId(),
      subjectId: subject.id,
      content: random.pickItem(subject.contents),
      date: addDays(today, -(termsAgo + 1) * TERM_DAYS),
      plannedMinutes: 30,
      repeatWeekdays: [random.pickInteger(1, 3), random.pickInteger(4, 7)],
      repeatUntil: termsAgo > 0 ? addDays(today, -termsAgo * TERM_DAYS) : undefined,
      done: false,
      createdAt: index,
    };
  });
}

function createTestsAndResults({ random, today, subjects, testCount, language }: Context) {
  const dayCount = Math.min(testCount * 18, THREE_YEARS_DAYS);
  const types = ['mock', 'regular', 'mock', 'pastPaper'] as const;
  const tests = spreadOverDays(testCount, dayCount, addDays(today, -12)).map(
    (date, index): Draft<Test> => {
      const type = types[index % types.length] ?? 'mock';
      const { name, organizer } = SAMPLE_TEXT[language].tests[type];
      const paperYear = type === 'pastPaper' ? random.pickInteger(2020, 2026) : undefined;
      return {
        id: random.createId(),
        name: `${name} ${index + 1}`,
        type,
        date,
        organizer,
        paperYear,
        createdAt: index,
      };
    },
  );
  const results = tests.flatMap((test, index) =>
    subjects.map((subject): Draft<TestResult> => {
      const score = Math.round(52 + (index / testCount) * 22) + random.pickInteger(-7, 9);
      const standardScore = test.type === 'mock' ? (220 + score * 5) / 10 : undefined;
      return {
        id: random.createId(),
        testId: test.id,
        subjectId: subject.id,
        score,
        maxScore: 100,
        standardScore,
        targetScore: 75,
      };
    }),
  );
  return { tests, results };
}

function createGoals(
  { random, today, subjects }: Context,
  textbooks: Draft<Textbook>[],
): Draft<Goal>[] {
  const createBase = () => ({
    id: random.createId(),
    startDate: addDays(today, -7),
    status: 'active' as const,
  });
  return [
    { ...createBase(), type: 'dailyMinutes', targetValue: 360 },
    { ...createBase(), type: 'weeklyMinutes', targetValue: 1800 },
    { ...createBase(), type: 'standardScore', subjectId: subjects[0]?.id, targetValue: 65 },
    ...textbooks.slice(-1).map((book) => ({
      ...createBase(),
      type: 'textbookFinish' as const,
      textbookId: book.id,
      targetValue: book.total,
      deadline: addDays(today, 23),
    })),
  ];
}

/** The records of an invented student. The same options and day give the same records. */
export function createSampleRecords(options: SampleOptions, today: Day): Required<Change>['save'] {
  const random = createRandom(options.seed);
  const subjects = SAMPLE_TEXT[options.language].subjects.map((subject, sortOrder) => ({
    ...subject,
    id: random.createId(),
    sortOrder,
    archived: false,
    createdAt: 0,
  }));
  const context = { ...options, random, today, subjects };
  const { logs, textbooks } = createLogsAndTextbooks(context);
  const plans = createPlans(context);
  return {
    profile: [{ ...DEFAULT_PROFILE, stage: 'examPrep', examDate: addDays(today, 48) }],
    subjects,
    logs: linkLogsToPlans(logs, plans),
    textbooks,
    plans: [...plans, ...createRepeatRules(context)],
    goals: createGoals(context, textbooks),
    ...createTestsAndResults(context),
  };
}
