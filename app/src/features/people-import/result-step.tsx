import type { ImportResult } from '@standup/contract/people-import';
import CircleCheck from '@lucide/icons/icons/circle-check';
import { useNavigator } from '../../navigation/hooks.ts';
import { Button } from '../../ui/button.tsx';
import { Card } from '../../ui/card.tsx';
import { IconTile } from '../../ui/icon.tsx';
import { Screen } from '../../ui/screen.tsx';
import { Column } from '../../ui/stack.tsx';
import { Notice } from '../../ui/states.tsx';
import { Text } from '../../ui/text.tsx';
import { useStrings } from './strings.ts';

export function ResultStep({ result, onRestart }: { result: ImportResult; onRestart: () => void }) {
  const t = useStrings();
  const navigation = useNavigator();
  const { addedCount, skippedCount, newTeamCount, uninvitedCount } = result;
  const details = [
    addedCount > uninvitedCount && t('invited'),
    newTeamCount > 0 && t('createdTeams', { count: newTeamCount }),
    skippedCount > 0 && t('skippedRows', { count: skippedCount }),
  ];

  return (
    <Screen title={t('title')}>
      <Card padding={24} gap={16}>
        <Column gap={8} align="center" role="alert">
          <IconTile glyph={CircleCheck} tone="success" size={48} />
          <Text preset="heading" headingLevel={2} center>
            {t('added', { count: addedCount })}
          </Text>
          <Text color="textMuted" center>
            {details.filter(Boolean).join(' ')}
          </Text>
        </Column>
        {uninvitedCount > 0 && (
          <Notice tone="warning" message={t('uninvited', { count: uninvitedCount })} />
        )}
        <Column gap={8}>
          <Button
            kind="primary"
            label={t('viewPeople')}
            onPress={() => navigation.popTo('People')}
          />
          <Button label={t('importAnother')} onPress={onRestart} />
        </Column>
      </Card>
    </Screen>
  );
}
