import { isValidElement, type ReactNode, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { DetailContext } from './screen-header.tsx';
import { SetIsEmptyContext } from './states.tsx';
import { themedStyles } from './theme.ts';
import { useLayout } from './use-layout.ts';
import { usePaneFocus } from './focus/use-pane-focus';
import { useTextScale } from './use-text-scale';

interface Props {
  list: ReactNode;
  /** A `Screen`, like `list`. Its `key` identifies the selection. */
  detail: ReactNode;
  /** Shown in place of the detail while the list has rows and none is selected. */
  placeholder: ReactNode;
  /** Gives the list the remaining width and the detail the fixed one, for a list that is a table. */
  wideList?: boolean;
  onCloseDetail: () => void;
}

/** The detail stays mounted at every width, so folding or rotating keeps its input state. */
export function Panes({ list, detail, placeholder, wideList, onCloseDetail }: Props) {
  const styles = useStyles();
  const { twoPanes, listWidth } = useLayout();
  const [isListEmpty, setIsListEmpty] = useState(false);
  const listRef = useRef<View>(null);
  const detailRef = useRef<View>(null);
  usePaneFocus({ listRef, detailRef, detailKey: isValidElement(detail) ? detail.key : null });

  const scaledWidth = { width: listWidth * Math.max(1, useTextScale()), maxWidth: '50%' } as const;
  const listStyle = twoPanes && !wideList ? scaledWidth : styles.fill;
  const detailStyle = twoPanes && wideList ? { width: listWidth } : styles.fill;
  return (
    <View style={styles.panes}>
      {(twoPanes || !detail) && (
        <View ref={listRef} style={[listStyle, twoPanes && styles.list]}>
          <SetIsEmptyContext value={setIsListEmpty}>{list}</SetIsEmptyContext>
        </View>
      )}
      {(twoPanes || !!detail) && (
        <View ref={detailRef} style={detailStyle}>
          <DetailContext value={{ back: twoPanes ? null : onCloseDetail }}>
            {detail || (!isListEmpty && placeholder)}
          </DetailContext>
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  panes: { flex: 1, flexDirection: 'row', backgroundColor: colors.canvas },
  list: { borderRightWidth: StyleSheet.hairlineWidth, borderColor: colors.hairline },
  fill: { flex: 1 },
}));
