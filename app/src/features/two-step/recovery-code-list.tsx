import Download from '@lucide/icons/icons/download';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useDevice } from '../../device/device.ts';
import { Button } from '../../ui/button.tsx';
import { CopyButton } from '../../ui/copy-button.tsx';
import { SecretText } from '../../ui/secret-text.tsx';
import { Column, Row } from '../../ui/stack.tsx';
import { Notice } from '../../ui/states.tsx';
import { Text } from '../../ui/text.tsx';
import { useStrings } from './strings.ts';

export function RecoveryCodeList({ codes, onDone }: { codes: string[]; onDone: () => void }) {
  const t = useStrings();
  const { files } = useDevice();
  const [hasSaveFailed, setHasSaveFailed] = useState(false);
  const text = codes.join('\n');

  function saveFile() {
    const bytes = new TextEncoder().encode(`${text}\n`);
    setHasSaveFailed(false);
    files
      .share({ name: 'standup-recovery-codes.txt', mimeType: 'text/plain', bytes })
      .catch(() => setHasSaveFailed(true));
  }

  return (
    <Column gap={16}>
      <Text color="textMuted">{t('recoveryInstruction')}</Text>
      <SecretText>{text}</SecretText>
      {hasSaveFailed && <Notice tone="danger" message={t('saveFailed')} />}
      <Row wrap>
        <CopyButton label={t('copyCodes')} text={text} style={styles.action} />
        <Button icon={Download} label={t('saveCodes')} onPress={saveFile} style={styles.action} />
      </Row>
      <Button kind="primary" label={t('done')} onPress={onDone} />
    </Column>
  );
}

const styles = StyleSheet.create({ action: { flexGrow: 1 } });
