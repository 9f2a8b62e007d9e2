import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { Column, Row } from './stack.tsx';
import { Text } from './text.tsx';
import { themedStyles, useColors } from './theme.ts';
import { radius, type Space, type Tone, tones } from './tokens.ts';

export function Card({
  tone,
  gap = 12,
  padding = 16,
  style,
  ...props
}: ViewProps & { tone?: Tone; gap?: Space; padding?: Space }) {
  const colors = useColors();
  const tint = tone && colors[tones[tone].tint];
  return (
    <Column
      {...props}
      gap={gap}
      padding={padding}
      style={[
        useStyles().card,
        tint !== undefined && { backgroundColor: tint, borderColor: tint },
        style,
      ]}
    />
  );
}

export function Divider() {
  return <View style={useStyles().divider} />;
}

/** A card of rows with hairlines between them. */
export function RowGroup({ children }: { children: ReactNode }) {
  return (
    <Card gap={0} padding={0}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={isValidElement(row) ? row.key : index}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

interface SectionProps {
  title: string;
  leading?: ReactNode;
  count?: number;
  action?: ReactNode;
  children: ReactNode;
}

export function Section({ title, leading, count, action, children }: SectionProps) {
  return (
    <Column gap={8} role="group" aria-label={title}>
      <Row wrap={!!action} style={useStyles().sectionTitle}>
        {leading}
        <Text preset="label" color="textMuted" headingLevel={2}>
          {title}
        </Text>
        <Text preset="label" color="textFaint" weight="medium" tabular grow>
          {count}
        </Text>
        {action}
      </Row>
      {children}
    </Column>
  );
}

const useStyles = themedStyles((colors) => ({
  card: {
    backgroundColor: colors.surface,
    borderColor: colors.hairline,
    borderWidth: StyleSheet.hairlineWidth,
    borderRadius: radius.card,
    overflow: 'hidden',
  },
  divider: { height: StyleSheet.hairlineWidth, backgroundColor: colors.hairline },
  sectionTitle: { paddingHorizontal: 4, rowGap: 0 },
}));
