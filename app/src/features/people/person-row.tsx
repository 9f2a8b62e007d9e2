import type { PersonSummary } from '@standup/contract/people';
import TriangleAlert from '@lucide/icons/icons/triangle-exclamation-point';
import { StyleSheet } from 'react-native';
import { Avatar } from '../../ui/avatar.tsx';
import { Badge } from '../../ui/badge.tsx';
import { joinDetails } from '../../ui/bidi.ts';
import { ListRow, type ListRowProps } from '../../ui/list-row.tsx';
import { Row } from '../../ui/stack.tsx';
import { usePeopleStrings } from './strings.ts';

interface Props extends Omit<ListRowProps, 'title'> {
  person: PersonSummary;
}

export function PersonRow({ person, ...row }: Props) {
  const t = usePeopleStrings();
  const { name, email, role, active, team, location, hasShift } = person;
  return (
    <ListRow
      oneLine
      title={name}
      subtitle={joinDetails([team?.name, location?.name]) || email}
      leading={<Avatar name={name} />}
      trailing={role !== 'member' && <Badge tone="accent" label={t(role)} />}
      {...row}
    >
      {active && !(team && hasShift) && (
        <Row wrap gap={4} style={styles.flags}>
          {!team && <Badge tone="warning" icon={TriangleAlert} label={t('noTeam')} />}
          {!hasShift && <Badge tone="warning" icon={TriangleAlert} label={t('noShift')} />}
        </Row>
      )}
    </ListRow>
  );
}

const styles = StyleSheet.create({ flags: { paddingTop: 4 } });
