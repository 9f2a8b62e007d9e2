import type { LeaderboardEntry } from '@standup/contract/leaderboard';
import Flame from '@lucide/icons/icons/flame';
import { View } from 'react-native';
import { Avatar } from '../../ui/avatar.tsx';
import { Icon } from '../../ui/icon.tsx';
import { Column, Row } from '../../ui/stack.tsx';
import { Text } from '../../ui/text.tsx';
import { themedStyles } from '../../ui/theme.ts';
import { radius } from '../../ui/tokens.ts';
import { useStrings } from './strings.ts';

const LAST_HIGHLIGHTED_RANK = 3;

export function EntryRow({ entry, isOwn }: { entry: LeaderboardEntry; isOwn: boolean }) {
  const t = useStrings();
  const styles = useStyles();
  const { rank, name, xp, streak } = entry;
  const isHighlighted = rank <= LAST_HIGHLIGHTED_RANK && xp > 0;
  const streakText = streak ? t('streak', { count: streak }) : null;
  const summary = t(isOwn ? 'ownEntryLabel' : 'entryLabel', { rank, name, xp });

  return (
    <Row
      accessible
      role="group"
      aria-label={streakText ? `${summary}, ${streakText}` : summary}
      gap={12}
      style={[styles.row, isOwn && styles.ownRow]}
    >
      <View style={[styles.rank, isHighlighted && styles.highlightedRank]}>
        <Text preset="label" color={isHighlighted ? 'streak' : 'textMuted'} tabular>
          {xp > 0 ? rank : t('noRank')}
        </Text>
      </View>
      <Avatar name={name} />
      <Row grow wrap gap={4}>
        <Column style={styles.person}>
          <Text weight="medium" numberOfLines={2}>
            {name}
          </Text>
          <Row wrap>
            {isOwn && (
              <Text preset="label" color="accent">
                {t('you')}
              </Text>
            )}
            {streakText !== null && (
              <Row gap={4}>
                <Icon glyph={Flame} size={14} color="flame" />
                <Text preset="secondary" color="textMuted">
                  {streakText}
                </Text>
              </Row>
            )}
          </Row>
        </Column>
        <Text weight="strong" color={xp > 0 ? 'text' : 'textMuted'} tabular>
          {t('xp', { xp })}
        </Text>
      </Row>
    </Row>
  );
}

const useStyles = themedStyles((colors) => ({
  row: { minHeight: 64, paddingLeft: 12, paddingRight: 16, paddingVertical: 8 },
  // With large text, the XP wraps below the name rather than making it narrower than this.
  person: { flexGrow: 1, flexBasis: 136 },
  ownRow: { backgroundColor: colors.accentSoft },
  rank: {
    minWidth: 28,
    minHeight: 28,
    borderRadius: radius.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
  highlightedRank: { backgroundColor: colors.streakSoft },
}));
