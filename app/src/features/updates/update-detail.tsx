import { UPDATE_FIELDS, type UpdateText } from '@standup/domain/update-text';
import CloudOff from '@lucide/icons/icons/cloud-off';
import CloudUpload from '@lucide/icons/icons/cloud-upload';
import PenLine from '@lucide/icons/icons/pen-line';
import { Loaded } from '../../data/loaded.tsx';
import { useOnline } from '../../data/reachability.ts';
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
import { PostingLine } from '../attendance/posting-line.tsx';
import { NextDraftButton } from '../compose/next-draft-button.tsx';
import { FailedWrites } from '../home/failed-writes.tsx';
import type { Today } from '../home/today.ts';
import { useToday } from '../home/use-today.ts';
import { CommentField, Comments } from './comments.tsx';
import { useStrings } from './strings.ts';
import { BlockersSection, FinishedSection, NextSection } from './update-sections.tsx';
import { UpdateStatus } from './update-status.tsx';
import { useMarkCommentsRead } from './use-mark-comments-read.ts';

function TextCard({ text }: { text: UpdateText }) {
  const t = useStrings();
  return (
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
  );
}

function OtherTexts({ texts }: { texts: UpdateText[] }) {
  const t = useStrings();
  return texts.map((text, index) => (
    <Section key={index} title={t('otherText')}>
      <TextCard text={text} />
    </Section>
  ));
}

/** The part of today's update that Home holds, with any queued edit. */
function OfflineUpdate({ today }: { today: Today }) {
  const t = useStrings();
  if (!today.update) return null;
  return (
    <Column gap={12}>
      <PostingLine posting={today.update} workDate={today.workDate} />
      <TextCard text={today.unsent?.input ?? today.update} />
      <NextDraftButton today={today} />
      <Notice icon={CloudOff} message={t('detailsNeedConnection')} />
    </Column>
  );
}

interface Props {
  id: string;
  onNextUnread?: () => void;
}

/** An update with its comments, as a screen of its own or as the detail beside a list. */
export function UpdateDetail({ id, onNextUnread }: Props) {
  const t = useStrings();
  const me = useMe();
  const isOnline = useOnline();
  const navigation = useNavigator();
  const query = useScreenQuery({
    ...useSession().queries.updates.get.queryOptions({ input: { id } }),
    ...POLLED,
  });
  const update = query.data;
  useMarkCommentsRead(update);
  const today = useToday().data;
  // Known from Home, so today's update can be edited even when this screen cannot load.
  const isTodays = today?.update?.id === id;
  const isOwn = isTodays || update?.author.id === me.id;

  return (
    <Screen
      title={isOwn ? t('yours') : (update?.author.name ?? t('title'))}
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
      {isOwn && <FailedWrites under="updates." />}
      {isTodays && today.unsent && !today.unsent.failure && (
        <Notice tone="warning" icon={CloudUpload} message={t('editWaiting')} />
      )}
      {isTodays && !isOnline && (!update || today.unsent) ? (
        <OfflineUpdate today={today} />
      ) : (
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
      )}
    </Screen>
  );
}
