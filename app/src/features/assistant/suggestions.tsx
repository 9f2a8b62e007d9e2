import ArrowUpRight from '@lucide/icons/icons/arrow-up-right';
import MessageCircleQuestionMark from '@lucide/icons/icons/message-circle-question-mark';
import { ScrollView, StyleSheet } from 'react-native';
import { RowGroup, Section } from '../../ui/card.tsx';
import { ChipScroller } from '../../ui/chip-scroller.tsx';
import { Chip } from '../../ui/chip.tsx';
import { Icon, IconTile } from '../../ui/icon.tsx';
import { ListRow } from '../../ui/list-row.tsx';
import { Column, Row } from '../../ui/stack.tsx';
import { Text } from '../../ui/text.tsx';
import { useStrings } from './strings.ts';

interface Props {
  suggestions: string[];
  disabled: boolean;
  onAsk: (text: string) => void;
}

/** Fills the screen while the history is empty. */
export function SuggestionList({ suggestions, disabled, onAsk }: Props) {
  const t = useStrings();
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.list}>
      <Row gap={12}>
        <IconTile glyph={MessageCircleQuestionMark} tone="accent" size={48} />
        <Column grow>
          <Text weight="strong">{t('welcome')}</Text>
          <Text preset="secondary" color="textMuted">
            {t('welcomeDetail')}
          </Text>
        </Column>
      </Row>
      <Section title={t('suggestions')}>
        <RowGroup>
          {suggestions.map((text) => (
            <ListRow
              key={text}
              title={text}
              trailing={<Icon glyph={ArrowUpRight} size={18} color="outline" />}
              disabled={disabled}
              onPress={() => onAsk(text)}
            />
          ))}
        </RowGroup>
      </Section>
    </ScrollView>
  );
}

/** One scrolling row above the question field, once there is a history. */
export function SuggestionChips({ suggestions, disabled, onAsk }: Props) {
  const t = useStrings();
  return (
    <ChipScroller label={t('suggestions')}>
      {suggestions.map((text) => (
        <Chip key={text} label={text} disabled={disabled} onPress={() => onAsk(text)} />
      ))}
    </ChipScroller>
  );
}

const styles = StyleSheet.create({ list: { padding: 16, paddingTop: 4, gap: 24 } });
