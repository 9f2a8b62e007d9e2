import CircleAlert from '@lucide/icons/icons/circle-exclamation-point';
import Info from '@lucide/icons/icons/info';
import { createContext, type ReactNode, use, useEffect, useLayoutEffect, useState } from 'react';
import { type DimensionValue, StyleSheet, View } from 'react-native';
import { RowGroup } from './card.tsx';
import { type Glyph, Icon, IconTile } from './icon.tsx';
import { Column, Row } from './stack.tsx';
import { useUiStrings } from './strings.ts';
import { Text } from './text.tsx';
import { useColors } from './theme.ts';
import { radius, type Tone, tones } from './tokens.ts';
import { useAnnouncement } from './use-announcement.ts';

/** Set by `Panes` around its list, to learn whether the list shows an `EmptyState`. */
export const SetIsEmptyContext = createContext<((isEmpty: boolean) => void) | null>(null);

export function EmptyState({
  icon,
  message,
  tone,
  action,
}: {
  icon: Glyph;
  message: string;
  tone?: Tone;
  action?: ReactNode;
}) {
  const setIsEmpty = use(SetIsEmptyContext);
  useLayoutEffect(() => {
    setIsEmpty?.(true);
    return () => setIsEmpty?.(false);
  }, [setIsEmpty]);

  return (
    <Column gap={12} padding={24} align="center" justify="center" style={styles.empty}>
      <IconTile glyph={icon} tone={tone} size={48} />
      <Text color="textMuted" center style={styles.emptyText}>
        {message}
      </Text>
      {action}
    </Column>
  );
}

/** A tinted line of advice or a failure. Children, such as buttons, go under the message. */
export function Notice({
  message,
  tone = 'neutral',
  icon,
  children,
}: {
  message: string;
  tone?: Tone;
  icon?: Glyph;
  children?: ReactNode;
}) {
  const { ink, tint } = tones[tone];
  const isError = tone === 'danger';
  useAnnouncement(isError ? message : undefined);
  return (
    <Column
      gap={8}
      padding={12}
      style={{ backgroundColor: useColors()[tint], borderRadius: radius.control }}
    >
      <Row align="flex-start" role={isError ? 'alert' : undefined}>
        <Icon glyph={icon ?? (isError ? CircleAlert : Info)} color={ink} />
        <Text preset="secondary" weight="medium" color={ink} grow>
          {message}
        </Text>
      </Row>
      {children}
    </Column>
  );
}

/** One grey shape of a skeleton. */
export function Bone({ height, width = '100%' }: { height: number; width?: DimensionValue }) {
  return (
    <View
      style={{
        height,
        width,
        borderRadius: width === height ? radius.round : radius.card,
        backgroundColor: useColors().fill,
      }}
    />
  );
}

export function RowBones({ count = 5 }: { count?: number }) {
  return (
    <RowGroup>
      {Array.from({ length: count }, (_, index) => (
        <Row key={index} gap={12} padding={16}>
          <Bone height={36} width={36} />
          <Column gap={8} grow>
            <Bone height={12} width="45%" />
            <Bone height={10} width="80%" />
          </Column>
        </Row>
      ))}
    </RowGroup>
  );
}

const SKELETON_DELAY_MS = 200;

/** Shows its shapes only once loading has taken long enough to notice. */
export function Skeleton({ children = <RowBones /> }: { children?: ReactNode }) {
  const t = useUiStrings();
  const [shown, setShown] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setShown(true), SKELETON_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    <Column gap={16} accessible role="progressbar" aria-label={t('loading')}>
      {shown && children}
    </Column>
  );
}

const styles = StyleSheet.create({ empty: { flexGrow: 1 }, emptyText: { maxWidth: 320 } });
