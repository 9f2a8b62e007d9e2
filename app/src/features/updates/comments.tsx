import { type Comment, commentForm } from '@standup/contract/comments';
import ArrowUp from '@lucide/icons/icons/arrow-up';
import { useEffect } from 'react';
import { Keyboard } from 'react-native';
import { useOnline } from '../../data/reachability.ts';
import { useSession } from '../../data/session.ts';
import { useForm } from '../../data/use-form.ts';
import { useIdempotentWrite } from '../../data/use-idempotent-write.ts';
import { useNow } from '../../data/use-now.ts';
import { Avatar } from '../../ui/avatar.tsx';
import { IconButton } from '../../ui/button.tsx';
import { Section } from '../../ui/card.tsx';
import { useDateWords } from '../../ui/dates.ts';
import { Column, Row } from '../../ui/stack.tsx';
import { Notice } from '../../ui/states.tsx';
import { Input } from '../../ui/text-field.tsx';
import { Text } from '../../ui/text.tsx';
import { useShortcuts } from '../../ui/use-shortcuts';
import { useStrings } from './strings.ts';

export function CommentRow({ comment: { author, body, createdAt } }: { comment: Comment }) {
  const dateWords = useDateWords();
  const now = useNow();
  return (
    <Row gap={12} align="flex-start">
      <Avatar name={author.name} size={32} />
      <Column grow>
        <Row wrap align="baseline" style={{ rowGap: 0 }}>
          <Text preset="label">{author.name}</Text>
          <Text preset="caption" color="textFaint">
            {dateWords.ago(createdAt, now)}
          </Text>
        </Row>
        <Text selectable>{body}</Text>
      </Column>
    </Row>
  );
}

export function Comments({ comments }: { comments: Comment[] }) {
  const t = useStrings();
  return (
    <Section title={t('comments')} count={comments.length || undefined}>
      <Column gap={16} padding={4}>
        {comments.map((comment) => (
          <CommentRow key={comment.id} comment={comment} />
        ))}
        {comments.length === 0 && (
          <Text preset="secondary" color="textFaint">
            {t('noComments')}
          </Text>
        )}
      </Column>
    </Section>
  );
}

export function CommentField({ updateId }: { updateId: string }) {
  const t = useStrings();
  const { api, cache, queries } = useSession();
  const online = useOnline();
  const addComment = useIdempotentWrite((body: string, id) =>
    api.comments.add({ id, body, updateId }),
  );

  const form = useForm({
    schema: commentForm,
    initial: { body: cache.getQueryData<string>(['unsent-comment', updateId]) ?? '' },
    async onSubmit({ body }) {
      await addComment(body);
      form.set((current) => (current.body.trim() === body ? { body: '' } : {}));
      await cache.invalidateQueries({ queryKey: queries.updates.key() });
    },
  });
  // Escape blurs the field, so that the single-key shortcuts apply again.
  useShortcuts({ 'Mod+Enter': form.submit, Escape: () => Keyboard.dismiss() });
  const { error, ...input } = form.textField('body');
  const errorMessage = error ?? form.failure;

  // The query cache keeps the draft while this component is unmounted.
  useEffect(() => {
    cache.setQueryDefaults(['unsent-comment'], { gcTime: Infinity });
    cache.setQueryData(['unsent-comment', updateId], input.value);
  }, [cache, updateId, input.value]);

  return (
    <>
      {errorMessage !== undefined && <Notice tone="danger" message={errorMessage} />}
      <Row align="flex-end">
        <Column grow>
          <Input
            growing
            label={t('addComment')}
            placeholder={t(online ? 'addComment' : 'commentsNeedConnection')}
            style={{ maxHeight: 160 }}
            {...input}
          />
        </Column>
        <IconButton
          label={t('send')}
          icon={ArrowUp}
          color="accent"
          ground="accentSoft"
          disabled={!online || form.busy}
          onPress={form.submit}
        />
      </Row>
    </>
  );
}
