import type { AssistantMessage } from '@standup/contract/assistant';
import { type ReactNode, useRef } from 'react';
import { Platform, ScrollView, StyleSheet } from 'react-native';
import { useNow } from '../../data/use-now.ts';
import { useDateWords } from '../../ui/dates.ts';
import { Column } from '../../ui/stack.tsx';
import { Text } from '../../ui/text.tsx';
import { AnswerBubble, QuestionBubble } from './messages.tsx';
import { useStrings } from './strings.ts';

interface Props {
  /** Oldest first. */
  messages: AssistantMessage[];
  /** The question whose request is in flight. */
  pendingText: string | undefined;
  header: ReactNode;
}

export function Conversation({ messages, pendingText, header }: Props) {
  const t = useStrings();
  const dateWords = useDateWords();
  const now = useNow();
  const scrollView = useRef<ScrollView>(null);
  const lastScrolledKey = useRef<string>(undefined);
  const newestKey = pendingText ?? messages.at(-1)?.id;
  const ageLabels = messages.map(({ createdAt }) => dateWords.ago(createdAt, now));

  function scrollToNewest() {
    scrollView.current?.scrollToEnd({ animated: false });
  }

  // Loading earlier messages also changes the content size, and must not scroll away from them.
  function handleContentSizeChange() {
    if (lastScrolledKey.current !== newestKey) scrollToNewest();
    lastScrolledKey.current = newestKey;
  }

  return (
    <ScrollView
      ref={scrollView}
      tabIndex={Platform.select({ web: 0 as const })}
      keyboardShouldPersistTaps="handled"
      onLayout={scrollToNewest}
      onContentSizeChange={handleContentSizeChange}
      contentContainerStyle={styles.content}
    >
      {header}
      <Column gap={24} role="log" aria-label={t('conversation')}>
        {messages.map(({ id, text, answer, link }, index) => (
          <Column key={id} gap={8}>
            {ageLabels[index] !== ageLabels[index - 1] && (
              <Text preset="caption" color="textFaint" center>
                {ageLabels[index]}
              </Text>
            )}
            <QuestionBubble text={text} />
            <AnswerBubble answer={answer} link={link} />
          </Column>
        ))}
        {pendingText !== undefined && (
          <Column gap={8}>
            <QuestionBubble text={pendingText} />
            <Text preset="secondary" color="textFaint">
              {t('answering')}
            </Text>
          </Column>
        )}
      </Column>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { padding: 16, paddingTop: 4, gap: 16 } });
