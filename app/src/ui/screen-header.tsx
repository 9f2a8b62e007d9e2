import {
  StackActions,
  useNavigation,
  useNavigationState,
  useRoute,
} from '@react-navigation/native';
import ArrowLeft from '@lucide/icons/icons/arrow-left';
import X from '@lucide/icons/icons/x';
import { createContext, type ReactNode, startTransition, use, useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton } from './button.tsx';
import { Column, Row } from './stack.tsx';
import { useUiStrings } from './strings.ts';
import { Text } from './text.tsx';
import { MAX_HEADER_TEXT_SCALE } from './tokens.ts';
import { useAndroidBackButton } from './use-android-back-button.ts';
import { useLayout } from './use-layout.ts';
import { useTextScale } from './use-text-scale';

// Actions that would leave the title less than this wrap to a second line.
const MIN_TITLE_WIDTH = 80;

export interface HeaderProps {
  title: string;
  /** The browser's title, where the heading would make a poor one. */
  documentTitle?: string;
  overline?: string;
  subtitle?: string;
  actions?: ReactNode;
  /** Shows Close in place of Back. */
  onClose?: () => void;
}

/** Set for the detail of `Panes`. It has a way back only while it covers the list. */
export const DetailContext = createContext<{ back: (() => void) | null } | null>(null);

/** Leaves this screen, and with it the copies that opening details on a narrow window pushed. */
function useBack(): (() => void) | null {
  const navigation = useNavigation();
  const { key, name } = useRoute();
  // The sidebar lists all that is under More, so there is no need to go back to that list.
  const unfolded = useLayout().navigation === 'sidebar';
  const depth = useNavigationState(({ routes }) => {
    const own = routes.findIndex((route) => route.key === key);
    let first = own;
    while (routes[first - 1]?.name === name) first--;
    const besideSidebar = unfolded && routes[first - 1]?.name === 'More';
    return first > 0 && !besideSidebar ? own - first + 1 : 0;
  });
  return depth > 0 ? () => navigation.dispatch(StackActions.pop(depth)) : null;
}

export function ScreenHeader({
  title,
  documentTitle = title,
  overline,
  subtitle,
  actions,
  onClose,
}: HeaderProps) {
  const t = useUiStrings();
  const navigation = useNavigation();
  const detail = use(DetailContext);
  const stackBack = useBack();
  const back = onClose ?? (detail ? detail.back : stackBack);
  const isBesideList = detail?.back === null;
  const titleMinWidth = MIN_TITLE_WIDTH * useTextScale();
  useAndroidBackButton(onClose ?? detail?.back);

  useEffect(() => {
    // A transition, because the navigator renders again, which would delay the screen's paint.
    if (!isBesideList) startTransition(() => navigation.setOptions({ title: documentTitle }));
  }, [navigation, documentTitle, isBesideList]);

  return (
    <Row wrap gap={4} style={[styles.header, back && styles.withBack]}>
      {back && (
        <IconButton
          label={t(onClose ? 'close' : 'back')}
          icon={onClose ? X : ArrowLeft}
          color="text"
          onPress={back}
        />
      )}
      <Column grow style={{ minWidth: titleMinWidth }}>
        {!!overline && (
          <Text
            preset="secondary"
            weight="medium"
            color="textMuted"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_HEADER_TEXT_SCALE}
          >
            {overline}
          </Text>
        )}
        <Text
          preset={back || detail ? 'heading' : 'title'}
          headingLevel={isBesideList ? 2 : 1}
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_HEADER_TEXT_SCALE}
        >
          {title}
        </Text>
        {!!subtitle && (
          <Text
            preset="secondary"
            color="textMuted"
            numberOfLines={2}
            maxFontSizeMultiplier={MAX_HEADER_TEXT_SCALE}
          >
            {subtitle}
          </Text>
        )}
      </Column>
      {!!actions && (
        <Row wrap gap={4} justify="flex-end" style={styles.actions}>
          {actions}
        </Row>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { alignContent: 'center', minHeight: 72, paddingHorizontal: 16, paddingVertical: 12 },
  actions: { marginLeft: 'auto', maxWidth: '100%' },
  withBack: { paddingLeft: 4 },
});
