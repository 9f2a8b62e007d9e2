import { sixDigitCodeForm, type TwoStepEnrolment } from '@standup/contract/two-step';
import { openURL } from 'expo-linking';
import ExternalLink from '@lucide/icons/icons/external-link';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useSession } from '../../data/session.ts';
import { useForm } from '../../data/use-form.ts';
import { Button } from '../../ui/button.tsx';
import { CopyButton } from '../../ui/copy-button.tsx';
import { FormFooter } from '../../ui/form-sheet.tsx';
import { QrCode } from '../../ui/qr-code.tsx';
import { SecretText } from '../../ui/secret-text.tsx';
import { Column, Row } from '../../ui/stack.tsx';
import { Notice } from '../../ui/states.tsx';
import { Text } from '../../ui/text.tsx';
import { SixDigitCodeField } from '../sign-in/fields.tsx';
import { useStrings } from './strings.ts';

interface Props {
  enrolment: TwoStepEnrolment;
  onEnabled: (recoveryCodes: string[]) => void;
}

const formatInGroupsOfFour = (key: string) => key.replace(/.{4}(?!$)/g, '$& ');

export function EnrolmentForm({ enrolment: { key, uri }, onEnabled }: Props) {
  const t = useStrings();
  const { api } = useSession();
  const [hasOpenFailed, setHasOpenFailed] = useState(false);
  const form = useForm({
    schema: sixDigitCodeForm,
    initial: { code: '' },
    onSubmit: async (input) => onEnabled((await api.twoStep.confirm(input)).recoveryCodes),
  });

  function openAuthenticator() {
    setHasOpenFailed(false);
    // A phone rejects if no installed app handles the otpauth scheme.
    openURL(uri).catch(() => setHasOpenFailed(true));
  }

  return (
    <>
      <Column gap={12}>
        <Column gap={2}>
          <Text weight="strong" headingLevel={2}>
            {t('addStep')}
          </Text>
          <Text preset="secondary" color="textMuted">
            {t('addInstruction')}
          </Text>
        </Column>
        <QrCode label={t('qrCode')} value={uri} />
        <SecretText>{formatInGroupsOfFour(key)}</SecretText>
        <Row wrap>
          <CopyButton label={t('copyKey')} text={key} style={styles.action} />
          <Button
            icon={ExternalLink}
            label={t('openAuthenticator')}
            onPress={openAuthenticator}
            style={styles.action}
          />
        </Row>
        {hasOpenFailed && <Notice tone="warning" message={t('noAuthenticator')} />}
      </Column>
      <Column gap={12}>
        <Text weight="strong" headingLevel={2}>
          {t('confirmStep')}
        </Text>
        <SixDigitCodeField {...form.textField('code')} onSubmitEditing={form.submit} />
        <FormFooter form={form} submitLabel={t('turnOn')} />
      </Column>
    </>
  );
}

const styles = StyleSheet.create({ action: { flexGrow: 1 } });
