import type { DeviceTime, DeviceTimeList } from '@standup/contract/corrections';
import CheckCheck from '@lucide/icons/icons/check-check';
import CircleCheck from '@lucide/icons/icons/circle-check';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Loaded } from '../../data/loaded.tsx';
import { useOnline } from '../../data/reachability.ts';
import { useSession } from '../../data/session.ts';
import { useNavigator } from '../../navigation/hooks.ts';
import { Avatar } from '../../ui/avatar.tsx';
import { ButtonGroup } from '../../ui/button-group.tsx';
import { Button } from '../../ui/button.tsx';
import { formatDate } from '../../ui/dates.ts';
import { ListRow } from '../../ui/list-row.tsx';
import { LongList } from '../../ui/long-list.tsx';
import { Screen } from '../../ui/screen.tsx';
import { ConfirmSheet } from '../../ui/sheet.tsx';
import { Column, Row } from '../../ui/stack.tsx';
import { EmptyState } from '../../ui/states.tsx';
import { Text } from '../../ui/text.tsx';
import { useTextScale } from '../../ui/use-text-scale';
import { OfflineNotice } from '../attendance/offline-notice.tsx';
import { getDayParams } from '../timesheets/day-params.ts';
import { useStrings } from './strings.ts';
import { useAcceptAction } from './use-accept-action.ts';
import { useDeviceTimes } from './use-device-times.ts';

/** With large text, the button wraps below the summary rather than making it narrower. */
const MIN_SUMMARY_WIDTH = 180;

const getDeviceTimeKey = ({ person, date }: DeviceTime) => `${person.id}/${date}`;

function DeviceTimeRow({ person, date, postedTime, received }: DeviceTime) {
  const t = useStrings();
  const { api } = useSession();
  const navigation = useNavigator();
  const isOnline = useOnline();
  const textScale = useTextScale();
  const accept = useAcceptAction(() =>
    api.corrections.acceptDeviceTime({ userId: person.id, date }),
  );
  return (
    <Row wrap gap={0} justify="flex-end" style={styles.row}>
      <ListRow
        title={person.name}
        leading={<Avatar name={person.name} />}
        onPress={() => navigation.push('PersonTimesheet', getDayParams(person.id, date))}
        style={[styles.summary, { flexBasis: MIN_SUMMARY_WIDTH * textScale }]}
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
        disabled={!isOnline}
        busy={accept.busy}
        onPress={accept.run}
      />
    </Row>
  );
}

function AcceptAllButton({ list }: { list: DeviceTimeList }) {
  const t = useStrings();
  const { api } = useSession();
  const isOnline = useOnline();
  // A copy of the list, so that a poll cannot add to what the user is confirming.
  const [confirmedList, setConfirmedList] = useState<DeviceTimeList | null>(null);
  const acceptAll = useAcceptAction(({ receivedThrough }: DeviceTimeList) =>
    api.corrections.acceptAllDeviceTimes({ receivedThrough: receivedThrough ?? undefined }),
  );
  return (
    <ButtonGroup>
      <Button
        kind="primary"
        icon={CheckCheck}
        label={t('acceptAll', { count: list.totalCount })}
        disabled={!isOnline}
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
    </ButtonGroup>
  );
}

function DeviceTimeRows({
  list: { items, totalCount },
  onRefresh,
}: {
  list: DeviceTimeList;
  onRefresh: () => Promise<unknown>;
}) {
  const t = useStrings();
  const header = (
    <Column gap={24} style={styles.header}>
      <Text preset="secondary" color="textMuted">
        {t('deviceTimesIntro')}
      </Text>
      <OfflineNotice />
      <Text preset="label" color="textMuted" headingLevel={2} style={styles.heading}>
        {t('toReview', { count: totalCount })}
      </Text>
    </Column>
  );
  const footer = (
    <Text preset="caption" color="textFaint" center style={styles.footer}>
      {t('oldestShown', { count: items.length })}
    </Text>
  );

  return (
    <LongList
      items={items}
      keyExtractor={getDeviceTimeKey}
      // The key stops a recycled row from inheriting another row's pending request.
      renderRow={(item) => <DeviceTimeRow key={getDeviceTimeKey(item)} {...item} />}
      ListHeaderComponent={totalCount > 0 ? header : null}
      ListFooterComponent={totalCount > items.length ? footer : null}
      ListEmptyComponent={
        <EmptyState icon={CircleCheck} tone="success" message={t('toReview', { count: 0 })} />
      }
      onRefresh={onRefresh}
    />
  );
}

export function DeviceTimesScreen() {
  const t = useStrings();
  const query = useDeviceTimes();
  return (
    <Screen
      title={t('deviceTimes')}
      footer={query.data && query.data.totalCount > 1 && <AcceptAllButton list={query.data} />}
      scroll={false}
    >
      <Loaded inset query={query}>
        {(list) => <DeviceTimeRows list={list} onRefresh={query.refetch} />}
      </Loaded>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: 8 },
  heading: { paddingHorizontal: 4 },
  footer: { paddingTop: 8 },
  row: { paddingRight: 4 },
  summary: { flexGrow: 1, flexShrink: 1, paddingRight: 0 },
});
