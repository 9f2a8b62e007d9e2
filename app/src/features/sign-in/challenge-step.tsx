import { twoStepCodeForm } from '@standup/contract/two-step';
import { useAccounts } from '../../data/accounts.ts';
import { useForm } from '../../data/use-form.ts';
import { FormFooter } from '../../ui/form-sheet.tsx';
import { Entrance } from './entrance.tsx';
import { TwoStepCodeField } from './fields.tsx';
import { StepBackButton } from './step-back-button.tsx';
import { useStrings } from './strings.ts';
import { type SignInResultHandler, useSignInErrorMessage } from './use-sign-in.ts';

interface Props {
  challenge: string;
  onResult: SignInResultHandler;
  onBack: () => void;
}

export function ChallengeStep({ challenge, onResult, onBack }: Props) {
  const t = useStrings();
  const { accounts } = useAccounts();
  const form = useForm({
    schema: twoStepCodeForm,
    initial: { code: '' },
    onSubmit: ({ code }) =>
      accounts.api.signIn.verifyTwoStep({ challenge, code, ...accounts.delivery }).then(onResult),
    explain: useSignInErrorMessage(),
  });

  return (
    <Entrance title={t('twoStepTitle')} lead={t('twoStepLead')}>
      <TwoStepCodeField {...form.textField('code')} onSubmitEditing={form.submit} />
      <FormFooter form={form} submitLabel={t('verify')} />
      <StepBackButton label={t('back')} onPress={onBack} />
    </Entrance>
  );
}
