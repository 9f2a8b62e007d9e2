import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { DetailContext } from './screen-header.tsx';
import { themedStyles } from './theme.ts';
import { useLayout } from './use-layout.ts';

interface Props {
  /** Each of these is a `Screen`. Without a detail, wide windows show the placeholder. */
  list: ReactNode;
  detail: ReactNode;
  placeholder: ReactNode;
  /** Gives the list the remaining width and the detail the fixed one, for a list that is a table. */
  wideList?: boolean;
  onCloseDetail: () => void;
}

/** The detail stays mounted at every width, so folding or rotating keeps its input state. */
export function Panes({ list, detail, placeholder, wideList, onCloseDetail }: Props) {
  const styles = useStyles();
  const { twoPanes, listWidth } = useLayout();
  const fixedWidth = { width: listWidth };
  const listStyle = twoPanes && !wideList ? fixedWidth : styles.fill;
  const detailStyle = twoPanes && wideList ? fixedWidth : styles.fill;
  return (
    <View style={styles.panes}>
      {(twoPanes || !detail) && <View style={[listStyle, twoPanes && styles.list]}>{list}</View>}
      {(twoPanes || !!detail) && (
        <View style={detailStyle}>
          <DetailContext value={{ back: twoPanes ? null : onCloseDetail }}>
            {detail || placeholder}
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
