import type { DeviceTime, DeviceTimeList } from '@standup/contract/corrections';
import CheckCheck from 'lucide-react-native/icons/check-check';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Loaded } from '../../data/loaded.tsx';
import { useOnline } from '../../data/reachability.ts';
import { useSession } from '../../data/session.ts';
import { useNavigator } from '../../navigation/hooks.ts';
import { Avatar } from '../../ui/avatar.tsx';
import { Button } from '../../ui/button.tsx';
import { RowGroup, Section } from '../../ui/card.tsx';
import { formatDate } from '../../ui/dates.ts';
import { ListRow } from '../../ui/list-row.tsx';
import { Screen } from '../../ui/screen.tsx';
import { ConfirmSheet } from '../../ui/sheet.tsx';
import { Row } from '../../ui/stack.tsx';
import { EmptyState } from '../../ui/states.tsx';
import { Text } from '../../ui/text.tsx';
import { OfflineNotice } from '../attendance/offline-notice.tsx';
import { getDayParams } from '../timesheets/day-params.ts';
import { useStrings } from './strings.ts';
import { useAcceptAction } from './use-accept-action.ts';
import { useDeviceTimes } from './use-device-times.ts';

function DeviceTimeRow({ person, date, postedTime, received }: DeviceTime) {
  const t = useStrings();
  const { api } = useSession();
  const navigation = useNavigator();
  const online = useOnline();
  const accept = useAcceptAction(() =>
    api.corrections.acceptDeviceTime({ userId: person.id, date }),
  );
  return (
    <Row gap={0} style={styles.row}>
      <ListRow
        title={person.name}
        leading={<Avatar name={person.name} />}
        onPress={() => navigation.push('PersonTimesheet', getDayParams(person.id, date))}
        style={styles.summary}
      >
        <Text preset="caption" color="textMuted">
          {t('submitted', { date: formatDate(date), time: postedTime })}
        </Text>
        <Text preset="caption" color="textFaint">
          {t('received', { date: formatDate(received.date), time: received.time })}
        </Text>
      </ListRow>
      <Button
        small
        kind="quiet"
        label={t('accept')}
        aria-label={t('acceptFor', { name: person.name, date: formatDate(date) })}
        disabled={!online}
        busy={accept.busy}
        onPress={accept.run}
      />
    </Row>
  );
}

function AcceptAllButton({ list }: { list: DeviceTimeList }) {
  const t = useStrings();
  const { api } = useSession();
  const online = useOnline();
  // A copy of the list, so that a poll cannot add to what the user is confirming.
  const [confirmedList, setConfirmedList] = useState<DeviceTimeList | null>(null);
  const acceptAll = useAcceptAction(({ receivedThrough }: DeviceTimeList) =>
    api.corrections.acceptAllDeviceTimes({ receivedThrough: receivedThrough ?? undefined }),
  );
  return (
    <>
      <Button
        kind="primary"
        icon={CheckCheck}
        label={t('acceptAll', { count: list.totalCount })}
        disabled={!online}
        busy={acceptAll.busy}
        onPress={() => setConfirmedList(list)}
      />
      {confirmedList && (
        <ConfirmSheet
          title={t('acceptAllTitle', { count: confirmedList.totalCount })}
          message={t('acceptAllMessage')}
          confirmLabel={t('accept')}
          onConfirm={() => {
            setConfirmedList(null);
            acceptAll.run(confirmedList);
          }}
          onClose={() => setConfirmedList(null)}
        />
      )}
    </>
  );
}

export function DeviceTimesScreen() {
  const t = useStrings();
  const query = useDeviceTimes();
  return (
    <Screen
      title={t('deviceTimes')}
      footer={query.data && query.data.totalCount > 1 && <AcceptAllButton list={query.data} />}
      onRefresh={query.refetch}
    >
      <Loaded query={query}>
        {({ items, totalCount }) =>
          totalCount === 0 ? (
            <EmptyState icon={CircleCheck} tone="success" message={t('toReview', { count: 0 })} />
          ) : (
            <>
              <Text preset="secondary" color="textMuted">
                {t('deviceTimesIntro')}
              </Text>
              <OfflineNotice />
              <Section title={t('toReview', { count: totalCount })}>
                <RowGroup>
                  {items.map((item) => (
                    <DeviceTimeRow key={item.person.id + item.date} {...item} />
                  ))}
                </RowGroup>
                {totalCount > items.length && (
                  <Text preset="caption" color="textFaint" center>
                    {t('oldestShown', { count: items.length })}
                  </Text>
                )}
              </Section>
            </>
          )
        }
      </Loaded>
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: { paddingRight: 4 },
  summary: { flex: 1, paddingRight: 0 },
});
