import Clock from '@lucide/icons/icons/clock';
import UserPlus from '@lucide/icons/icons/user-plus';
import Users from '@lucide/icons/icons/users';
import { useState } from 'react';
import { Loaded } from '../../data/loaded.tsx';
import { useOnline } from '../../data/reachability.ts';
import { useNavigator } from '../../navigation/hooks.ts';
import { Button } from '../../ui/button.tsx';
import { RowGroup, Section } from '../../ui/card.tsx';
import { ListRow } from '../../ui/list-row.tsx';
import { Row } from '../../ui/stack.tsx';
import { EmptyState } from '../../ui/states.tsx';
import { PersonRow } from '../people/person-row.tsx';
import { usePeopleStrings } from '../people/strings.ts';
import { usePeople } from '../people/use-people.ts';
import { ShiftsSheet } from '../shifts/shifts-sheet.tsx';
import { useShiftStrings } from '../shifts/strings.ts';
import { useAdminStrings } from './strings.ts';

const PREVIEW_ROW_COUNT = 12;

interface Props {
  kind: 'team' | 'location';
  group: { id: string; name: string; memberCount: number };
}

/** The first members of a team or a location, with the actions that apply to all of them. */
export function MembersSection({ kind, group: { id, name, memberCount } }: Props) {
  const t = useAdminStrings();
  const peopleText = usePeopleStrings();
  const shiftText = useShiftStrings();
  const navigation = useNavigator();
  const isOnline = useOnline();
  const [isEditingShifts, setIsEditingShifts] = useState(false);
  const target = kind === 'team' ? { kind, teamId: id } : { kind, locationId: id };
  const filterParams = { [kind]: id };
  const query = usePeople({ teamId: target.teamId, locationId: target.locationId });

  return (
    <Section title={t('members')} count={memberCount}>
      <Row wrap>
        <Button
          small
          icon={UserPlus}
          label={peopleText('invite')}
          disabled={!isOnline}
          onPress={() => navigation.navigate('InvitePerson', filterParams)}
        />
        {memberCount > 0 && (
          <Button
            small
            icon={Clock}
            label={shiftText('setForAll')}
            disabled={!isOnline}
            onPress={() => setIsEditingShifts(true)}
          />
        )}
      </Row>
      <Loaded query={query}>
        {(people) => (
          <RowGroup>
            {people.slice(0, PREVIEW_ROW_COUNT).map((person) => (
              <PersonRow
                key={person.id}
                person={person}
                subtitle={(kind === 'team' ? person.location : person.team)?.name ?? person.email}
                onPress={() => navigation.push('People', { ...filterParams, person: person.id })}
              />
            ))}
            {people.length === 0 && <EmptyState icon={Users} message={t('noMembers')} />}
            {people.length > PREVIEW_ROW_COUNT && (
              <ListRow
                chevron
                title={t('viewAll')}
                titleColor="accent"
                onPress={() => navigation.push('People', filterParams)}
              />
            )}
          </RowGroup>
        )}
      </Loaded>
      {isEditingShifts && (
        <ShiftsSheet
          name={name}
          target={target}
          peopleCount={memberCount}
          onClose={() => setIsEditingShifts(false)}
        />
      )}
    </Section>
  );
}
