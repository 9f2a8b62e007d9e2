import ChevronRight from '@lucide/icons/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from './icon.tsx';
import { Column } from './stack.tsx';
import { Tappable, type TappableProps } from './tappable.tsx';
import { Text } from './text.tsx';
import type { ColorName } from './tokens.ts';

export interface ListRowProps extends Omit<TappableProps, 'children'> {
  title: string;
  titleColor?: ColorName;
  subtitle?: string | null;
  /** Cuts title and subtitle to one line each, for lists whose detail shows the rest. */
  oneLine?: boolean;
  /** A smaller title, for one that is a whole sentence. */
  compact?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
  chevron?: boolean;
  selected?: boolean;
  /** Goes under the subtitle. */
  children?: ReactNode;
}

export function ListRow({
  title,
  titleColor,
  subtitle,
  oneLine,
  compact,
  leading,
  trailing,
  chevron,
  selected,
  children,
  style,
  ...press
}: ListRowProps) {
  const numberOfLines = oneLine ? 1 : undefined;
  const content = (
    <>
      {leading}
      <Column grow>
        <Text
          preset={compact ? 'secondary' : 'body'}
          weight="medium"
          color={titleColor}
          numberOfLines={numberOfLines}
        >
          {title}
        </Text>
        {!!subtitle && (
          <Text preset="secondary" color="textMuted" numberOfLines={numberOfLines}>
            {subtitle}
          </Text>
        )}
        {children}
      </Column>
      {trailing}
      {chevron && <Icon glyph={ChevronRight} size={18} color="outline" />}
    </>
  );

  if (!press.onPress) return <View style={[styles.row, style]}>{content}</View>;
  return (
    <Tappable
      {...(selected && { ground: 'accentSoft', pressedGround: 'accentSoft', 'aria-current': true })}
      {...press}
      style={[styles.row, style]}
    >
      {content}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: 56,
    paddingHorizontal: 16,
    paddingVertical: 12,
  },
});
