import type { Overview } from '@standup/contract/organisation';
import { formatInteger } from '@standup/domain/number-text';
import Building from '@lucide/icons/icons/building';
import CalendarOff from '@lucide/icons/icons/calendar-off';
import CalendarPlus from '@lucide/icons/icons/calendar-plus';
import Clock from '@lucide/icons/icons/clock';
import CloudUpload from '@lucide/icons/icons/cloud-upload';
import FileUp from '@lucide/icons/icons/file-up';
import Lock from '@lucide/icons/icons/lock';
import MapPin from '@lucide/icons/icons/map-pin';
import ScrollText from '@lucide/icons/icons/scroll-text';
import Sun from '@lucide/icons/icons/sun';
import Table2 from '@lucide/icons/icons/table-2';
import User from '@lucide/icons/icons/user';
import Users from '@lucide/icons/icons/users';
import { StyleSheet, View } from 'react-native';
import { useNavigator } from '../../navigation/hooks.ts';
import { RowGroup, Section } from '../../ui/card.tsx';
import { Icon } from '../../ui/icon.tsx';
import { ListRow } from '../../ui/list-row.tsx';
import { Row } from '../../ui/stack.tsx';
import { Text } from '../../ui/text.tsx';
import { useAdminStrings } from './strings.ts';

const LINK_GROUPS = [
  {
    title: 'peopleGroup',
    links: [
      { screen: 'People', icon: User },
      { screen: 'PeopleImport', icon: FileUp },
      { screen: 'Teams', icon: Users },
      { screen: 'Locations', icon: MapPin },
    ],
  },
  {
    title: 'attendanceGroup',
    links: [
      { screen: 'Timesheet', icon: Table2 },
      { screen: 'Leave', icon: CalendarOff },
      { screen: 'DeviceTimes', icon: CloudUpload },
      { screen: 'AttendanceLock', icon: Lock },
    ],
  },
  {
    title: 'scheduleGroup',
    links: [
      { screen: 'Shifts', icon: Clock },
      { screen: 'Holidays', icon: Sun },
      { screen: 'Saturdays', icon: CalendarPlus },
    ],
  },
  {
    title: 'settingsGroup',
    links: [
      { screen: 'Organisation', icon: Building },
      { screen: 'Audit', icon: ScrollText },
    ],
  },
] as const;

export function AdminLinks({ counts }: { counts?: Overview['counts'] }) {
  const t = useAdminStrings();
  const navigation = useNavigator();
  const countsByScreen: Partial<Record<string, number>> = {
    People: counts?.people,
    Teams: counts?.teams,
    Locations: counts?.locations,
  };

  function openScreen(screen: (typeof LINK_GROUPS)[number]['links'][number]['screen']) {
    if (screen === 'Timesheet' || screen === 'Leave') {
      navigation.navigate(screen, { of: 'organisation' });
    } else {
      navigation.navigate(screen);
    }
  }

  return (
    <Row wrap gap={24} align="flex-start">
      {LINK_GROUPS.map(({ title, links }) => (
        <View key={title} style={styles.group}>
          <Section title={t(title)}>
            <RowGroup>
              {links.map(({ screen, icon }) => (
                <ListRow
                  key={screen}
                  chevron
                  title={t(screen)}
                  leading={<Icon glyph={icon} />}
                  trailing={
                    <Text preset="secondary" color="textFaint" tabular>
                      {countsByScreen[screen] !== undefined &&
                        formatInteger(countsByScreen[screen])}
                    </Text>
                  }
                  onPress={() => openScreen(screen)}
                />
              ))}
            </RowGroup>
          </Section>
        </View>
      ))}
    </Row>
  );
}

// Two groups share a row when both fit.
const styles = StyleSheet.create({ group: { flexGrow: 1, flexBasis: 260 } });
