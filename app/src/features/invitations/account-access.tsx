import type { AccessState } from '@standup/contract/invitations';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Loaded } from '../../data/loaded.tsx';
import { useOnline } from '../../data/reachability.ts';
import { useSession } from '../../data/session.ts';
import { useMe } from '../../data/use-me.ts';
import { Button } from '../../ui/button.tsx';
import { RowGroup, Section } from '../../ui/card.tsx';
import { ListRow } from '../../ui/list-row.tsx';
import { ConfirmSheet } from '../../ui/sheet.tsx';
import { RowBones } from '../../ui/states.tsx';
import { SetupLinkSheet } from './setup-link-sheet.tsx';
import { useStrings } from './strings.ts';
import { useAccessAction, useAccessQuery } from './use-access.ts';

interface Props {
  userId: string;
  name: string;
}

interface ActionRowProps {
  title: string;
  subtitle: string;
  /** False hides the button. */
  action: false | { label: string; 'aria-label'?: string; busy?: boolean; onPress: () => void };
}

function ActionRow({ action, ...row }: ActionRowProps) {
  const isOnline = useOnline();
  const button = action && <Button small kind="quiet" disabled={!isOnline} {...action} />;
  return <ListRow {...row} trailing={button} style={styles.row} />;
}

function AccessRows({ userId, name, access }: Props & { access: AccessState }) {
  const t = useStrings();
  const isOtherUser = useMe().id !== userId;
  const { invitations } = useSession().api;
  const [openSheet, setOpenSheet] = useState<'signOut' | 'reset' | 'setupLink' | null>(null);
  const closeSheet = () => setOpenSheet(null);

  const input = { id: userId };
  const resend = useAccessAction(() => invitations.resend(input), t('resent', { name }));
  const signOut = useAccessAction(() => invitations.endSessions(input), t('signedOut', { name }));
  const reset = useAccessAction(() => invitations.resetTwoStep(input), t('resetDone', { name }));
  const { sessionCount, hasTwoStep, hasPassword, invitationChannel } = access;

  return (
    <>
      <RowGroup>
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
  const query = useAccessQuery(userId);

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
