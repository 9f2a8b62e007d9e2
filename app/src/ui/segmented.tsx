import { View } from 'react-native';
import { Row } from './stack.tsx';
import { Tappable } from './tappable.tsx';
import { Text } from './text.tsx';
import { themedStyles } from './theme.ts';
import { radius, TOUCH_TARGET } from './tokens.ts';

interface Props<Value> {
  label: string;
  options: readonly { value: Value; label: string; count?: number }[];
  value: Value | null;
  onChange: (value: Value) => void;
}

export function Segmented<Value extends string>({ label, options, value, onChange }: Props<Value>) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Tappable
            key={option.value}
            role="radio"
            aria-checked={chosen}
            pressedGround="hairline"
            onPress={() => onChange(option.value)}
            style={styles.segment}
          >
            <Row gap={4} justify="center" style={[styles.face, chosen && styles.chosen]}>
              <Text preset="label" color={chosen ? 'text' : 'textMuted'} center>
                {option.label}
              </Text>
              {option.count !== undefined && (
                <Text preset="caption" color={chosen ? 'accent' : 'textMuted'} tabular>
                  {option.count}
                </Text>
              )}
            </Row>
          </Tappable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: radius.control,
    backgroundColor: colors.fill,
  },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    maxWidth: '100%',
    minHeight: TOUCH_TARGET,
    padding: 3,
    borderRadius: radius.control,
  },
  face: {
    flexGrow: 1,
    paddingHorizontal: 4,
    borderRadius: radius.control - 2,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  chosen: { backgroundColor: colors.surface, borderColor: colors.hairline },
}));
