import type { Leaderboard, LeaderboardEntry } from '@standup/contract/leaderboard';
import { StyleSheet } from 'react-native';
import { Card } from '../../ui/card.tsx';
import { Column, Row } from '../../ui/stack.tsx';
import { Text } from '../../ui/text.tsx';
import { useStrings } from './strings.ts';

interface Props {
  leaderboard: Leaderboard;
  ownEntry: LeaderboardEntry;
}

export function OwnRankCard({ leaderboard: { team, entries }, ownEntry }: Props) {
  const t = useStrings();
  const nextEntry = entries.filter(({ xp }) => xp > ownEntry.xp).at(-1);
  const isTied = entries.filter(({ xp }) => xp === ownEntry.xp).length > 1;

  return (
    <Card>
      <Row gap={12} wrap>
        <Text preset="display">
          {ownEntry.xp > 0 ? t('ownRank', { rank: ownEntry.rank }) : t('noRank')}
        </Text>
        <Column style={styles.summary}>
          <Text preset="label">{t('outOf', { count: entries.length, team: team.name })}</Text>
          <Text preset="secondary" color="textMuted">
            {nextEntry
              ? t('behindNext', { xp: nextEntry.xp - ownEntry.xp, rank: nextEntry.rank })
              : t(isTied ? 'inJointFirst' : 'inFirst')}
          </Text>
        </Column>
        <Text preset="heading" color="streak" tabular>
          {t('xp', { xp: ownEntry.xp })}
        </Text>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  // Sized by its content, so that with large text it wraps onto a line of its own.
  summary: { flexGrow: 1, flexShrink: 1 },
});
