import { parse } from 'csv-parse/sync';
import fc from 'fast-check';
import {
  buildData,
  buildLog,
  buildPlanItem,
  buildTestsWithResults,
  buildTextbook,
} from '../../../../test/unit/records';
import { createCsvFiles } from './createCsvFiles';

// The files are read back with a parser that shares no code with the writer.
const parseFile = (file) =>
  parse(file.content, { bom: true, columns: true, record_delimiter: '\r\n' });

/** Puts `text` into one cell of each of the four files, and returns those cells as read back. */
function exportAndReadCells(text) {
  const data = buildData({
    logs: [buildLog({ note: text })],
    plans: [buildPlanItem({ content: text })],
    textbooks: [buildTextbook({ title: text })],
    ...buildTestsWithResults([{ name: text }]),
  });
  const [[log], [result], [planItem], [textbook]] = createCsvFiles(data).map(parseFile);
  return [log.Note, result.Test, planItem.Content, textbook.Textbook];
}

test('Japanese text, commas, quotes and line breaks come back as the same cells', () => {
  const unit = fc.constantFrom('数', '𠮷', 'a', ',', '"', '\n', '\r\n', ' ', '、');
  fc.assert(
    fc.property(fc.string({ unit }), (suffix) => {
      const text = `国${suffix}`;
      expect(exportAndReadCells(text)).toEqual(Array(4).fill(text));
    }),
  );
});

test.each(['=1+1', '+1', '-1', '@SUM(A1)', '＝1+1', '=1+1\nsecond line'])(
  '%j is marked as text',
  (text) => {
    expect(exportAndReadCells(text)).toEqual(Array(4).fill(`'${text}`));
  },
);

test('a file has a byte order mark, CRLF line ends and names for ids', () => {
  const [logsFile] = createCsvFiles(buildData({ logs: [buildLog({ content: '二次関数' })] }));
  expect(logsFile.content).toBe(
    '\uFEFFDate,Start time,Subject,Content,Minutes,Textbook,From page,To page,Source,Note\r\n' +
      '2027-01-07,,Math,二次関数,30,,,,Manual,\r\n',
  );
});

test('a blank score is an empty cell and a score of 0 is not', () => {
  const [, resultsFile] = createCsvFiles(buildData(buildTestsWithResults([{}, { score: 0 }])));
  expect(parseFile(resultsFile).map((row) => row.Score)).toEqual(['', '0']);
});
