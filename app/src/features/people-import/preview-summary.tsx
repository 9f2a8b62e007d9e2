import EyeOff from '@lucide/icons/icons/eye-off';
import FileSpreadsheet from '@lucide/icons/icons/file-spreadsheet';
import ShieldCheck from '@lucide/icons/icons/shield-check';
import Users from '@lucide/icons/icons/users';
import type { ReactNode } from 'react';
import { Button } from '../../ui/button.tsx';
import { RowGroup } from '../../ui/card.tsx';
import { IconTile } from '../../ui/icon.tsx';
import { ListRow } from '../../ui/list-row.tsx';
import { Notice } from '../../ui/states.tsx';
import type { GroupedPreview } from './preview-list.tsx';
import { useStrings } from './strings.ts';

const MAX_LISTED_NAMES = 12;

interface Props {
  fileName: string;
  preview: GroupedPreview;
  shiftRow: ReactNode;
  onPickFile: () => void;
}

export function PreviewSummary({ fileName, preview, shiftRow, onPickFile }: Props) {
  const t = useStrings();
  const { rows, rowsByStatus, canImport, newTeams, ignoredColumns } = preview;
  const problemCount = rowsByStatus.problem.length;
  const admins = rowsByStatus.new.filter(({ role }) => role === 'admin').map(({ name }) => name);
  // The import's effects are hidden until it can run, which keeps the problems near the top.
  const lists = [
    { key: 'newTeams', icon: Users, names: canImport ? newTeams : [] },
    { key: 'newAdmins', icon: ShieldCheck, names: canImport ? admins : [] },
    { key: 'ignoredColumns', icon: EyeOff, names: ignoredColumns },
  ] as const;

  function formatNames(names: readonly string[]): string {
    const listedNames = names.slice(0, MAX_LISTED_NAMES).join(' · ');
    const count = names.length - MAX_LISTED_NAMES;
    return count > 0 ? t('andMore', { names: listedNames, count }) : listedNames;
  }

  return (
    <>
      <RowGroup>
        <ListRow
          title={fileName}
          subtitle={t('rowCount', { count: rows.length })}
          leading={<IconTile glyph={FileSpreadsheet} tone="accent" />}
          trailing={
            canImport && <Button small kind="quiet" label={t('changeFile')} onPress={onPickFile} />
          }
        />
        {canImport && shiftRow}
        {lists
          .filter(({ names }) => names.length > 0)
          .map(({ key, icon, names }) => (
            <ListRow
              key={key}
              title={t(key, { count: names.length })}
              subtitle={formatNames(names)}
              leading={<IconTile glyph={icon} />}
            />
          ))}
      </RowGroup>
      {problemCount > 0 && (
        <Notice tone="danger" message={t('problems', { count: problemCount })} />
      )}
      {rowsByStatus.skipped.length === rows.length && <Notice message={t('nobodyNew')} />}
    </>
  );
}
