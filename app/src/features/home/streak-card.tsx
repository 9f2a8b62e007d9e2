import type { Home } from '@standup/contract/home';
import { formatInteger } from '@standup/domain/number-text';
import Check from '@lucide/icons/icons/check';
import Flame from '@lucide/icons/icons/flame';
import { View } from 'react-native';
import { Card } from '../../ui/card.tsx';
import { formatDate } from '../../ui/dates.ts';
import { Icon } from '../../ui/icon.tsx';
import { Column, Row } from '../../ui/stack.tsx';
import { Text } from '../../ui/text.tsx';
import { themedStyles } from '../../ui/theme.ts';
import { radius } from '../../ui/tokens.ts';
import { STATUS_LOOKS } from '../attendance/status-badge.tsx';
import { useAttendanceStrings } from '../attendance/strings.ts';
import { useStrings } from './strings.ts';
import type { Today } from './today.ts';
import { XpGained } from './xp-gained.tsx';

function DayDot({
  date,
  status,
  timing,
  isToday,
}: Home['recentDays'][number] & { isToday: boolean }) {
  const words = useAttendanceStrings();
  const styles = useStyles();
  const standing = timing ?? status;
  const onTime = standing === 'on_time';
  return (
    <Column
      gap={4}
      align="center"
      accessible
      role="img"
      aria-label={`${formatDate(date, 'weekday')}: ${words(standing)}`}
    >
      <View style={[styles.dot, onTime && styles.lit, standing === 'pending' && styles.waiting]}>
        {standing !== 'pending' && (
          <Icon
            glyph={onTime ? Check : STATUS_LOOKS[standing].icon}
            size={onTime ? 18 : 14}
            color={onTime ? 'surface' : 'textFaint'}
          />
        )}
      </View>
      <Text
        preset="caption"
        color={isToday ? 'text' : 'textFaint'}
        weight={isToday ? 'strong' : undefined}
      >
        {formatDate(date, 'weekdayInitial')}
      </Text>
    </Column>
  );
}

export function StreakCard({
  today: { streak, bestStreak, xp, recentDays, workDate },
}: {
  today: Today;
}) {
  const t = useStrings();
  const burning = streak > 0;
  return (
    <Card gap={16}>
      <Row wrap justify="space-between">
        <Row accessible role="img" aria-label={t('streakLabel', { count: streak })}>
          <Icon
            glyph={Flame}
            size={36}
            color={burning ? 'flame' : 'outline'}
            fill={burning ? 'streakSoft' : undefined}
          />
          <Text preset="display">{streak}</Text>
          <Column>
            <Text preset="label">{t('streak', { count: streak })}</Text>
            <Text preset="caption" color="textFaint" tabular>
              {t('best', { count: bestStreak })}
            </Text>
          </Column>
        </Row>
        <Column align="flex-end">
          <XpGained />
          <Text weight="strong" color="streak" tabular>
            {t('xp', { xp: formatInteger(xp) })}
          </Text>
        </Column>
      </Row>
      <Row gap={0} justify="space-between">
        {recentDays.map((day) => (
          <DayDot key={day.date} {...day} isToday={day.date === workDate} />
        ))}
      </Row>
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  dot: {
    width: 32,
    height: 32,
    borderRadius: radius.round,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.fill,
  },
  lit: { backgroundColor: colors.flame },
  waiting: {
    backgroundColor: colors.surface,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: colors.flame,
  },
}));
