import { LIMITS } from '@standup/domain/limits';
import Papa from 'papaparse';
import { type ColumnIndexes, type Field, FIELDS, matchColumns } from './columns.ts';
import { createFileError, quoteCell } from './errors.ts';

const DELIMITERS = [',', ';', '\t', '|'];
const HEADER_SEARCH_ROWS = 50;
const HEADER_SEARCH_CHARACTERS = 100_000;

/** The other fields are codes, in which full-width letters and digits are folded to ASCII. */
const NAME_FIELDS: Field[] = ['name', 'firstName', 'lastName', 'team', 'location'];

export interface CsvRow {
  /** One-based, counting empty rows, as a spreadsheet does. */
  rowNumber: number;
  /** Empty for a field without a column. */
  cells: Record<Field, string>;
  hasExtraCells: boolean;
}

export interface CsvFile {
  headers: string[];
  indexes: ColumnIndexes;
  rows: CsvRow[];
}

function decodeUtf8(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw createFileError(
      'This file is not CSV in UTF-8. In your spreadsheet, choose Save As, then “CSV UTF-8”.',
    );
  }
}

/** Collapses whitespace, and removes invisible marks and a spreadsheet's ways of forcing text. */
function cleanCell(cell: string): string {
  return cell
    .normalize()
    .replace(/[\u200b\u200e\u200f\u202a-\u202e\u2060]/g, '')
    .replace(/[\s\0]+/g, ' ')
    .trim()
    .replace(/^=?"([^"]*)"$/, '$1')
    .replace(/^'(?=[+\d])/, '');
}

/** The header is the first row, under any delimiter, that names the most fields. */
function findHeader(text: string) {
  const prefix = text.slice(0, HEADER_SEARCH_CHARACTERS);
  const candidates = DELIMITERS.flatMap((delimiter) => {
    const { data } = Papa.parse<string[]>(prefix, { delimiter, preview: HEADER_SEARCH_ROWS });
    return data.map((cells, index) => {
      const headers = cells.map(cleanCell);
      const columns = matchColumns(headers);
      const fieldCount = Object.keys(columns.indexes).length;
      return { ...columns, headers, delimiter, rowNumber: index + 1, fieldCount };
    });
  });
  const [best] = candidates.sort((first, second) => second.fieldCount - first.fieldCount);
  if (!best || best.fieldCount === 0) {
    throw createFileError(
      'No header row was found. Put column names such as Name and Email above the people, as in the template.',
    );
  }
  return best;
}
type Header = ReturnType<typeof findHeader>;

function assertUsableHeader({ indexes, duplicateHeader, rowNumber }: Header): void {
  const prefix = `The header in row ${rowNumber}`;
  if ((indexes.name ?? indexes.firstName) === undefined) {
    throw createFileError(`${prefix} has no name column. Add Name, or First name and Last name.`);
  }
  if ((indexes.email ?? indexes.phone) === undefined) {
    throw createFileError(`${prefix} has no Email or Phone column. Add at least one of them.`);
  }
  if (duplicateHeader !== undefined) {
    throw createFileError(
      `${prefix} has two columns for ${quoteCell(duplicateHeader)}. Remove one.`,
    );
  }
}

/** False for an empty cell, and for one with only punctuation, such as a report's ruled line. */
function hasContent(cell: string): boolean {
  return /[\p{L}\p{N}]/u.test(cell);
}

function createRow(rowNumber: number, values: string[], { headers, indexes }: Header): CsvRow {
  const entries = FIELDS.map((field) => {
    const index = indexes[field];
    const cell = index === undefined ? '' : cleanCell(values[index] ?? '');
    return [field, NAME_FIELDS.includes(field) ? cell : cell.normalize('NFKC')];
  });
  return {
    rowNumber,
    cells: Object.fromEntries(entries) as CsvRow['cells'],
    hasExtraCells: values.slice(headers.length).some(hasContent),
  };
}

/** Paged reports and concatenated exports repeat their header. */
function isRepeatedHeader({ cells }: CsvRow, { headers, indexes }: Header): boolean {
  return Object.entries(indexes).every(
    ([field, index]) => cells[field as Field] === headers[index],
  );
}

function parseRows(text: string, header: Header): CsvRow[] {
  const rows: CsvRow[] = [];
  let rowNumber = 0;
  Papa.parse<string[]>(text, {
    delimiter: header.delimiter,
    step({ data: values, errors }) {
      rowNumber++;
      if (rowNumber <= header.rowNumber || !values.some(hasContent)) return;
      if (errors.length > 0) {
        throw createFileError(
          `Row ${rowNumber} has a quotation mark (") out of place. Remove it, or save the file again from a spreadsheet.`,
        );
      }
      const row = createRow(rowNumber, values, header);
      if (!isRepeatedHeader(row, header)) rows.push(row);
      if (rows.length > LIMITS.importRows) {
        const limit = LIMITS.importRows.toLocaleString('en');
        throw createFileError(`This file is over the limit of ${limit} rows. Split it into parts.`);
      }
    },
  });
  return rows;
}

export function readCsvFile(bytes: Uint8Array): CsvFile {
  // Papa Parse accepts only one kind of line ending in a file.
  const text = decodeUtf8(bytes).replace(/\r\n?/g, '\n');
  if (text.trim() === '') throw createFileError('This file is empty. Start from the template.');

  const header = findHeader(text);
  assertUsableHeader(header);
  const rows = parseRows(text, header);
  if (rows.length === 0) {
    throw createFileError('This file has a header but no people. Add one person per row.');
  }
  return { headers: header.headers, indexes: header.indexes, rows };
}
