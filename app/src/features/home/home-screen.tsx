import Bell from '@lucide/icons/icons/bell';
import { memo } from 'react';
import { useSession } from '../../data/session.ts';
import { Loaded } from '../../data/loaded.tsx';
import { useMe } from '../../data/use-me.ts';
import { POLLED, useScreenQuery } from '../../data/use-screen-query.ts';
import { useNavigator } from '../../navigation/hooks.ts';
import { IconButton } from '../../ui/button.tsx';
import { formatDate } from '../../ui/dates.ts';
import { Screen } from '../../ui/screen.tsx';
import { Column } from '../../ui/stack.tsx';
import { Bone, RowBones } from '../../ui/states.tsx';
import { useLayout } from '../../ui/use-layout.ts';
import { SetupPrompt } from '../admin/setup-prompt.tsx';
import { ReminderOffer } from '../reminders/permission-notices.tsx';
import { BlockerCount } from './blocker-count.tsx';
import { FailedWrites } from './failed-writes.tsx';
import { FocusList } from './focus-list.tsx';
import { homeQuery } from './queries.ts';
import { StreakCard } from './streak-card.tsx';
import { useStrings } from './strings.ts';
import { TodayCard } from './today-card.tsx';
import type { Today } from './today.ts';
import { useToday } from './use-today.ts';

const TWO_COLUMN_WIDTH = 960;

function greetingAt(hour: number) {
  if (hour < 4 || hour >= 17) return 'evening';
  return hour < 12 ? 'morning' : 'afternoon';
}

/** Memoised, because Home renders on every clock tick and focus change, also under other screens. */
const Cards = memo(function Cards({ today }: { today: Today }) {
  const { wide } = useLayout();

  return (
    <Column gap={24} style={wide && { flexDirection: 'row' }}>
      <Column gap={12} grow={wide}>
        <TodayCard today={today} />
        <StreakCard today={today} />
        <ReminderOffer />
      </Column>
      <Column gap={24} grow={wide}>
        <FocusList today={today} />
        <BlockerCount today={today} />
      </Column>
    </Column>
  );
});

const skeleton = (
  <>
    <Bone height={180} />
    <Bone height={140} />
    <RowBones count={2} />
  </>
);

export function HomeScreen() {
  const t = useStrings();
  const navigation = useNavigator();
  const [name] = useMe().name.split(' ');
  const { wide } = useLayout();
  useScreenQuery({ ...homeQuery(useSession().queries), ...POLLED });
  const query = useToday();
  const today = query.data;
  const unread = today?.unreadNotifications ?? 0;

  return (
    <Screen
      documentTitle={t('title')}
      title={today ? t(greetingAt(today.localHour), { name }) : t('title')}
      overline={today && formatDate(today.workDate, 'long')}
      actions={
        <IconButton
          label={t('notifications', { count: unread })}
          icon={Bell}
          dot={unread > 0}
          onPress={() => navigation.navigate('Notifications')}
        />
      }
      maxWidth={wide ? TWO_COLUMN_WIDTH : undefined}
      onRefresh={query.refetch}
    >
      <FailedWrites />
      <SetupPrompt />
      <Loaded query={query} skeleton={skeleton}>
        {(loaded) => <Cards today={loaded} />}
      </Loaded>
    </Screen>
  );
}
