import type { Update } from '@standup/contract/updates';
import { UPDATE_FIELDS } from '@standup/domain/update-text';
import CheckCheck from 'lucide-react-native/icons/check-check';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Mic from 'lucide-react-native/icons/mic';
import PenLine from 'lucide-react-native/icons/pen-line';
import { Loaded } from '../../data/loaded.tsx';
import { useOnline } from '../../data/reachability.ts';
import { useSession } from '../../data/session.ts';
import { useAction } from '../../data/use-action.ts';
import { useMe } from '../../data/use-me.ts';
import { POLLED, useScreenQuery } from '../../data/use-screen-query.ts';
import { useNavigator } from '../../navigation/hooks.ts';
import { Badge } from '../../ui/badge.tsx';
import { Button } from '../../ui/button.tsx';
import { Card, Section } from '../../ui/card.tsx';
import { formatDate } from '../../ui/dates.ts';
import { Screen } from '../../ui/screen.tsx';
import { Column, Row } from '../../ui/stack.tsx';
import { Notice } from '../../ui/states.tsx';
import { Text } from '../../ui/text.tsx';
import { PostingLine } from '../attendance/posting-line.tsx';
import { FailedWrites } from '../home/failed-writes.tsx';
import { useToday } from '../home/use-today.ts';
import { CommentField, Comments } from './comments.tsx';
import { useStrings } from './strings.ts';
import { UpdateSections } from './update-sections.tsx';

const READ_LOOKS = {
  unread: {},
  read: { icon: CheckCheck },
  edited_since_read: { icon: PenLine, tone: 'accent' },
} as const;

function Standing({ update }: { update: Update }) {
  const t = useStrings();
  const { api, queries } = useSession();
  const online = useOnline();
  const { id, revision, readState } = update;
  const markRead = useAction(() => api.updates.markRead({ id, revision }), {
    refreshes: [queries.updates.key(), queries.board.key()],
  });

  return (
    <Column gap={12}>
      <Row wrap justify="space-between">
        <PostingLine posting={update} workDate={update.workDate} />
        <Row wrap>
          {update.viaVoice && <Badge icon={Mic} label={t('viaVoice')} />}
          {readState && <Badge {...READ_LOOKS[readState]} label={t(readState)} />}
        </Row>
      </Row>
      {update.can.markRead && readState !== 'read' && (
        <Button
          kind="primary"
          icon={CheckCheck}
          label={t('markRead')}
          disabled={!online}
          busy={markRead.busy}
          onPress={markRead.run}
        />
      )}
    </Column>
  );
}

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

/** An update with its comments, as a screen of its own or as the detail beside a list. */
export function UpdateDetail({ id }: { id: string }) {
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
              <Standing update={loaded} />
              <UpdateSections update={loaded} />
            </Column>
            <OtherTexts texts={loaded.otherTexts} />
            <Comments comments={loaded.comments} />
          </>
        )}
      </Loaded>
    </Screen>
  );
}
