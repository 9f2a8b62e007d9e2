import { Download } from '@standup/contract/replies';
import type { CsvLayout } from '@standup/contract/timesheets';
import type { DateRange } from '@standup/domain/calendar-date';
import { getTimesheetFileName } from '@standup/domain/timesheet-file-name';
import type { ActorScope } from '../../http/context.ts';
import { createCsvFormatter } from './csv-format.ts';
import { LAYOUTS } from './csv-layouts.ts';
import { prefetchResults } from './prefetch.ts';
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
/** Lets PostgreSQL build the next batches while this process formats one. */
const PREFETCHED_BATCH_COUNT = 2;
/** Excel reads a file as UTF-8 only if it starts with this. */
const BYTE_ORDER_MARK = '\uFEFF';

function createTimesheetFormatter(layout: CsvLayout): (timesheets: UserTimesheet[]) => string {
  const formatRows = createCsvFormatter();
  return (timesheets) => formatRows(timesheets.flatMap(LAYOUTS[layout].listRows));
}

function createCsvDownload(
  subjectName: string,
  options: ExportOptions,
  rowChunks: AsyncIterable<string> | string[],
): Download {
  async function* generateChunks() {
    const formatRows = createCsvFormatter();
    yield BYTE_ORDER_MARK + formatRows([LAYOUTS[options.layout].headers]);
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
  const formatTimesheets = createTimesheetFormatter(input.layout);
  return createCsvDownload(user.name, input, [formatTimesheets([timesheet])]);
}

/**
 * Each batch is one statement, and loading stays only a few batches ahead of the client, so a slow
 * client holds no connection. An error aborts the response without its terminating chunk.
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
  const formatTimesheets = createTimesheetFormatter(options.layout);

  function* generateBatches() {
    for (let start = 0; start < userIds.length; start += batchSize) {
      yield userIds.slice(start, start + batchSize);
    }
  }
  const rowChunks = prefetchResults(generateBatches(), PREFETCHED_BATCH_COUNT, async (batch) =>
    formatTimesheets(await loadGroupTimesheets(scope, group, batch, options)),
  );
  return createCsvDownload(group.name, options, rowChunks);
}
