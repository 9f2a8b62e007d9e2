import type { FocusItem, FocusMark } from '@standup/contract/focus';
import Check from '@lucide/icons/icons/check';
import Redo2 from '@lucide/icons/icons/redo-2';
import { StyleSheet } from 'react-native';
import { RowGroup, Section } from '../../ui/card.tsx';
import { Chip } from '../../ui/chip.tsx';
import { Row } from '../../ui/stack.tsx';
import { Text } from '../../ui/text.tsx';
import { useStrings } from './strings.ts';

interface Props {
  items: FocusItem[];
  value: FocusMark[];
  onChange: (marks: FocusMark[]) => void;
}

export function FocusMarks({ items, value: marks, onChange }: Props) {
  const t = useStrings();
  if (items.length === 0) return null;
  return (
    <Section title={t('focus')}>
      <RowGroup>
        {items.map(({ id, text, state: stored }) => {
          const state = marks.find((mark) => mark.id === id)?.state ?? stored;
          const toggle = (pressed: FocusMark['state']) => ({
            checked: state === pressed,
            onPress: () =>
              onChange([
                ...marks.filter((mark) => mark.id !== id),
                { id, state: state === pressed ? 'open' : pressed },
              ]),
          });
          return (
            <Row key={id} wrap gap={0} role="group" aria-label={text} style={styles.row}>
              <Text weight="medium" style={styles.text}>
                {text}
              </Text>
              <Row wrap style={styles.choices}>
                <Chip label={t('done')} icon={Check} tone="success" {...toggle('done')} />
                <Chip label={t('carryOver')} icon={Redo2} {...toggle('carried')} />
              </Row>
            </Row>
          );
        })}
      </RowGroup>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: 16, paddingVertical: 8, columnGap: 12 },
  // The choices drop under the text when both do not fit on a line.
  text: { flexGrow: 1, flexBasis: 240, paddingVertical: 4 },
  choices: { flexShrink: 1, rowGap: 0 },
});
