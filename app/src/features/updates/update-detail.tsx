import type { Update } from '@standup/contract/updates';
import { UPDATE_FIELDS } from '@standup/domain/update-text';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import PenLine from 'lucide-react-native/icons/pen-line';
import { Loaded } from '../../data/loaded.tsx';
import { useSession } from '../../data/session.ts';
import { useMe } from '../../data/use-me.ts';
import { POLLED, useScreenQuery } from '../../data/use-screen-query.ts';
import { useNavigator } from '../../navigation/hooks.ts';
import { Button } from '../../ui/button.tsx';
import { Card, RowGroup, Section } from '../../ui/card.tsx';
import { formatDate } from '../../ui/dates.ts';
import { Screen } from '../../ui/screen.tsx';
import { Column } from '../../ui/stack.tsx';
import { Notice } from '../../ui/states.tsx';
import { Text } from '../../ui/text.tsx';
import { NextDraftButton } from '../compose/next-draft-button.tsx';
import { FailedWrites } from '../home/failed-writes.tsx';
import { useToday } from '../home/use-today.ts';
import { CommentField, Comments } from './comments.tsx';
import { useStrings } from './strings.ts';
import { BlockersSection, FinishedSection, NextSection } from './update-sections.tsx';
import { UpdateStatus } from './update-status.tsx';

function OtherTexts({ texts }: { texts: Update['otherTexts'] }) {
  const t = useStrings();
  return texts.map((text, index) => (
    <Section key={index} title={t('otherText')}>
      <Card>
        {UPDATE_FIELDS.filter((field) => text[field]).map((field) => (
          <Column key={field}>
            <Text preset="label" color="textMuted">
              {t(field)}
            </Text>
            <Text selectable>{text[field]}</Text>
          </Column>
        ))}
      </Card>
    </Section>
  ));
}

interface Props {
  id: string;
  onNextUnread?: () => void;
}

/** An update with its comments, as a screen of its own or as the detail beside a list. */
export function UpdateDetail({ id, onNextUnread }: Props) {
  const t = useStrings();
  const me = useMe();
  const navigation = useNavigator();
  const query = useScreenQuery({
    ...useSession().queries.updates.get.queryOptions({ input: { id } }),
    ...POLLED,
  });
  const update = query.data;
  const today = useToday().data;
  // Known from Home, so today's update can be edited even when this screen cannot load.
  const isTodays = today?.update?.id === id;

  return (
    <Screen
      title={
        isTodays || update?.author.id === me.id ? t('yours') : (update?.author.name ?? t('title'))
      }
      subtitle={update && formatDate(update.workDate, 'long')}
      actions={
        isTodays && (
          <Button
            small
            icon={PenLine}
            label={t('edit')}
            onPress={() => navigation.navigate('Compose')}
          />
        )
      }
      footer={update && <CommentField updateId={update.id} />}
      onRefresh={query.refetch}
    >
      {isTodays && <FailedWrites under="updates." />}
      {isTodays && today.unsent && !today.unsent.failure && (
        <Notice tone="warning" icon={CloudUpload} message={t('editWaiting')} />
      )}
      <Loaded query={query}>
        {(loaded) => (
          <>
            <Column gap={12}>
              <UpdateStatus update={loaded} onNextUnread={onNextUnread} />
              <RowGroup>
                <FinishedSection update={loaded} />
                <NextSection update={loaded} />
                <BlockersSection update={loaded} />
              </RowGroup>
              {isTodays && <NextDraftButton today={today} />}
            </Column>
            <OtherTexts texts={loaded.otherTexts} />
            <Comments comments={loaded.comments} />
          </>
        )}
      </Loaded>
    </Screen>
  );
}
