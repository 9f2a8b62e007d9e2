import { questionForm } from '@standup/contract/assistant';
import ArrowUp from '@lucide/icons/icons/arrow-up';
import CloudOff from '@lucide/icons/icons/cloud-off';
import { useOnline } from '../../data/reachability.ts';
import { useForm } from '../../data/use-form.ts';
import { IconButton } from '../../ui/button.tsx';
import { Column, Row } from '../../ui/stack.tsx';
import { Notice } from '../../ui/states.tsx';
import { Input } from '../../ui/text-field.tsx';
import { useStrings } from './strings.ts';

/** The text is cleared only once it is answered, so a failed request loses nothing. */
export function QuestionField({ onAsk }: { onAsk: (text: string) => Promise<unknown> }) {
  const t = useStrings();
  const isOnline = useOnline();
  const form = useForm({
    schema: questionForm,
    initial: { text: '' },
    async onSubmit({ text }) {
      await onAsk(text);
      form.set((current) => (current.text.trim() === text ? { text: '' } : {}));
    },
  });
  const { error, ...inputProps } = form.textField('text');
  const errorMessage = error ?? form.failure;

  return (
    <>
      {!isOnline && <Notice icon={CloudOff} message={t('needsConnection')} />}
      {isOnline && errorMessage !== undefined && <Notice tone="danger" message={errorMessage} />}
      <Row>
        <Column grow>
          <Input
            {...inputProps}
            label={t('question')}
            placeholder={t('question')}
            invalid={error !== undefined}
            readOnly={!isOnline}
            enterKeyHint="send"
            // React Native for web reads only blurOnSubmit, and phones prefer submitBehavior.
            submitBehavior="submit"
            blurOnSubmit={false}
            onSubmitEditing={isOnline ? form.submit : undefined}
          />
        </Column>
        <IconButton
          label={t('send')}
          icon={ArrowUp}
          color="onAccent"
          ground="accentSolid"
          pressedGround="accentPressed"
          disabled={!isOnline || form.busy}
          onPress={form.submit}
        />
      </Row>
    </>
  );
}
