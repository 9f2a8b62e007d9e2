import type { AccessState } from '@standup/contract/invitations';
import { MINUTE } from '@standup/domain/time';
import Lock from 'lucide-react-native/icons/lock';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Loaded } from '../../data/loaded.tsx';
import { useOnline } from '../../data/reachability.ts';
import { useSession } from '../../data/session.ts';
import { useAction } from '../../data/use-action.ts';
import { useMe } from '../../data/use-me.ts';
import { useNow } from '../../data/use-now.ts';
import { POLLED, useScreenQuery } from '../../data/use-screen-query.ts';
import { Button } from '../../ui/button.tsx';
import { RowGroup, Section } from '../../ui/card.tsx';
import { IconTile } from '../../ui/icon.tsx';
import { ListRow } from '../../ui/list-row.tsx';
import { ConfirmSheet } from '../../ui/sheet.tsx';
import { RowBones } from '../../ui/states.tsx';
import { useToast } from '../../ui/toast.tsx';
import { SetupLinkSheet } from './setup-link-sheet.tsx';
import { useStrings } from './strings.ts';

interface Props {
  userId: string;
  name: string;
}

interface ActionRowProps {
  title: string;
  subtitle: string;
  leading?: ReactNode;
  /** False hides the button. */
  action: false | { label: string; 'aria-label'?: string; busy?: boolean; onPress: () => void };
}

function ActionRow({ action, ...row }: ActionRowProps) {
  const isOnline = useOnline();
  const button = action && <Button small kind="quiet" disabled={!isOnline} {...action} />;
  return <ListRow {...row} trailing={button} style={styles.row} />;
}

function useAccessAction(sendRequest: () => Promise<unknown>, successMessage: string) {
  const { queries } = useSession();
  const showToast = useToast();
  return useAction(sendRequest, {
    refreshes: [queries.invitations.key(), queries.audit.key()],
    onDone: () => showToast({ message: successMessage }),
  });
}

function AccessRows({ userId, name, access }: Props & { access: AccessState }) {
  const t = useStrings();
  const now = useNow();
  const isOtherUser = useMe().id !== userId;
  const { invitations } = useSession().api;
  const [openSheet, setOpenSheet] = useState<'signOut' | 'reset' | 'setupLink' | null>(null);
  const closeSheet = () => setOpenSheet(null);

  const input = { id: userId };
  const unlock = useAccessAction(() => invitations.unlock(input), t('unlocked', { name }));
  const resend = useAccessAction(() => invitations.resend(input), t('resent', { name }));
  const signOut = useAccessAction(() => invitations.endSessions(input), t('signedOut', { name }));
  const reset = useAccessAction(() => invitations.resetTwoStep(input), t('resetDone', { name }));
  const { lockedUntil, sessionCount, hasTwoStep, hasPassword, invitationChannel } = access;
  const lockMinutes = lockedUntil ? Math.ceil((Date.parse(lockedUntil) - now) / MINUTE) : 0;

  return (
    <>
      <RowGroup>
        {lockMinutes > 0 && (
          <ActionRow
            title={t('locked')}
            leading={<IconTile glyph={Lock} tone="warning" />}
            subtitle={t('lockedFor', { count: lockMinutes })}
            action={{ label: t('unlock'), busy: unlock.busy, onPress: unlock.run }}
          />
        )}
        <ActionRow
          title={t('devices')}
          subtitle={t('deviceCount', { count: sessionCount })}
          action={
            isOtherUser &&
            sessionCount > 0 && {
              label: t('signOut'),
              busy: signOut.busy,
              onPress: () => setOpenSheet('signOut'),
            }
          }
        />
        <ActionRow
          title={t('twoStep')}
          subtitle={t(hasTwoStep ? 'on' : 'off')}
          action={
            isOtherUser &&
            hasTwoStep && {
              label: t('reset'),
              busy: reset.busy,
              onPress: () => setOpenSheet('reset'),
            }
          }
        />
        {isOtherUser && (
          <ActionRow
            title={t('invitation')}
            subtitle={t(`invitationBy_${invitationChannel ?? 'none'}`)}
            action={
              invitationChannel !== null && {
                label: t('resend'),
                'aria-label': t('resendLabel'),
                busy: resend.busy,
                onPress: resend.run,
              }
            }
          />
        )}
        {isOtherUser && (
          <ActionRow
            title={t('setupLink')}
            subtitle={t(hasPassword ? 'setupLinkNewPassword' : 'setupLinkFirstPassword')}
            action={{
              label: t('issue'),
              'aria-label': t('issueLabel'),
              onPress: () => setOpenSheet('setupLink'),
            }}
          />
        )}
      </RowGroup>
      {openSheet === 'setupLink' && (
        <SetupLinkSheet userId={userId} name={name} onClose={closeSheet} />
      )}
      {(openSheet === 'signOut' || openSheet === 'reset') && (
        <ConfirmSheet
          destructive
          title={t(`${openSheet}Title`, { name })}
          message={t(`${openSheet}Message`)}
          confirmLabel={t(`${openSheet}Confirm`)}
          onClose={closeSheet}
          onConfirm={() => {
            closeSheet();
            (openSheet === 'reset' ? reset : signOut).run();
          }}
        />
      )}
    </>
  );
}

/** An admin's view of one user's sign-in state and actions. Renders nothing for a deactivated user. */
export function AccountAccess({ userId, name }: Props) {
  const t = useStrings();
  const { queries } = useSession();
  const query = useScreenQuery({
    ...queries.invitations.getAccess.queryOptions({ input: { id: userId } }),
    ...POLLED,
  });

  if (query.data?.active === false) return null;
  return (
    <Section title={t('title')}>
      <Loaded query={query} skeleton={<RowBones count={4} />}>
        {(access) => <AccessRows key={userId} userId={userId} name={name} access={access} />}
      </Loaded>
    </Section>
  );
}

const styles = StyleSheet.create({ row: { paddingRight: 4, paddingVertical: 8, minHeight: 64 } });
