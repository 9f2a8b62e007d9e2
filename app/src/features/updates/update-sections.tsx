import type { Blocker } from '@standup/contract/blockers';
import type { Update } from '@standup/contract/updates';
import { listFinishedLines, listNextLines } from '@standup/domain/update-lines';
import ArrowRight from '@lucide/icons/icons/arrow-right';
import Check from '@lucide/icons/icons/check';
import CircleCheck from '@lucide/icons/icons/circle-check';
import OctagonAlert from '@lucide/icons/icons/octagon-exclamation-point';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { type Glyph, Icon } from '../../ui/icon.tsx';
import { Column, Row } from '../../ui/stack.tsx';
import { Text } from '../../ui/text.tsx';
import { type ColorName, typeScale } from '../../ui/tokens.ts';
import { useTextScale } from '../../ui/use-text-scale';
import { BlockerAge, ResolveButton } from '../blockers/blocker-controls.tsx';
import { CarriedBadge } from '../home/focus-list.tsx';
import { useStrings } from './strings.ts';

interface SectionProps {
  update: Update;
  /** For a feed card: no padding, and nothing at all when the section has no lines. */
  compact?: boolean;
}

interface LineGroupProps {
  title: string;
  emptyMessage: string;
  compact?: boolean;
  children: ReactNode[];
}

function LineGroup({ title, emptyMessage, compact, children: lines }: LineGroupProps) {
  if (compact && lines.length === 0) return null;
  return (
    <Column gap={compact ? 4 : 8} padding={compact ? 0 : 16} role="group" aria-label={title}>
      <Text preset="label" color="textMuted">
        {title}
      </Text>
      {lines.length > 0 ? lines : <Text color="textFaint">{emptyMessage}</Text>}
    </Column>
  );
}

interface LineProps {
  icon: Glyph;
  color: ColorName;
  text: string;
  note?: ReactNode;
  action?: ReactNode;
}

function Line({ icon, color, text, note, action }: LineProps) {
  const lineHeight = typeScale.body.line * useTextScale();
  return (
    <Row align="flex-start">
      <Column justify="center" style={{ height: lineHeight }}>
        <Icon glyph={icon} size={16} color={color} />
      </Column>
      <Column grow gap={2}>
        <Text selectable>{text}</Text>
        {note && (
          <Row wrap justify="space-between" style={!!action && styles.noteWithAction}>
            {note}
            {action && <View style={styles.action}>{action}</View>}
          </Row>
        )}
      </Column>
    </Row>
  );
}

export function FinishedSection({ update, compact }: SectionProps) {
  const t = useStrings();
  return (
    <LineGroup title={t('finished')} emptyMessage={t('nothing')} compact={compact}>
      {listFinishedLines(update).map((text) => (
        <Line key={text} icon={Check} color="success" text={text} />
      ))}
    </LineGroup>
  );
}

export function NextSection({ update, compact }: SectionProps) {
  const t = useStrings();
  return (
    <LineGroup title={t('next')} emptyMessage={t('nothing')} compact={compact}>
      {listNextLines(update).map(({ text, timesCarried }) => (
        <Line
          key={text}
          icon={ArrowRight}
          color="accent"
          text={text}
          note={timesCarried > 0 && <CarriedBadge times={timesCarried} />}
        />
      ))}
    </LineGroup>
  );
}

const BLOCKER_ICONS: Record<Blocker['status'], Pick<LineProps, 'icon' | 'color'>> = {
  open: { icon: OctagonAlert, color: 'danger' },
  resolved: { icon: CircleCheck, color: 'success' },
};

export function BlockersSection({ update, compact }: SectionProps) {
  const t = useStrings();
  return (
    <LineGroup title={t('blockers')} emptyMessage={t('noBlockers')} compact={compact}>
      {update.blockerItems.map((blocker) => (
        <Line
          key={blocker.id}
          {...BLOCKER_ICONS[blocker.status]}
          text={blocker.text}
          note={<BlockerAge blocker={blocker} />}
          action={update.can.resolveBlockers && <ResolveButton blocker={blocker} />}
        />
      ))}
    </LineGroup>
  );
}

// These cancel the button's padding, so that its label lines up with the text.
const styles = StyleSheet.create({
  noteWithAction: { marginBottom: -12 },
  action: { marginHorizontal: -12 },
});
