import { CSV_LAYOUTS, type CsvLayout } from '@standup/contract/timesheets';
import type { DateRange } from '@standup/domain/calendar-date';
import { getTimesheetFileName } from '@standup/domain/timesheet-file-name';
import Download from '@lucide/icons/icons/download';
import { useState } from 'react';
import * as v from 'valibot';
import { useOnline } from '../../data/reachability.ts';
import { useSession } from '../../data/session.ts';
import { useForm } from '../../data/use-form.ts';
import { useDevice } from '../../device/device.ts';
import { joinDetails } from '../../ui/bidi.ts';
import { Button } from '../../ui/button.tsx';
import { formatRange } from '../../ui/dates.ts';
import { Field } from '../../ui/field.tsx';
import { FormFooter } from '../../ui/form-sheet.tsx';
import { Segmented } from '../../ui/segmented.tsx';
import { Sheet } from '../../ui/sheet.tsx';
import { Text } from '../../ui/text.tsx';
import { useStrings } from './strings.ts';

const exportSchema = v.object({ layout: v.picklist(CSV_LAYOUTS) });

/** With neither `userId` nor `teamId`, the export covers the organisation. */
interface Props {
  subjectName: string;
  range: DateRange;
  userId?: string;
  teamId?: string;
}

function getExportPath({ range, userId, teamId }: Props, layout: CsvLayout): string {
  const query = `from=${range.from}&to=${range.to}&layout=${layout}`;
  const encodedTeamId = teamId && encodeURIComponent(teamId);
  if (userId) {
    const teamFilter = encodedTeamId ? `&teamId=${encodedTeamId}` : '';
    return `/api/timesheet.csv?${query}&userId=${encodeURIComponent(userId)}${teamFilter}`;
  }
  const groupPath = encodedTeamId ? `teams/${encodedTeamId}` : 'organisation';
  return `/api/${groupPath}/timesheet.csv?${query}`;
}

function ExportSheet({ onClose, ...target }: Props & { onClose: () => void }) {
  const t = useStrings();
  const { download } = useSession();
  const { files } = useDevice();
  const form = useForm({
    schema: exportSchema,
    initial: { layout: 'days' as CsvLayout },
    async onSubmit({ layout }) {
      const bytes = await download(getExportPath(target, layout));
      const name = getTimesheetFileName(target.subjectName, { ...target.range, layout });
      await files.share({ name, mimeType: 'text/csv', bytes });
      // Only now: iOS cannot present the share sheet from a modal that is being dismissed.
      onClose();
    },
  });

  return (
    <Sheet
      title={t('exportTitle')}
      onClose={onClose}
      footer={<FormFooter form={form} submitLabel={t('exportNow')} />}
    >
      <Text color="textMuted">{joinDetails([target.subjectName, formatRange(target.range)])}</Text>
      <Field label={t('layout')} hint={t(`${form.values.layout}Hint`)}>
        <Segmented
          label={t('layout')}
          options={CSV_LAYOUTS.map((value) => ({ value, label: t(value) }))}
          {...form.field('layout')}
        />
      </Field>
    </Sheet>
  );
}

export function ExportButton(props: Props) {
  const t = useStrings();
  const isOnline = useOnline();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button
        small
        icon={Download}
        label={t('export')}
        aria-label={t('exportTitle')}
        disabled={!isOnline}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <ExportSheet {...props} onClose={() => setIsOpen(false)} />}
    </>
  );
}
