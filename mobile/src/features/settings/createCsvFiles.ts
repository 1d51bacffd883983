import { compareText } from '@tsumoru/domain/collections';
import { formatCsv, type CsvCell } from '@tsumoru/domain/csv';
import type { Tables } from '@tsumoru/domain/data';
import { getLocalDay } from '@tsumoru/domain/days';
import { sortBySubjectOrder } from '@tsumoru/domain/subjects';
import { findRow, listRows } from '@tsumoru/domain/table';
import { listTestResults, listTests } from '@tsumoru/domain/tests';
import { listTextbooks } from '@tsumoru/domain/textbooks';
import { compareLogsNewestFirst, listMonthLogs, listStudiedMonths } from '@tsumoru/domain/totals';
import { formatTextbookTitle } from '../../components/textbookText';
import { i18n } from '../../i18n';
import type { csv } from '../../i18n/en';
import type { CsvFile } from '../../services/types';

type Column<Row> = [name: keyof typeof csv.column, getCell: (row: Row) => CsvCell];

function createFile<Row>(name: string, rows: readonly Row[], columns: Column<Row>[]): CsvFile {
  const header = columns.map(([columnName]) => i18n.t(`csv.column.${columnName}`));
  const cells = rows.map((row) => columns.map(([, getCell]) => getCell(row)));
  return { name: `tsumoru-${name}.csv`, content: formatCsv(header, cells) };
}

/** One file per kind of record, oldest row first, with names in place of ids. */
export function createCsvFiles(data: Tables): CsvFile[] {
  const { t } = i18n;
  const textbookTitles = new Map(
    listTextbooks(data).map((book) => [book.id, formatTextbookTitle(book)]),
  );
  const getSubjectName = (row: { subjectId: string }) =>
    findRow(data.subjects, row.subjectId)?.name;
  const getTextbookTitle = (row: { textbookId?: string }) =>
    textbookTitles.get(row.textbookId ?? '');
  const labels = t('csv.value', { returnObjects: true });

  const logs = listStudiedMonths(data.logs).flatMap((month) =>
    [...listMonthLogs(data.logs, month)].sort(compareLogsNewestFirst).reverse(),
  );
  const results = listTests(data).flatMap((test) =>
    sortBySubjectOrder(data, listTestResults(data, test.id)).map((result) => ({ ...result, test })),
  );
  const planItems = listRows(data.plans)
    .filter((item) => !item.repeatWeekdays)
    .sort((left, right) => compareText(left.date, right.date));

  return [
    createFile('logs', logs, [
      ['date', (log) => log.date],
      ['startTime', (log) => log.startTime],
      ['subject', getSubjectName],
      ['content', (log) => log.content],
      ['minutes', (log) => log.minutes],
      ['textbook', getTextbookTitle],
      ['pageFrom', (log) => log.pageFrom],
      ['pageTo', (log) => log.pageTo],
      ['source', (log) => labels[log.source]],
      ['note', (log) => log.note],
    ]),
    createFile('test-results', results, [
      ['date', ({ test }) => test.date],
      ['test', ({ test }) => test.name],
      ['type', ({ test }) => t(`tests.type.${test.type}`)],
      ['organizer', ({ test }) => test.organizer],
      ['paperYear', ({ test }) => test.paperYear],
      ['subject', getSubjectName],
      ['score', (result) => result.score],
      ['maxScore', (result) => result.maxScore],
      ['targetScore', (result) => result.targetScore],
      ['standardScore', (result) => result.standardScore],
      ['grade', (result) => result.grade],
      ['note', ({ test }) => test.note],
    ]),
    createFile('plans', planItems, [
      ['date', (item) => item.date],
      ['subject', getSubjectName],
      ['content', (item) => item.content],
      ['textbook', getTextbookTitle],
      ['plannedMinutes', (item) => item.plannedMinutes],
      ['done', (item) => (item.done ? labels.yes : labels.no)],
    ]),
    createFile('textbooks', listTextbooks(data), [
      ['textbook', formatTextbookTitle],
      ['subject', getSubjectName],
      ['unit', (book) => t(`units.${book.unit}.name`)],
      ['current', (book) => book.current],
      ['total', (book) => book.total],
      [
        'completedOn',
        (book) => (book.completedAt === undefined ? undefined : getLocalDay(book.completedAt)),
      ],
    ]),
  ];
}
