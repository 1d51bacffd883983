import Papa from 'papaparse';

export type CsvCell = string | number | undefined;

/** Excel in Japan reads a file without it as Shift_JIS. */
const BYTE_ORDER_MARK = '\uFEFF';

/** Includes the full-width forms, which Japanese Excel also evaluates, and leading whitespace. */
const FORMULA_PATTERN = /^(\s*[=+\-@＝＋－＠]|[\t\r])/;

/** Text that a spreadsheet would evaluate gets a leading apostrophe. */
export function formatCsv(header: string[], rows: CsvCell[][]): string {
  const text = Papa.unparse([header, ...rows], {
    newline: '\r\n',
    escapeFormulae: FORMULA_PATTERN,
  });
  return `${BYTE_ORDER_MARK}${text}\r\n`;
}
