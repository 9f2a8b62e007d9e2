import type { Overview } from '@standup/contract/organisation';
import TriangleAlert from '@lucide/icons/icons/triangle-exclamation-point';
import { useNavigator } from '../../navigation/hooks.ts';
import { RowGroup, Section } from '../../ui/card.tsx';
import { IconTile } from '../../ui/icon.tsx';
import { ListRow } from '../../ui/list-row.tsx';
import { useAdminStrings } from './strings.ts';

const FLAG_NAMES = ['pastLastDay', 'noShift', 'noTeam', 'noLead'] as const;

export function Flags({ flags }: Pick<Overview, 'flags'>) {
  const t = useAdminStrings();
  const navigation = useNavigator();
  const raisedFlags = FLAG_NAMES.filter((flag) => flags[flag] > 0);
  if (raisedFlags.length === 0) return null;

  const pressHandlers = {
    pastLastDay: () => navigation.navigate('People', { show: 'past-last-day' }),
    noShift: () => navigation.navigate('People', { show: 'no-shift' }),
    noTeam: () => navigation.navigate('People', { show: 'no-team' }),
    noLead: () => navigation.navigate('Teams', { show: 'no-lead' }),
  };
  return (
    <Section title={t('flags')}>
      <RowGroup>
        {raisedFlags.map((flag) => (
          <ListRow
            key={flag}
            chevron
            title={t(flag, { count: flags[flag] })}
            subtitle={t(`${flag}Hint`)}
            leading={<IconTile glyph={TriangleAlert} tone="warning" />}
            onPress={pressHandlers[flag]}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
