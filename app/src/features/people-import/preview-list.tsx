import type { ImportPreview, ImportRow } from '@standup/contract/people-import';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Badge } from '../../ui/badge.tsx';
import { joinDetails } from '../../ui/bidi.ts';
import { formatDate } from '../../ui/dates.ts';
import { LongList } from '../../ui/long-list.tsx';
import { Segmented } from '../../ui/segmented.tsx';
import { Column, Row } from '../../ui/stack.tsx';
import { Text } from '../../ui/text.tsx';
import { useStrings } from './strings.ts';

type RowStatus = ImportRow['status'];
type RowsByStatus = Record<RowStatus, ImportRow[]>;
export type GroupedPreview = ImportPreview & { rowsByStatus: RowsByStatus; canImport: boolean };

const STATUS_ORDER: RowStatus[] = ['problem', 'new', 'skipped'];

export function groupPreviewRows(preview: ImportPreview): GroupedPreview {
  const rowsByStatus: RowsByStatus = { problem: [], new: [], skipped: [] };
  for (const row of preview.rows) rowsByStatus[row.status].push(row);
  const canImport = rowsByStatus.problem.length === 0 && rowsByStatus.new.length > 0;
  return { ...preview, rowsByStatus, canImport };
}

function PreviewRow({ row }: { row: ImportRow }) {
  const t = useStrings();
  const { rowNumber, status, messages, name, role, startDate } = row;
  const startText = startDate && t('starts', { date: formatDate(startDate, 'withYear') });
  const addresses = joinDetails([row.email, row.phone]);
  const details = joinDetails([row.team, row.location, row.employeeId, startText]);

  return (
    <Column gap={2} style={styles.row}>
      <Row wrap style={styles.heading}>
        <Text weight="medium" color={name ? 'text' : 'textFaint'}>
          {name || t('noName')}
        </Text>
        {role !== 'member' && <Badge tone="accent" label={t(role)} />}
        <Text preset="caption" color="textFaint" tabular style={styles.rowNumber}>
          {t('row', { rowNumber })}
        </Text>
      </Row>
      {!!addresses && (
        <Text preset="secondary" color="textMuted">
          {addresses}
        </Text>
      )}
      {status === 'new' && !!details && (
        <Text preset="secondary" color="textFaint">
          {details}
        </Text>
      )}
      {messages.length > 0 && (
        <Text preset="secondary" color={status === 'problem' ? 'danger' : 'textFaint'}>
          {messages.join('\n')}
        </Text>
      )}
    </Column>
  );
}

interface Props {
  rowsByStatus: RowsByStatus;
  /** Rendered above the rows, and scrolled with them. */
  children: ReactNode;
}

export function PreviewList({ rowsByStatus, children }: Props) {
  const t = useStrings();
  const [selectedStatus, setSelectedStatus] = useState<RowStatus>('problem');
  const statuses = STATUS_ORDER.filter((candidate) => rowsByStatus[candidate].length > 0);
  const status = statuses.includes(selectedStatus) ? selectedStatus : (statuses[0] ?? 'new');
  const options = statuses.map((value) => ({
    value,
    label: t(value),
    count: rowsByStatus[value].length,
  }));

  return (
    <LongList
      items={rowsByStatus[status]}
      keyExtractor={({ rowNumber }) => String(rowNumber)}
      renderRow={(row) => <PreviewRow row={row} />}
      ListHeaderComponent={
        <Column gap={16} style={styles.header}>
          {children}
          {options.length > 1 && (
            <Segmented
              label={t('show')}
              options={options}
              value={status}
              onChange={setSelectedStatus}
            />
          )}
        </Column>
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: 16 },
  row: { paddingHorizontal: 16, paddingVertical: 12 },
  heading: { rowGap: 2 },
  rowNumber: { marginLeft: 'auto', flexShrink: 0 },
});
