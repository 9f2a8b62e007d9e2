import ChevronLeft from '@lucide/icons/icons/chevron-left';
import ChevronRight from '@lucide/icons/icons/chevron-right';
import { StyleSheet, View } from 'react-native';
import { Button, IconButton } from './button.tsx';
import type { Glyph } from './icon.tsx';
import { Row } from './stack.tsx';
import { Text } from './text.tsx';
import { themedStyles } from './theme.ts';
import { radius } from './tokens.ts';

interface Props {
  text: string;
  previousLabel: string;
  nextLabel: string;
  onStep: (step: 1 | -1) => void;
  atEnd?: boolean;
  /** Makes the text a button. */
  opens?: { label: string; icon: Glyph; onPress: () => void };
}

export function Stepper({ text, previousLabel, nextLabel, onStep, atEnd, opens }: Props) {
  const styles = useStyles();
  return (
    <View style={styles.stepper}>
      <Row gap={0} style={styles.content}>
        <IconButton label={previousLabel} icon={ChevronLeft} onPress={() => onStep(-1)} />
        {opens ? (
          <Button
            small
            ground="clear"
            pressedGround="fill"
            label={text}
            aria-label={`${opens.label}: ${text}`}
            icon={opens.icon}
            onPress={opens.onPress}
            style={styles.middle}
          />
        ) : (
          <Text preset="secondary" weight="strong" tabular center grow aria-live="polite">
            {text}
          </Text>
        )}
        <IconButton
          label={nextLabel}
          icon={ChevronRight}
          disabled={atEnd}
          onPress={() => onStep(1)}
        />
      </Row>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  stepper: {
    borderRadius: radius.control,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.hairline,
    backgroundColor: colors.surface,
  },
  // Overlaps the border, so that a stepper is as tall as the controls beside it.
  content: { marginVertical: -StyleSheet.hairlineWidth },
  middle: { flex: 1, paddingHorizontal: 0 },
}));
