import Search from '@lucide/icons/icons/search';
import X from '@lucide/icons/icons/x';
import { type Ref, useImperativeHandle, useRef, useState } from 'react';
import { Platform, TextInput, type TextInputProps, View } from 'react-native';
import { IconButton } from './button.tsx';
import { Field, type FieldProps, useControlStyles } from './field.tsx';
import { Icon } from './icon.tsx';
import { useUiStrings } from './strings.ts';
import { textStyles } from './text.tsx';
import { themedStyles, useColors } from './theme.ts';
import { TOUCH_TARGET } from './tokens.ts';
import { useGrowingInput } from './use-growing-input';

export interface Focusable {
  focus(): void;
}

export interface InputProps extends Omit<TextInputProps, 'onChange'> {
  label: string;
  value: string;
  onChange: (text: string) => void;
  /** Several lines, as tall as its text. */
  growing?: boolean;
  invalid?: boolean;
  ref?: Ref<Focusable>;
}

/** A text box whose label is for screen readers only. Most forms want `TextField`. */
export function Input({
  label,
  onChange,
  growing,
  invalid,
  style,
  ref,
  onFocus,
  onBlur,
  ...props
}: InputProps) {
  const colors = useColors();
  const control = useControlStyles();
  const styles = useStyles();
  const isMultiline = growing || props.multiline;
  const input = useRef<TextInput>(null);
  const [focused, setFocused] = useState(false);
  useImperativeHandle(ref, () => ({ focus: () => input.current?.focus() }), []);
  useGrowingInput(input, growing ? props.value || (props.placeholder ?? '') : null);

  return (
    <TextInput
      ref={input}
      aria-label={label}
      aria-invalid={invalid}
      multiline={growing}
      textAlignVertical={isMultiline ? 'top' : 'center'}
      maxFontSizeMultiplier={2}
      placeholderTextColor={colors.textFaint}
      onChangeText={onChange}
      onFocus={(event) => {
        setFocused(true);
        onFocus?.(event);
      }}
      onBlur={(event) => {
        setFocused(false);
        onBlur?.(event);
      }}
      {...props}
      style={[
        textStyles.body,
        { color: colors.text },
        control.box,
        focused && control.focused,
        invalid && control.invalid,
        style,
        !isMultiline && Platform.OS === 'ios' && styles.naturalLineHeight,
      ]}
    />
  );
}

export function TextField({ hint, error, aside, ...input }: InputProps & FieldProps) {
  return (
    <Field label={input.label} hint={hint} error={error} aside={aside}>
      <Input {...input} invalid={!!error} />
    </Field>
  );
}

export function SearchField(props: InputProps) {
  const t = useUiStrings();
  const styles = useStyles();
  return (
    <View style={styles.search}>
      <Input
        role="searchbox"
        placeholder={props.label}
        enterKeyHint="search"
        autoCapitalize="none"
        autoCorrect={false}
        {...props}
        style={styles.input}
      />
      <View style={styles.icon}>
        <Icon glyph={Search} size={18} />
      </View>
      {props.value !== '' && (
        <IconButton
          label={t('clear')}
          icon={X}
          pressedGround="hairline"
          onPress={() => props.onChange('')}
          style={styles.clear}
        />
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  // With a line height, iOS draws a single line of text below the centre of its input.
  naturalLineHeight: { lineHeight: undefined },
  search: { justifyContent: 'center' },
  input: {
    paddingLeft: 40,
    paddingRight: TOUCH_TARGET,
    backgroundColor: colors.fill,
    borderColor: colors.fill,
  },
  icon: { position: 'absolute', left: 14, pointerEvents: 'none' },
  clear: { position: 'absolute', right: 0 },
}));
