import { deactivationForm, type Person } from '@standup/contract/people';
import { getDefaultLastDay } from '@standup/domain/employment';
import { useState } from 'react';
import { useOnline } from '../../data/reachability.ts';
import { useSession } from '../../data/session.ts';
import { useAction } from '../../data/use-action.ts';
import { useForm } from '../../data/use-form.ts';
import { Button } from '../../ui/button.tsx';
import { DateField } from '../../ui/date-pickers.tsx';
import { ConfirmSheet } from '../../ui/sheet.tsx';
import { Notice } from '../../ui/states.tsx';
import type { ColorName } from '../../ui/tokens.ts';
import { useConfirmChange } from '../admin/use-confirm-change.ts';
import { usePeopleStrings } from './strings.ts';

function DeactivateSheet({ person, onClose }: { person: Person; onClose: () => void }) {
  const t = usePeopleStrings();
  const { api } = useSession();
  const confirmChange = useConfirmChange();
  const { id, name, startDate, today, ledTeams } = person;
  const hasStarted = startDate <= today;
  const form = useForm({
    schema: deactivationForm,
    initial: { id, lastDay: hasStarted ? getDefaultLastDay(person.lastDay, today) : undefined },
    async onSubmit(input) {
      await api.people.deactivate(input);
      onClose();
      await confirmChange(t('deactivateDone', { name }));
    },
  });

  return (
    <ConfirmSheet
      destructive
      title={t('deactivateTitle', { name })}
      message={t('deactivateMessage')}
      confirmLabel={t('deactivate')}
      busy={form.busy}
      onConfirm={form.submit}
      onClose={onClose}
    >
      {form.values.lastDay !== undefined && (
        <DateField
          {...form.field('lastDay')}
          value={form.values.lastDay}
          label={t('lastDay')}
          hint={t('deactivateHint')}
          today={today}
          allows={(date) => date >= startDate && date <= today}
        />
      )}
      {ledTeams.length > 0 && (
        <Notice
          tone="warning"
          message={t('stopsLeading', { teams: ledTeams.map((team) => team.name).join(', ') })}
        />
      )}
      {form.failure !== undefined && <Notice tone="danger" message={form.failure} />}
    </ConfirmSheet>
  );
}

export function DeactivateButton({
  person,
  ground = 'dangerSoft',
}: {
  person: Person;
  ground?: ColorName;
}) {
  const t = usePeopleStrings();
  const isOnline = useOnline();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button
        kind="danger"
        ground={ground}
        label={t('deactivate')}
        disabled={!isOnline}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && <DeactivateSheet person={person} onClose={() => setIsConfirming(false)} />}
    </>
  );
}

export function DeactivatedNotice({ person: { id, name } }: { person: Person }) {
  const t = usePeopleStrings();
  const { api } = useSession();
  const confirmChange = useConfirmChange();
  const isOnline = useOnline();
  const reactivation = useAction(async () => {
    const change = await api.people.reactivate({ id });
    await confirmChange(t('reactivateDone', { name }), change);
  });
  return (
    <Notice message={t('isDeactivated')}>
      <Button
        small
        kind="primary"
        label={t('reactivate')}
        disabled={!isOnline}
        busy={reactivation.busy}
        onPress={reactivation.run}
      />
    </Notice>
  );
}
