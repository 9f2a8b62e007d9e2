import { PEOPLE_IMPORT_PATHS, TEMPLATE_FILE_NAME } from '@standup/contract/people-import';
import { LIMITS } from '@standup/domain/limits';
import Download from '@lucide/icons/icons/download';
import FileSpreadsheet from '@lucide/icons/icons/file-spreadsheet';
import Upload from '@lucide/icons/icons/upload';
import { StyleSheet } from 'react-native';
import { useOnline } from '../../data/reachability.ts';
import { useSession } from '../../data/session.ts';
import { useAction } from '../../data/use-action.ts';
import { useDevice } from '../../device/device.ts';
import { Badge } from '../../ui/badge.tsx';
import { Button } from '../../ui/button.tsx';
import { Card, RowGroup, Section } from '../../ui/card.tsx';
import { IconTile } from '../../ui/icon.tsx';
import { ListRow } from '../../ui/list-row.tsx';
import { Screen } from '../../ui/screen.tsx';
import { Column } from '../../ui/stack.tsx';
import { Text } from '../../ui/text.tsx';
import { OfflineNotice } from '../admin/offline-notice.tsx';
import { useStrings } from './strings.ts';
import { MAX_MEGABYTES } from './use-file-picker.ts';

const COLUMN_GROUPS = [
  { key: 'nameColumn', isRequired: true },
  { key: 'addressColumn', isRequired: true },
  { key: 'teamColumn', isRequired: false },
  { key: 'otherColumn', isRequired: false },
] as const;

export function StartStep({ onPickFile }: { onPickFile: () => void }) {
  const t = useStrings();
  const isOnline = useOnline();
  const session = useSession();
  const { files } = useDevice();
  const shareTemplate = useAction(async () => {
    const bytes = await session.download(PEOPLE_IMPORT_PATHS.template);
    await files.share({ name: TEMPLATE_FILE_NAME, mimeType: 'text/csv', bytes });
  });

  return (
    <Screen title={t('title')}>
      <OfflineNotice />
      <Card padding={24} gap={16}>
        <Column gap={8} align="center">
          <IconTile glyph={FileSpreadsheet} tone="accent" size={48} />
          <Text weight="strong" headingLevel={2} center>
            {t('intro')}
          </Text>
          <Text preset="secondary" color="textMuted" center>
            {t('introDetail')}
          </Text>
        </Column>
        <Column gap={8} style={styles.buttons}>
          <Button
            kind="primary"
            icon={Upload}
            label={t('chooseFile')}
            disabled={!isOnline}
            onPress={onPickFile}
          />
          <Button
            icon={Download}
            label={t('downloadTemplate')}
            disabled={!isOnline}
            busy={shareTemplate.busy}
            onPress={shareTemplate.run}
          />
        </Column>
        <Text preset="caption" color="textFaint" center>
          {t('limits', { rows: LIMITS.importRows, megabytes: MAX_MEGABYTES })}
        </Text>
      </Card>
      <Section title={t('columns')}>
        <RowGroup>
          {COLUMN_GROUPS.map(({ key, isRequired }) => (
            <ListRow
              key={key}
              title={t(key)}
              subtitle={t(`${key}Hint`)}
              trailing={isRequired && <Badge label={t('required')} />}
            />
          ))}
        </RowGroup>
      </Section>
    </Screen>
  );
}

const styles = StyleSheet.create({
  buttons: { width: '100%', maxWidth: 380, alignSelf: 'center' },
});
