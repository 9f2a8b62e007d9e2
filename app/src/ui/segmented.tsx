import { RadioGroup } from './radio-group.tsx';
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
    <RadioGroup label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Tappable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            pressedGround="hairline"
            onPress={() => onChange(option.value)}
            style={styles.segment}
          >
            <Row gap={4} justify="center" style={[styles.face, isSelected && styles.selected]}>
              <Text
                preset="label"
                color={isSelected ? 'text' : 'textMuted'}
                center
                numberOfLines={2}
              >
                {option.label}
              </Text>
              {option.count !== undefined && (
                <Text preset="caption" color={isSelected ? 'accent' : 'textMuted'} tabular>
                  {option.count}
                </Text>
              )}
            </Row>
          </Tappable>
        );
      })}
    </RadioGroup>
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
    // A long label leaves room for a short one beside it.
    maxWidth: '78%',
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
  selected: { backgroundColor: colors.thumb, borderColor: colors.hairline },
}));
