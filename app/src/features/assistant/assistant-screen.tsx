import Trash from '@lucide/icons/icons/trash';
import { useState } from 'react';
import { Loaded } from '../../data/loaded.tsx';
import { useOnline } from '../../data/reachability.ts';
import { useSession } from '../../data/session.ts';
import { useAction } from '../../data/use-action.ts';
import { Button, IconButton } from '../../ui/button.tsx';
import { Screen } from '../../ui/screen.tsx';
import { ConfirmSheet } from '../../ui/sheet.tsx';
import { Conversation } from './conversation.tsx';
import { QuestionField } from './question-field.tsx';
import { useStrings } from './strings.ts';
import { SuggestionChips, SuggestionList } from './suggestions.tsx';
import { useConversation } from './use-conversation.ts';

function ClearHistoryButton() {
  const t = useStrings();
  const { api, queries } = useSession();
  const isOnline = useOnline();
  const [isConfirming, setIsConfirming] = useState(false);
  const clearAction = useAction(() => api.assistant.clear(), {
    refreshes: [queries.assistant.key()],
    onDone: () => setIsConfirming(false),
  });

  return (
    <>
      <IconButton
        label={t('clear')}
        icon={Trash}
        disabled={!isOnline}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          destructive
          title={t('clear')}
          message={t('clearWarning')}
          confirmLabel={t('confirmClear')}
          busy={clearAction.busy}
          onConfirm={clearAction.run}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

export function AssistantScreen() {
  const t = useStrings();
  const isOnline = useOnline();
  const { historyQuery, messages, suggestions, pendingText, askQuestion } = useConversation();
  const suggestionAction = useAction((text: string) => askQuestion(text));
  const isEmpty = messages.length === 0 && pendingText === undefined;
  const suggestionProps = {
    suggestions,
    disabled: !isOnline || pendingText !== undefined,
    onAsk: suggestionAction.run,
  };

  const earlierButton = historyQuery.hasNextPage && (
    <Button
      small
      kind="quiet"
      label={t('earlier')}
      disabled={!isOnline}
      busy={historyQuery.isFetchingNextPage}
      onPress={() => void historyQuery.fetchNextPage()}
    />
  );
  const footer = (
    <>
      {!isEmpty && <SuggestionChips {...suggestionProps} />}
      <QuestionField onAsk={askQuestion} />
    </>
  );

  return (
    <Screen
      title={t('title')}
      scroll={false}
      actions={messages.length > 0 && <ClearHistoryButton />}
      footer={footer}
    >
      <Loaded query={historyQuery} inset>
        {() =>
          isEmpty ? (
            <SuggestionList {...suggestionProps} />
          ) : (
            <Conversation messages={messages} pendingText={pendingText} header={earlierButton} />
          )
        }
      </Loaded>
    </Screen>
  );
}
