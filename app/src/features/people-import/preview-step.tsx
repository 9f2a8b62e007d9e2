import {
  type ImportOptions,
  type ImportPreview,
  type ImportResult,
  PEOPLE_IMPORT_PATHS,
} from '@standup/contract/people-import';
import type { WeeklyShift } from '@standup/domain/shift';
import { keepPreviousData } from '@tanstack/react-query';
import { useState } from 'react';
import { isRefusal } from '../../data/failures.ts';
import { Loaded } from '../../data/loaded.tsx';
import { useSession } from '../../data/session.ts';
import { useAction } from '../../data/use-action.ts';
import { useScreenQuery } from '../../data/use-screen-query.ts';
import { ButtonGroup } from '../../ui/button-group.tsx';
import { Button } from '../../ui/button.tsx';
import { Screen } from '../../ui/screen.tsx';
import { MissingLocations } from './missing-locations.tsx';
import { OptionFields } from './option-fields.tsx';
import { groupPreviewRows, PreviewList } from './preview-list.tsx';
import { PreviewSummary } from './preview-summary.tsx';
import { ShiftRow } from './shift-row.tsx';
import { useStrings } from './strings.ts';
import { type ImportFile, uploadFile } from './upload-file.ts';

interface Props {
  file: ImportFile;
  shifts: WeeklyShift[];
  onChangeShifts: (shifts: WeeklyShift[]) => void;
  onPickFile: () => void;
  onImported: (result: ImportResult) => void;
}

function usePreview(file: ImportFile, options: ImportOptions) {
  const session = useSession();
  return useScreenQuery({
    queryKey: ['people-import-preview', file.id, options],
    queryFn: async () =>
      groupPreviewRows(
        await uploadFile<ImportPreview>(session, PEOPLE_IMPORT_PATHS.preview, file, options),
      ),
    placeholderData: keepPreviousData,
    // The request and the response can each be several megabytes.
    refetchOnWindowFocus: false,
    structuralSharing: false,
    gcTime: 0,
  });
}

export function PreviewStep({ file, shifts, onChangeShifts, onPickFile, onImported }: Props) {
  const t = useStrings();
  const session = useSession();
  const [options, setOptions] = useState<ImportOptions>({});
  const query = usePreview(file, options);
  const commit = useAction(commitImport, { onDone: onImported });

  async function commitImport() {
    const parameters = { ...options, shifts: JSON.stringify(shifts) };
    try {
      return await uploadFile<ImportResult>(session, PEOPLE_IMPORT_PATHS.commit, file, parameters);
    } catch (error) {
      // The organisation changed after the preview, so the preview has new problems to show.
      if (isRefusal(error)) await query.refetch();
      throw error;
    }
  }

  const mainButton = query.data?.canImport ? (
    <Button
      kind="primary"
      label={t('submit', { count: query.data.rowsByStatus.new.length })}
      busy={commit.busy || query.isPlaceholderData}
      onPress={commit.run}
    />
  ) : (
    <Button label={t('chooseAnother')} onPress={onPickFile} />
  );

  return (
    <Screen
      title={t('title')}
      footer={<ButtonGroup>{mainButton}</ButtonGroup>}
      scroll={!query.data}
    >
      <Loaded query={query}>
        {(preview) => (
          <PreviewList rowsByStatus={preview.rowsByStatus}>
            <PreviewSummary
              fileName={file.name}
              preview={preview}
              shiftRow={<ShiftRow shifts={shifts} onChange={onChangeShifts} />}
              onPickFile={onPickFile}
            />
            <MissingLocations names={preview.missingLocations} />
            <OptionFields preview={preview} value={options} onChange={setOptions} />
          </PreviewList>
        )}
      </Loaded>
    </Screen>
  );
}
