import { memoize } from '@standup/domain/memoize';
import { stringify } from 'csv-stringify/sync';

export type CsvRow = (string | number | null | undefined)[];

function formatCell(value: string | number): string {
  return stringify([[value]], {
    eof: false,
    quote_record_delimiter: true,
    escape_formulas: true,
    // Spreadsheets can be set to split on these too, which would start a new, unescaped cell.
    quoted_match: /[;\t]/,
  });
}

/** Formats the rows of one file. Most cells repeat, so each distinct value is escaped only once. */
export function createCsvFormatter(): (rows: CsvRow[]) => string {
  const formatCachedCell = memoize(formatCell);
  const formatRow = (row: CsvRow) => row.map((value) => formatCachedCell(value ?? '')).join(',');
  return (rows) => rows.map((row) => `${formatRow(row)}\r\n`).join('');
}
