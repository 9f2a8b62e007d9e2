import type { ReactNode } from 'react';
import { type Glyph, Icon } from './icon.tsx';
import { Column, Row } from './stack.tsx';
import { useUiStrings } from './strings.ts';
import { Tappable } from './tappable.tsx';
import { Text } from './text.tsx';
import { themedStyles } from './theme.ts';
import { radius, TOUCH_TARGET } from './tokens.ts';
import { useAnnouncement } from './use-announcement.ts';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
  /** Stands opposite the label, such as a count. */
  aside?: ReactNode;
}

/** A lasting label above a control, and its hint or error below. */
export function Field({
  label,
  hint,
  error,
  aside,
  children,
}: FieldProps & { children: ReactNode }) {
  useAnnouncement(error);
  return (
    <Column gap={4}>
      <Row justify="space-between" wrap>
        <Text preset="label">{label}</Text>
        {aside}
      </Row>
      {children}
      {!!(error ?? hint) && (
        <Text
          key={error}
          preset="secondary"
          color={error ? 'danger' : 'textFaint'}
          role={error ? 'alert' : undefined}
        >
          {error ?? hint}
        </Text>
      )}
    </Column>
  );
}

interface OpenerProps extends FieldProps {
  text: string | undefined;
  placeholder?: string;
  icon: Glyph;
  disabled?: boolean;
  onPress: () => void;
}

/** A field whose value is picked in a sheet. */
export function OpenerField({ text, placeholder, icon, disabled, onPress, ...field }: OpenerProps) {
  const t = useUiStrings();
  const styles = useControlStyles();
  const shown = text ?? placeholder ?? t('choose');
  return (
    <Field {...field}>
      <Tappable
        aria-label={`${field.label}: ${shown}`}
        disabled={disabled}
        onPress={onPress}
        style={[styles.box, styles.opener, !!field.error && styles.invalid]}
      >
        <Text grow color={text ? 'text' : 'textFaint'}>
          {shown}
        </Text>
        <Icon glyph={icon} size={18} />
      </Tappable>
    </Field>
  );
}

export const useControlStyles = themedStyles((colors) => ({
  box: {
    minHeight: TOUCH_TARGET,
    paddingHorizontal: 12,
    paddingVertical: 11,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  opener: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
}));
