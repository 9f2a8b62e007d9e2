import Eye from '@lucide/icons/icons/eye';
import EyeOff from '@lucide/icons/icons/eye-off';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, IconButton } from '../../ui/button.tsx';
import { Field, type FieldProps } from '../../ui/field.tsx';
import { Input, type InputProps, TextField } from '../../ui/text-field.tsx';
import { textStyles } from '../../ui/text.tsx';
import { TOUCH_TARGET } from '../../ui/tokens.ts';
import { useStrings } from './strings.ts';

type Props = InputProps & FieldProps;

const VERBATIM_INPUT = { autoCapitalize: 'none', autoCorrect: false, enterKeyHint: 'go' } as const;

export function IdentifierField(props: Omit<Props, 'label'>) {
  const t = useStrings();
  return (
    <TextField
      {...VERBATIM_INPUT}
      label={t('identifier')}
      autoComplete="username"
      inputMode="email"
      {...props}
    />
  );
}

export function PasswordField({ hint, error, ...input }: Props) {
  const t = useStrings();
  const [isMasked, setIsMasked] = useState(true);
  return (
    <Field label={input.label} hint={hint} error={error}>
      <View style={styles.password}>
        <Input
          {...VERBATIM_INPUT}
          autoComplete="current-password"
          secureTextEntry={isMasked}
          invalid={!!error}
          style={styles.passwordInput}
          {...input}
        />
        <IconButton
          label={t(isMasked ? 'showPassword' : 'hidePassword')}
          icon={isMasked ? Eye : EyeOff}
          pressedGround="clear"
          onPress={() => setIsMasked(!isMasked)}
          style={styles.maskToggle}
        />
      </View>
    </Field>
  );
}

export function SixDigitCodeField(props: Omit<Props, 'label'>) {
  const t = useStrings();
  return (
    <TextField
      {...VERBATIM_INPUT}
      label={t('code')}
      autoComplete="one-time-code"
      inputMode="numeric"
      style={[textStyles.heading, styles.code]}
      {...props}
    />
  );
}

/** Takes an authenticator code on a numeric keypad, or a recovery code on a full keyboard. */
export function TwoStepCodeField(props: Omit<Props, 'label'>) {
  const t = useStrings();
  const [isRecoveryCode, setIsRecoveryCode] = useState(false);

  function toggleCodeKind() {
    props.onChange('');
    setIsRecoveryCode(!isRecoveryCode);
  }

  return (
    <View>
      {isRecoveryCode ? (
        <TextField
          {...VERBATIM_INPUT}
          autoFocus
          label={t('recoveryCode')}
          hint={t('recoveryCodeHint')}
          autoComplete="off"
          {...props}
        />
      ) : (
        <SixDigitCodeField autoFocus {...props} />
      )}
      <Button
        small
        kind="quiet"
        label={t(isRecoveryCode ? 'useAuthenticator' : 'useRecoveryCode')}
        onPress={toggleCodeKind}
        style={styles.codeKindToggle}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  password: { justifyContent: 'center' },
  passwordInput: { paddingRight: TOUCH_TARGET },
  maskToggle: { position: 'absolute', right: 0 },
  code: { letterSpacing: 6, fontVariant: ['tabular-nums'] },
  codeKindToggle: { alignSelf: 'flex-start', marginTop: 4, marginLeft: -12 },
});
