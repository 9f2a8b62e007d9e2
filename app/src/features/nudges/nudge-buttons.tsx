import type { BoardRow } from '@standup/contract/board';
import BellRing from '@lucide/icons/icons/bell-ring';
import { StyleSheet } from 'react-native';
import { Button } from '../../ui/button.tsx';
import { Text } from '../../ui/text.tsx';
import { useStrings } from './strings.ts';
import type { Nudges } from './use-nudges.ts';

export function NudgeButton({ row, nudges }: { row: BoardRow; nudges: Nudges }) {
  const t = useStrings();
  if (nudges.isNudged(row)) {
    return (
      <Text preset="caption" color="textFaint" style={styles.nudged}>
        {t('nudged')}
      </Text>
    );
  }
  if (!nudges.canNudge(row)) return null;
  return (
    <Button
      small
      kind="quiet"
      label={t('nudge')}
      aria-label={t('nudgePerson', { name: row.name })}
      disabled={nudges.isDisabled}
      onPress={() => nudges.nudgeMember(row.userId)}
      style={styles.rowButton}
    />
  );
}

/** Renders nothing unless several of `rows` can be nudged. */
export function NudgeAllButton({ rows, nudges }: { rows: BoardRow[]; nudges: Nudges }) {
  const t = useStrings();
  if (rows.filter(nudges.canNudge).length < 2) return null;
  return (
    <Button
      small
      kind="quiet"
      icon={BellRing}
      label={t('nudgeAll')}
      disabled={nudges.isDisabled}
      onPress={nudges.nudgeAll}
      style={styles.headerButton}
    />
  );
}

const styles = StyleSheet.create({
  nudged: { marginRight: 16 },
  rowButton: { marginLeft: -16, marginRight: 4 },
  // Keeps the layout from shifting when the button appears or disappears.
  headerButton: { marginVertical: -15 },
});
