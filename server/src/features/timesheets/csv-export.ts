import { Download } from '@standup/contract/replies';
import type { CsvLayout } from '@standup/contract/timesheets';
import type { DateRange } from '@standup/domain/calendar-date';
import { getTimesheetFileName } from '@standup/domain/timesheet-file-name';
import { stringify } from 'csv-stringify/sync';
import type { ActorScope } from '../../http/context.ts';
import { type CsvRow, LAYOUTS } from './csv-layouts.ts';
import type { UserTimesheet } from './present.ts';
import {
  getBatchSize,
  getGroup,
  listGroupUserIds,
  loadGroupTimesheets,
  loadVisibleTimesheet,
  type PersonFilter,
} from './service.ts';

type ExportOptions = DateRange & { layout: CsvLayout };

/** Small enough that a batch is freed by minor garbage collections, which keeps the heap flat. */
const MAX_DAYS_PER_BATCH = 400;

function formatCsvRows(rows: CsvRow[], { bom = false } = {}): string {
  return stringify(rows, {
    bom,
    record_delimiter: 'windows',
    quote_record_delimiter: true,
    escape_formulas: true,
    // Spreadsheets can be set to split on these too, which would start a new, unescaped cell.
    quoted_match: /[;\t]/,
  });
}

function formatTimesheets(timesheets: UserTimesheet[], layout: CsvLayout): string {
  return formatCsvRows(timesheets.flatMap(LAYOUTS[layout].listRows));
}

function createCsvDownload(
  subjectName: string,
  options: ExportOptions,
  rowChunks: AsyncIterable<string> | string[],
): Download {
  async function* generateChunks() {
    // Excel reads UTF-8 only after a byte-order mark.
    yield formatCsvRows([LAYOUTS[options.layout].headers], { bom: true });
    yield* rowChunks;
  }
  const fileName = getTimesheetFileName(subjectName, options);
  return new Download(fileName, 'text/csv; charset=utf-8', generateChunks());
}

export async function exportPersonCsv(
  scope: ActorScope,
  input: PersonFilter & ExportOptions,
): Promise<Download> {
  const { user, entries } = await loadVisibleTimesheet(scope, input, input);
  const timesheet = { user, entries: entries.filter(({ tracked }) => tracked) };
  return createCsvDownload(user.name, input, [formatTimesheets([timesheet], input.layout)]);
}

/**
 * Each batch is one statement, run only once the client has read the batch before, so a slow client
 * holds no connection. An error aborts the response without its terminating chunk.
 */
export async function exportGroupCsv(
  scope: ActorScope,
  teamId: string | null,
  options: ExportOptions,
): Promise<Download> {
  const group = await getGroup(scope, teamId);
  // Listed once, so that a rename during the export cannot skip or repeat a user.
  const userIds = await listGroupUserIds(scope, group, options);
  const batchSize = getBatchSize(options, MAX_DAYS_PER_BATCH);

  async function loadChunk(batch: string[]): Promise<string> {
    return formatTimesheets(
      await loadGroupTimesheets(scope, group, batch, options),
      options.layout,
    );
  }
  async function* generateRowChunks() {
    for (let start = 0; start < userIds.length; start += batchSize) {
      yield loadChunk(userIds.slice(start, start + batchSize));
    }
  }
  return createCsvDownload(group.name, options, generateRowChunks());
}
