import { type AssistantMessage, LIST_BULLET, type ScreenLink } from '@standup/contract/assistant';
import { CommonActions } from '@react-navigation/native';
import ArrowRight from '@lucide/icons/icons/arrow-right';
import { View } from 'react-native';
import { useNavigator } from '../../navigation/hooks.ts';
import { isolateRightToLeft } from '../../ui/bidi.ts';
import { Card, Divider } from '../../ui/card.tsx';
import { Icon } from '../../ui/icon.tsx';
import { Column, Row } from '../../ui/stack.tsx';
import { Tappable } from '../../ui/tappable.tsx';
import { Text } from '../../ui/text.tsx';
import { themedStyles } from '../../ui/theme.ts';
import { radius, TOUCH_TARGET } from '../../ui/tokens.ts';
import { useStrings } from './strings.ts';

const BEFORE_FINAL_BRACKETS = /(?=\([^()]*\)$)/;

export function QuestionBubble({ text }: { text: string }) {
  return (
    <View style={useStyles().question}>
      <Text selectable>{text}</Text>
    </View>
  );
}

function AnswerLine({ line }: { line: string }) {
  if (!line.startsWith(LIST_BULLET)) {
    return (
      <Text selectable weight={line.endsWith(':') ? 'medium' : undefined}>
        {line}
      </Text>
    );
  }
  const [item, details] = line.slice(LIST_BULLET.length).split(BEFORE_FINAL_BRACKETS);
  return (
    <Row gap={4} align="flex-start">
      <Text color="textFaint" aria-hidden>
        {LIST_BULLET}
      </Text>
      <Text selectable grow>
        {item}
        {details !== undefined && (
          <Text preset="secondary" color="textMuted">
            {details}
          </Text>
        )}
      </Text>
    </Row>
  );
}

function AnswerLink({ link: { screen, params } }: { link: ScreenLink }) {
  const t = useStrings();
  const styles = useStyles();
  const navigation = useNavigator();
  return (
    <>
      <Divider />
      <Tappable
        onPress={() => navigation.dispatch(CommonActions.navigate(screen, params))}
        style={styles.link}
      >
        <Text preset="secondary" weight="strong" color="accent">
          {t(`open${screen}`)}
        </Text>
        <Icon glyph={ArrowRight} size={16} color="accent" />
      </Tappable>
    </>
  );
}

export function AnswerBubble({ answer, link }: Pick<AssistantMessage, 'answer' | 'link'>) {
  return (
    <Card gap={0} padding={0} style={useStyles().answer}>
      <Column gap={4} padding={12}>
        {isolateRightToLeft(answer)
          .split('\n')
          .map((line, index) => (
            <AnswerLine key={index} line={line} />
          ))}
      </Column>
      {link && <AnswerLink link={link} />}
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  question: {
    alignSelf: 'flex-end',
    maxWidth: '85%',
    paddingHorizontal: 12,
    paddingVertical: 8,
    borderRadius: radius.card,
    borderBottomRightRadius: radius.badge,
    backgroundColor: colors.accentSoft,
  },
  answer: {
    alignSelf: 'flex-start',
    width: '92%',
    maxWidth: 520,
    borderTopLeftRadius: radius.badge,
  },
  link: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 12,
  },
}));
