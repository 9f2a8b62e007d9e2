import type { AssistantMessage } from '@standup/contract/assistant';
import { useInfiniteQuery, useMutation } from '@tanstack/react-query';
import { useRef } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useSession } from '../../data/session.ts';
import { useDeferredFocus } from '../../data/use-deferred-focus.ts';
import { useDevice } from '../../device/device.ts';

export function useConversation() {
  const { api, cache, queries } = useSession();
  const { newId } = useDevice();
  const historyOptions = queries.assistant.list.infiniteOptions({
    input: (before: string | undefined) => ({ before }),
    initialPageParam: undefined,
    getNextPageParam: ({ items, more }) => (more ? items.at(-1)?.id : undefined),
    enabled: useDeferredFocus(),
  });
  const historyQuery = useInfiniteQuery(historyOptions);
  // A retry of the same text reuses its id, in case only the response was lost.
  const unansweredQuestion = useRef<{ id: string; text: string }>(null);

  async function addToHistory(message: AssistantMessage) {
    const { queryKey } = historyOptions;
    if (!cache.getQueryData(queryKey)) return cache.resetQueries({ queryKey });
    // A fetch that started before the question would overwrite the answer.
    await cache.cancelQueries({ queryKey });
    cache.setQueryData(queryKey, (history) => {
      if (!history?.pages[0]) return history;
      const [newestPage, ...earlierPages] = history.pages;
      const items = [message, ...newestPage.items.filter(({ id }) => id !== message.id)];
      return { ...history, pages: [{ ...newestPage, items }, ...earlierPages] };
    });
  }

  const askMutation = useMutation({
    mutationFn(text: string) {
      if (unansweredQuestion.current?.text !== text)
        unansweredQuestion.current = { id: newId(), text };
      return api.assistant.ask(unansweredQuestion.current);
    },
    async onSuccess(message) {
      unansweredQuestion.current = null;
      AccessibilityInfo.announceForAccessibility(message.answer);
      await addToHistory(message);
    },
  });

  const pages = historyQuery.data?.pages ?? [];
  return {
    historyQuery,
    messages: pages.flatMap(({ items }) => items).reverse(),
    suggestions: pages[0]?.suggestions ?? [],
    pendingText: askMutation.isPending ? askMutation.variables : undefined,
    askQuestion: askMutation.mutateAsync,
  };
}
