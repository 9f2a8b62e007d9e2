import type { Blocker } from '@standup/contract/blockers';
import type { Update } from '@standup/contract/updates';
import { lineKey, linesOf, withLines } from '@standup/domain/lines';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Check from 'lucide-react-native/icons/check';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import OctagonAlert from 'lucide-react-native/icons/octagon-alert';
import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RowGroup } from '../../ui/card.tsx';
import { type Glyph, Icon } from '../../ui/icon.tsx';
import { Column, Row } from '../../ui/stack.tsx';
import { Text } from '../../ui/text.tsx';
import type { ColorName } from '../../ui/tokens.ts';
import { BlockerAge, ResolveButton } from '../blockers/blocker-controls.tsx';
import { CarriedBadge } from '../home/focus-list.tsx';
import { useStrings } from './strings.ts';

function Part({ title, empty, children }: { title: string; empty: string; children: ReactNode }) {
  return (
    <Column gap={8} padding={16} role="group" aria-label={title}>
      <Text preset="label" color="textMuted">
        {title}
      </Text>
      {Children.count(children) > 0 ? children : <Text color="textFaint">{empty}</Text>}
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
  return (
    <Row align="flex-start">
      <View style={styles.bullet}>
        <Icon glyph={icon} size={16} color={color} />
      </View>
      <Column grow gap={2}>
        <Text selectable>{text}</Text>
        {note && <Row>{note}</Row>}
      </Column>
      {action}
    </Row>
  );
}

const BLOCKER_LOOKS: Record<Blocker['status'], Pick<LineProps, 'icon' | 'color'>> = {
  open: { icon: OctagonAlert, color: 'danger' },
  resolved: { icon: CircleCheck, color: 'success' },
};

/** Finished, Next and Blockers. Focus items marked done or carried over count as lines of the first two. */
export function UpdateSections({ update }: { update: Update }) {
  const t = useStrings();
  const finished = linesOf(
    withLines(
      update.finished,
      update.focusDone.map(({ text }) => text),
    ),
  );
  const next = linesOf(
    withLines(
      update.next,
      update.focusCarried.map(({ text }) => text),
    ),
  );
  const timesCarried = new Map(
    update.focusCarried.map((item) => [lineKey(item.text), item.timesCarried]),
  );

  return (
    <RowGroup>
      <Part title={t('finished')} empty={t('nothing')}>
        {finished.map((text) => (
          <Line key={text} icon={Check} color="success" text={text} />
        ))}
      </Part>
      <Part title={t('next')} empty={t('nothing')}>
        {next.map((text) => {
          const times = timesCarried.get(lineKey(text));
          return (
            <Line
              key={text}
              icon={ArrowRight}
              color="accent"
              text={text}
              note={times !== undefined && <CarriedBadge times={times} />}
            />
          );
        })}
      </Part>
      <Part title={t('blockers')} empty={t('noBlockers')}>
        {update.blockerItems.map((blocker) => (
          <Line
            key={blocker.id}
            {...BLOCKER_LOOKS[blocker.status]}
            text={blocker.text}
            note={<BlockerAge blocker={blocker} />}
            action={update.can.resolveBlockers && <ResolveButton blocker={blocker} />}
          />
        ))}
      </Part>
    </RowGroup>
  );
}

const styles = StyleSheet.create({ bullet: { paddingTop: 4 } });
