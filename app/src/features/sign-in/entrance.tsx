import { type ReactNode, useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { useNavigator } from '../../navigation/hooks.ts';
import { IsInNarrowColumnContext } from '../../ui/button-group.tsx';
import { KeyboardAwareScrollView } from '../../ui/keyboard';
import { Logo } from '../../ui/logo.tsx';
import { Column } from '../../ui/stack.tsx';
import { Text } from '../../ui/text.tsx';

/** The frame of every step before Home. */
export function Entrance({
  title,
  lead,
  children,
}: {
  title: string;
  lead: string;
  children: ReactNode;
}) {
  const navigation = useNavigator();
  useEffect(() => navigation.setOptions({ title }), [navigation, title]);

  return (
    <KeyboardAwareScrollView
      bottomOffset={96}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.stage}
    >
      <Column gap={32} role="main" style={styles.column}>
        <Column gap={24}>
          <Logo size={48} />
          <Column gap={4}>
            <Text preset="title" headingLevel={1} numberOfLines={3}>
              {title}
            </Text>
            <Text color="textMuted">{lead}</Text>
          </Column>
        </Column>
        <IsInNarrowColumnContext value>
          <Column gap={16}>{children}</Column>
        </IsInNarrowColumnContext>
      </Column>
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  stage: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: 24,
    paddingBottom: 48,
  },
  column: { width: '100%', maxWidth: 380 },
});
