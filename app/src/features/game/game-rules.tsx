import type { Link, Shape } from '@standup/domain/puzzle';
import { Platform, StyleSheet } from 'react-native';
import { Card, Section } from '../../ui/card.tsx';
import { Row } from '../../ui/stack.tsx';
import { Text } from '../../ui/text.tsx';
import { useLayout } from '../../ui/use-layout.ts';
import { useStrings } from './strings.ts';
import { LinkSymbol, ShapeSymbol } from './symbols.tsx';

function Rule({ example, text }: { example: (Shape | Link['relation'])[]; text: string }) {
  return (
    <Row gap={12}>
      <Row gap={2} justify="center" wrap style={styles.example}>
        {example.map((symbol, index) =>
          symbol === 'same' || symbol === 'different' ? (
            <LinkSymbol key={index} relation={symbol} />
          ) : (
            <ShapeSymbol key={index} shape={symbol} size={18} />
          ),
        )}
      </Row>
      <Text preset="secondary" grow>
        {text}
      </Text>
    </Row>
  );
}

export function GameRules() {
  const t = useStrings();
  const showsKeyboardHelp = useLayout().twoPanes && Platform.OS === 'web';
  return (
    <Section title={t('howToPlay')}>
      <Card gap={16}>
        <Rule
          example={['circle', 'diamond', 'circle', 'diamond', 'circle', 'diamond']}
          text={t('balanceRule')}
        />
        <Rule example={['circle', 'circle', 'diamond']} text={t('tripleRule')} />
        <Rule example={['diamond', 'same', 'diamond']} text={t('sameRule')} />
        <Rule example={['circle', 'different', 'diamond']} text={t('differentRule')} />
        <Text preset="secondary" color="textMuted">
          {t('noGuessing')} {showsKeyboardHelp && t('keyboardHelp')}
        </Text>
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({ example: { width: 64 } });
