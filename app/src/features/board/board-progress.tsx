import type { Board } from '@standup/contract/board';
import OctagonAlert from '@lucide/icons/icons/octagon-exclamation-point';
import { StyleSheet, View } from 'react-native';
import { useNavigator } from '../../navigation/hooks.ts';
import { Chip } from '../../ui/chip.tsx';
import { Column, Row } from '../../ui/stack.tsx';
import { Text } from '../../ui/text.tsx';
import { useColors } from '../../ui/theme.ts';
import { radius } from '../../ui/tokens.ts';
import { STATUS_LOOKS } from '../attendance/status-badge.tsx';
import { useStrings } from './strings.ts';

export const GROUP_LOOKS = {
  onTime: STATUS_LOOKS.on_time,
  late: STATUS_LOOKS.late,
  notPosted: STATUS_LOOKS.pending,
  off: STATUS_LOOKS.off,
};

const SEGMENTS = [
  { group: 'onTime', color: 'successSolid' },
  { group: 'late', color: 'warningSolid' },
  { group: 'notPosted', color: 'hairline' },
] as const;

export function BoardProgress({ board }: { board: Board }) {
  const t = useStrings();
  const colors = useColors();
  const navigation = useNavigator();
  const posted = board.onTime.length + board.late.length;
  const expected = posted + board.notPosted.length;
  const count = board.openBlockers;

  return (
    <Column gap={4}>
      <Row wrap gap={0} justify="space-between">
        <Text weight="strong" tabular>
          {expected > 0 ? t('progress', { posted, expected }) : t('nobodyDue')}
        </Text>
        {count !== null && (
          <Chip
            label={t('blockers', { count })}
            icon={OctagonAlert}
            tone={count > 0 ? 'danger' : undefined}
            onPress={() => navigation.navigate('Blockers', { of: board.team.id })}
          />
        )}
      </Row>
      <Row gap={2} aria-hidden>
        {SEGMENTS.filter(({ group }) => board[group].length > 0).map(({ group, color }) => (
          <View
            key={group}
            style={[styles.segment, { flex: board[group].length, backgroundColor: colors[color] }]}
          />
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({ segment: { height: 6, borderRadius: radius.round } });
