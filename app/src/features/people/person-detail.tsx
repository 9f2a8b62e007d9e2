import type { Person } from '@standup/contract/people';
import ScrollText from '@lucide/icons/icons/scroll-text';
import Table2 from '@lucide/icons/icons/table-2';
import { Loaded } from '../../data/loaded.tsx';
import { useSession } from '../../data/session.ts';
import { useScreenQuery } from '../../data/use-screen-query.ts';
import { useNavigator } from '../../navigation/hooks.ts';
import { ButtonGroup } from '../../ui/button-group.tsx';
import { RowGroup, Section } from '../../ui/card.tsx';
import { formatDate } from '../../ui/dates.ts';
import { Icon } from '../../ui/icon.tsx';
import { ListRow } from '../../ui/list-row.tsx';
import { Screen } from '../../ui/screen.tsx';
import { Notice } from '../../ui/states.tsx';
import { DetailRow } from '../admin/detail-row.tsx';
import { EditButton } from '../admin/edit-button.tsx';
import { OfflineNotice } from '../admin/offline-notice.tsx';
import { AccountAccess } from '../invitations/account-access.tsx';
import { LockNotice } from '../invitations/lock-notice.tsx';
import { formatZoneName } from '../organisation/time-zone-field.tsx';
import { PersonShifts } from '../shifts/person-shifts.tsx';
import { DeactivateButton, DeactivatedNotice } from './deactivation.tsx';
import { usePeopleStrings } from './strings.ts';

function DetailsSection({ person }: { person: Person }) {
  const t = usePeopleStrings();
  const rows = [
    { label: t('email'), value: person.email },
    { label: t('phone'), value: person.phone },
    { label: t('team'), value: person.team?.name ?? t('noTeam') },
    { label: t('ledTeams'), value: person.ledTeams.map(({ name }) => name).join(', ') },
    { label: t('location'), value: person.location?.name },
    { label: t('timezone'), value: formatZoneName(person.timezone) },
    { label: t('employeeId'), value: person.employeeId },
    { label: t('startDate'), value: formatDate(person.startDate, 'withYear') },
    { label: t('lastDay'), value: person.lastDay && formatDate(person.lastDay, 'withYear') },
  ];
  return (
    <Section title={t('details')}>
      <RowGroup>
        {rows.map(
          ({ label, value }) => !!value && <DetailRow key={label} label={label} value={value} />,
        )}
      </RowGroup>
    </Section>
  );
}

function PersonSections({ person }: { person: Person }) {
  const t = usePeopleStrings();
  const navigation = useNavigator();
  const { id, name, active, lastDay, today } = person;
  const isPastLastDay = lastDay !== null && lastDay < today;
  return (
    <>
      <OfflineNotice />
      {!active && <DeactivatedNotice person={person} />}
      {active && isPastLastDay && (
        <Notice tone="warning" message={t('pastLastDayWarning')}>
          <DeactivateButton person={person} ground="surface" />
        </Notice>
      )}
      {active && <LockNotice userId={id} name={name} />}
      <DetailsSection person={person} />
      {active && <PersonShifts person={person} />}
      {active && <AccountAccess userId={id} name={name} />}
      <RowGroup>
        <ListRow
          chevron
          title={t('timesheet')}
          leading={<Icon glyph={Table2} />}
          onPress={() => navigation.push('Timesheet', { person: id })}
        />
        <ListRow
          chevron
          title={t('history')}
          leading={<Icon glyph={ScrollText} />}
          onPress={() => navigation.push('Audit', { subject: id })}
        />
      </RowGroup>
      {active && !isPastLastDay && (
        <ButtonGroup>
          <DeactivateButton person={person} />
        </ButtonGroup>
      )}
    </>
  );
}

export function PersonDetail({ id }: { id: string }) {
  const t = usePeopleStrings();
  const navigation = useNavigator();
  const query = useScreenQuery(useSession().queries.people.get.queryOptions({ input: { id } }));
  const openEditor = () => navigation.navigate('EditPerson', { id });
  return (
    <Screen
      title={query.data?.name ?? t('person')}
      subtitle={query.data && t(query.data.active ? query.data.role : 'deactivated')}
      actions={query.data && <EditButton onPress={openEditor} />}
      onRefresh={query.refetch}
    >
      <Loaded query={query}>{(person) => <PersonSections person={person} />}</Loaded>
    </Screen>
  );
}
