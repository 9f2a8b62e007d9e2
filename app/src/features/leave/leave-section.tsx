import type { LeaveEntry, LeavePeriod } from '@standup/contract/leave';
import { type CalendarDate, isWithin } from '@standup/domain/calendar-date';
import { useInfiniteQuery } from '@tanstack/react-query';
import CalendarOff from '@lucide/icons/icons/calendar-off';
import Thermometer from '@lucide/icons/icons/thermometer';
import TreePalm from '@lucide/icons/icons/tree-palm';
import Wallet from '@lucide/icons/icons/wallet';
import X from '@lucide/icons/icons/x';
import { useDeferredValue } from 'react';
import { StyleSheet } from 'react-native';
import { Loaded } from '../../data/loaded.tsx';
import { flattenPages, PAGED_BY_CURSOR } from '../../data/pagination.ts';
import { useOnline } from '../../data/reachability.ts';
import { useSession } from '../../data/session.ts';
import { useDeferredFocus } from '../../data/use-deferred-focus.ts';
import { Avatar } from '../../ui/avatar.tsx';
import { Badge } from '../../ui/badge.tsx';
import { joinDetails } from '../../ui/bidi.ts';
import { Button, IconButton } from '../../ui/button.tsx';
import { Card, RowGroup, Section } from '../../ui/card.tsx';
import { formatRange } from '../../ui/dates.ts';
import { IconTile } from '../../ui/icon.tsx';
import { ListRow } from '../../ui/list-row.tsx';
import { Row } from '../../ui/stack.tsx';
import { RowBones } from '../../ui/states.tsx';
import { Text } from '../../ui/text.tsx';
import { type AttendanceScope, ORGANISATION_SCOPE, OWN_SCOPE } from '../attendance/scope.ts';
import { useAttendanceStrings } from '../attendance/strings.ts';
import { useLeaveLabel } from '../attendance/use-leave-label.ts';
import { useStrings } from './strings.ts';

const KIND_ICONS = { annual: TreePalm, sick: Thermometer, unpaid: Wallet, other: CalendarOff };
/** Fills a phone's window. The other rows follow the first paint. */
const INITIAL_ROW_COUNT = 10;

interface Props {
  scope: AttendanceScope;
  period: LeavePeriod;
  today: CalendarDate;
  onCancel: (entry: LeaveEntry) => void;
}

function useLeavePages(scope: AttendanceScope, period: LeavePeriod) {
  const { api, queries } = useSession();
  return useInfiniteQuery({
    queryKey: [...queries.leave.key(), { scope, period }],
    queryFn({ pageParam: after }) {
      if (scope === OWN_SCOPE) return api.leave.listOwn({ period, after });
      if (scope === ORGANISATION_SCOPE) return api.leave.listOrganisation({ period, after });
      return api.leave.listTeam({ id: scope, period, after });
    },
    ...PAGED_BY_CURSOR,
    select: (data) => flattenPages(data),
    enabled: useDeferredFocus(),
  });
}

function LeaveRow({ entry, scope, period, today, onCancel }: Props & { entry: LeaveEntry }) {
  const t = useStrings();
  const isOnline = useOnline();
  const label = useLeaveLabel()(entry);
  const dates = formatRange(entry);
  const { person, enteredBy } = entry;
  const isOwnList = scope === OWN_SCOPE;
  const notes = [
    !isOwnList && label,
    enteredBy.id !== person.id && t('enteredBy', { name: enteredBy.name }),
  ].filter(Boolean);

  const trailing = entry.cancellableFrom !== null && (
    <IconButton
      icon={X}
      label={t('cancelEntry', { name: person.name, dates })}
      disabled={!isOnline}
      onPress={() => onCancel(entry)}
      style={styles.cancel}
    />
  );

  return (
    <ListRow
      title={isOwnList ? dates : person.name}
      subtitle={isOwnList ? label : dates}
      leading={
        isOwnList ? (
          <IconTile
            glyph={KIND_ICONS[entry.kind]}
            tone={period === 'past' ? 'neutral' : 'accent'}
          />
        ) : (
          <Avatar name={person.name} />
        )
      }
      trailing={trailing}
    >
      {notes.length > 0 && (
        <Text preset="caption" color="textFaint">
          {joinDetails(notes)}
        </Text>
      )}
      {isWithin(entry, today) && (
        <Row style={styles.today}>
          <Badge tone="accent" label={t('today')} />
        </Row>
      )}
    </ListRow>
  );
}

export function LeaveSection(props: Props) {
  const t = useStrings();
  const attendance = useAttendanceStrings();
  const query = useLeavePages(props.scope, props.period);
  const rowCount = useDeferredValue(Infinity, INITIAL_ROW_COUNT);
  return (
    <Section title={t(props.period)}>
      <Loaded query={query} skeleton={<RowBones count={2} />}>
        {(entries) =>
          entries.length === 0 ? (
            <Card>
              <Text preset="secondary" color="textMuted">
                {t(`${props.period}Empty`)}
              </Text>
            </Card>
          ) : (
            <RowGroup>
              {entries.slice(0, rowCount).map((entry) => (
                <LeaveRow key={entry.id} entry={entry} {...props} />
              ))}
            </RowGroup>
          )
        }
      </Loaded>
      {query.hasNextPage && (
        <Button
          kind="quiet"
          label={attendance('showMore')}
          busy={query.isFetchingNextPage}
          onPress={() => void query.fetchNextPage()}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({ cancel: { marginHorizontal: -8 }, today: { paddingTop: 4 } });
