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
  onCloseDetail: () => void;
}

/** The detail keeps its place in the tree at every width, so folding or rotating loses nothing typed. */
export function Panes({ list, detail, placeholder, onCloseDetail }: Props) {
  const styles = useStyles();
  const { twoPanes, listWidth } = useLayout();
  return (
    <View style={styles.panes}>
      {(twoPanes || !detail) && (
        <View style={twoPanes ? [styles.list, { width: listWidth }] : styles.fill}>{list}</View>
      )}
      {(twoPanes || !!detail) && (
        <View style={styles.fill}>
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
