import type { PeopleMove } from '@standup/contract/people';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useOnline } from '../../data/reachability.ts';
import { useSession } from '../../data/session.ts';
import { useAction } from '../../data/use-action.ts';
import { Button } from '../../ui/button.tsx';
import { PickerSheet } from '../../ui/picker.tsx';
import { Row } from '../../ui/stack.tsx';
import { useConfirmChange } from '../admin/use-confirm-change.ts';
import { useLocationOptions } from '../admin/use-location-options.ts';
import { ShiftsSheet } from '../shifts/shifts-sheet.tsx';
import { useShiftStrings } from '../shifts/strings.ts';
import { TeamPickerSheet } from '../teams/team-picker.tsx';
import { usePeopleStrings } from './strings.ts';

export function BulkActions({ userIds, onDone }: { userIds: string[]; onDone: () => void }) {
  const t = usePeopleStrings();
  const shiftText = useShiftStrings();
  const { api } = useSession();
  const confirmChange = useConfirmChange();
  const locationOptions = useLocationOptions();
  const isOnline = useOnline();
  const [sheet, setSheet] = useState<'shift' | 'team' | 'location' | null>(null);
  const closeSheet = () => setSheet(null);
  const count = userIds.length;

  const move = useAction(async (destination: Omit<PeopleMove, 'userIds'>) => {
    const change = await api.people.move({ userIds, ...destination });
    await confirmChange(t('moved', { count }), change);
    onDone();
  });
  const buttonProps = {
    small: true,
    disabled: !isOnline || count === 0 || move.busy,
    style: styles.button,
  };

  return (
    <Row wrap>
      <Button {...buttonProps} label={shiftText('setShift')} onPress={() => setSheet('shift')} />
      <Button
        {...buttonProps}
        label={t('team')}
        aria-label={t('moveToTeam')}
        onPress={() => setSheet('team')}
      />
      {locationOptions.length > 0 && (
        <Button
          {...buttonProps}
          label={t('location')}
          aria-label={t('moveToLocation')}
          onPress={() => setSheet('location')}
        />
      )}
      {sheet === 'shift' && (
        <ShiftsSheet
          name={t('peopleCount', { count })}
          target={{ kind: 'people', userIds }}
          peopleCount={count}
          onSaved={onDone}
          onClose={closeSheet}
        />
      )}
      {sheet === 'team' && (
        <TeamPickerSheet
          title={t('moveToTeam')}
          otherOptions={[{ value: null, label: t('noTeam') }]}
          value={undefined}
          onChange={(teamId) => move.run({ teamId })}
          onClose={closeSheet}
        />
      )}
      {sheet === 'location' && (
        <PickerSheet
          title={t('moveToLocation')}
          options={[{ value: null, label: t('noLocation') }, ...locationOptions]}
          value={undefined}
          onChange={(locationId) => move.run({ locationId })}
          onClose={closeSheet}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
