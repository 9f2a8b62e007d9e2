import type { AssistantMessage } from '@standup/contract/assistant';
import { useInfiniteQuery, useMutation } from '@tanstack/react-query';
import { AccessibilityInfo } from 'react-native';
import { PAGED_BY_ID } from '../../data/pagination.ts';
import { useSession } from '../../data/session.ts';
import { useDeferredFocus } from '../../data/use-deferred-focus.ts';
import { useIdempotentWrite } from '../../data/use-idempotent-write.ts';

export function useConversation() {
  const { api, cache, queries } = useSession();
  const historyOptions = queries.assistant.list.infiniteOptions({
    input: (before: string | undefined) => ({ before }),
    ...PAGED_BY_ID,
    enabled: useDeferredFocus(),
  });
  const historyQuery = useInfiniteQuery(historyOptions);
  const sendQuestion = useIdempotentWrite((text: string, id) => api.assistant.ask({ id, text }));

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
    mutationFn: sendQuestion,
    async onSuccess(message) {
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
