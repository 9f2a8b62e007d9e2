import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { type ReactNode, use, useEffect, useState } from 'react';
import { Platform, RefreshControl, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { DialogMarginContext } from './dialog-frame.tsx';
import { KeyboardAvoidingView, KeyboardAwareScrollView, KeyboardStickyView } from './keyboard';
import { marginScrollProps } from './margin-scroll';
import { type HeaderProps, ScreenHeader } from './screen-header.tsx';
import { themedStyles, useColors } from './theme.ts';
import { READING_WIDTH } from './tokens.ts';

interface Props extends HeaderProps {
  /** Stays under the header, such as a search field or segments. */
  toolbar?: ReactNode;
  /** Stays at the foot, and rides above the keyboard. */
  footer?: ReactNode;
  /** False where the content scrolls by itself, as a long list does. It then gets no padding. */
  scroll?: boolean;
  maxWidth?: number;
  onRefresh?: () => Promise<unknown>;
  children?: ReactNode;
}

// While offline, a refetch stays pending until the connection returns.
const REFRESH_SPINNER_TIMEOUT_MS = 5000;

/** Pull to refresh, for a scroll view's `refreshControl`. */
export function useRefreshControl(onRefresh: (() => Promise<unknown>) | undefined) {
  const colors = useColors();
  const [refreshing, setRefreshing] = useState(false);
  useEffect(() => {
    if (!refreshing) return;
    const timer = setTimeout(() => setRefreshing(false), REFRESH_SPINNER_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [refreshing]);

  if (!onRefresh || Platform.OS === 'web') return undefined;
  const handleRefresh = () => {
    setRefreshing(true);
    void onRefresh().finally(() => setRefreshing(false));
  };
  return (
    <RefreshControl
      refreshing={refreshing}
      onRefresh={handleRefresh}
      colors={[colors.accent]}
      progressBackgroundColor={colors.raised}
    />
  );
}

/** Every screen and pane: it owns the header, the title, the insets, scrolling and the keyboard. */
export function Screen({
  toolbar,
  footer,
  scroll = true,
  maxWidth = READING_WIDTH,
  onRefresh,
  children,
  ...header
}: Props) {
  const styles = useStyles();
  const refreshControl = useRefreshControl(onRefresh);
  const tabBarHeight = use(BottomTabBarHeightContext) ?? 0;
  const distanceToWindowBottom = tabBarHeight + use(DialogMarginContext);
  const paddingBottom = Math.max(0, useSafeAreaInsets().bottom - distanceToWindowBottom);
  const [footerHeight, setFooterHeight] = useState(0);
  const column = [styles.column, { maxWidth: maxWidth + 32 }];

  const footerBar = footer && (
    <View
      style={styles.footer}
      onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
    >
      <View style={[column, styles.footerContent]}>{footer}</View>
    </View>
  );

  return (
    <View style={[styles.screen, { paddingBottom }]}>
      <View style={column}>
        <ScreenHeader {...header} />
        {toolbar && <View style={styles.toolbar}>{toolbar}</View>}
      </View>
      {scroll ? (
        <>
          <KeyboardAwareScrollView
            bottomOffset={footerHeight + 24}
            keyboardShouldPersistTaps="handled"
            keyboardDismissMode="interactive"
            refreshControl={refreshControl}
            tabIndex={Platform.select({ web: 0 as const })}
            contentContainerStyle={[column, styles.content]}
          >
            {children}
          </KeyboardAwareScrollView>
          <KeyboardStickyView offset={{ opened: distanceToWindowBottom + paddingBottom }}>
            {footerBar}
          </KeyboardStickyView>
        </>
      ) : (
        <KeyboardAvoidingView
          behavior="padding"
          automaticOffset
          {...marginScrollProps}
          style={styles.fill}
        >
          <View style={[column, styles.fill]}>{children}</View>
          {footerBar}
        </KeyboardAvoidingView>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.canvas },
  fill: { flex: 1 },
  column: { width: '100%', alignSelf: 'center' },
  toolbar: { paddingHorizontal: 16, paddingBottom: 12, gap: 8 },
  content: { flexGrow: 1, padding: 16, paddingTop: 4, paddingBottom: 32, gap: 24 },
  footer: {
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: colors.hairline,
    backgroundColor: colors.canvas,
  },
  footerContent: { paddingHorizontal: 16, paddingVertical: 8, gap: 8 },
}));
