import {
  BottomTabBarHeightCallbackContext,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import { CommonActions } from '@react-navigation/native';
import { use } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useMe } from '../data/use-me.ts';
import { Logo } from '../ui/logo.tsx';
import { Column, Row } from '../ui/stack.tsx';
import { Text } from '../ui/text.tsx';
import { themedStyles } from '../ui/theme.ts';
import { useLayout } from '../ui/use-layout.ts';
import { moreFor, tabsFor } from './destinations.ts';
import { Identity } from './identity.tsx';
import { NavigationItem } from './navigation-item.tsx';
import { useStrings } from './strings.ts';

/** One set of destinations, drawn as bottom tabs, a rail, or a sidebar with More unfolded. */
export function NavigationBar({
  state,
  navigation,
}: Pick<BottomTabBarProps, 'state' | 'navigation'>) {
  const t = useStrings();
  const styles = useStyles();
  const me = useMe();
  const insets = useSafeAreaInsets();
  const { navigation: shape, twoPanes: hasRoomForLogo } = useLayout();
  const reportHeight = use(BottomTabBarHeightCallbackContext);
  const current = state.routes[state.index];
  const openUnderMore =
    current?.name === 'more' && current.state?.routes.find(({ name }) => name !== 'More')?.name;

  function openTab(tab: string) {
    // On the tab that is already open, this takes its stack back to the first screen.
    navigation.emit({
      type: 'tabPress',
      target: state.routes.find(({ name }) => name === tab)?.key,
      canPreventDefault: true,
    });
    if (current?.name !== tab) navigation.navigate(tab);
  }

  function openUnfolded(screen: string) {
    const stack = { routes: [{ name: 'More' }, { name: screen }] };
    const routes = state.routes.map((route) =>
      route.name === 'more' ? { ...route, state: stack } : route,
    );
    navigation.dispatch(CommonActions.reset({ ...state, routes }));
    navigation.navigate('more');
  }

  const tabs = tabsFor(me)
    .filter(({ tab }) => shape !== 'sidebar' || tab !== 'more')
    .map(({ tab, label, icon }) => (
      <NavigationItem
        key={tab}
        shape={shape}
        label={t(label)}
        icon={icon}
        current={current?.name === tab}
        onPress={() => openTab(tab)}
      />
    ));

  return (
    <View
      role="navigation"
      aria-label={t('mainNavigation')}
      onLayout={(event) => reportHeight?.(shape === 'tabs' ? event.nativeEvent.layout.height : 0)}
      style={[styles.bar, styles[shape], { paddingBottom: insets.bottom }]}
    >
      {shape === 'tabs' ? (
        tabs
      ) : (
        <ScrollView contentContainerStyle={styles.upright}>
          {hasRoomForLogo && (
            <Row gap={12} padding={8} justify={shape === 'rail' ? 'center' : undefined}>
              <Logo size={shape === 'rail' ? 36 : 28} />
              {shape === 'sidebar' && <Text weight="strong">{t('appName')}</Text>}
            </Row>
          )}
          <Column>{tabs}</Column>
          {shape === 'sidebar' && (
            <>
              {moreFor(me).map((group) => (
                <Column key={group[0]?.screen}>
                  {group.map(({ screen, label, icon }) => (
                    <NavigationItem
                      key={screen}
                      shape={shape}
                      label={t(label)}
                      icon={icon}
                      current={openUnderMore === screen}
                      onPress={() => openUnfolded(screen)}
                    />
                  ))}
                </Column>
              ))}
              <Column padding={8} style={styles.identity}>
                <Identity size={32} />
              </Column>
            </>
          )}
        </ScrollView>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: { backgroundColor: colors.surface, borderColor: colors.hairline },
  tabs: { flexDirection: 'row', borderTopWidth: StyleSheet.hairlineWidth },
  rail: { width: 96, borderRightWidth: StyleSheet.hairlineWidth },
  sidebar: { width: 240, borderRightWidth: StyleSheet.hairlineWidth },
  upright: { flexGrow: 1, padding: 8, paddingTop: 12, gap: 12 },
  identity: { marginTop: 'auto' },
}));
