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

function createCsvDownload(
  subjectName: string,
  options: ExportOptions,
  batches: AsyncIterable<UserTimesheet[]> | UserTimesheet[][],
): Download {
  const { headers, listRows } = LAYOUTS[options.layout];
  async function* generateChunks() {
    // Excel reads UTF-8 only after a byte-order mark.
    yield formatCsvRows([headers], { bom: true });
    for await (const batch of batches) yield formatCsvRows(batch.flatMap(listRows));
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
  return createCsvDownload(user.name, input, [[timesheet]]);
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
  const batchSize = getBatchSize(options);
  async function* loadBatches() {
    for (let start = 0; start < userIds.length; start += batchSize) {
      yield loadGroupTimesheets(scope, group, userIds.slice(start, start + batchSize), options);
    }
  }
  return createCsvDownload(group.name, options, loadBatches());
}
