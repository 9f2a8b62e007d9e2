import type { DeviceSession } from '@standup/contract/sessions';
import { HOUR } from '@standup/domain/time';
import Laptop from '@lucide/icons/icons/laptop';
import LogOut from '@lucide/icons/icons/log-out';
import Smartphone from '@lucide/icons/icons/smartphone';
import { type ReactNode, useState } from 'react';
import { Loaded } from '../../data/loaded.tsx';
import { useOnline } from '../../data/reachability.ts';
import { useSession } from '../../data/session.ts';
import { useAction } from '../../data/use-action.ts';
import { useNow } from '../../data/use-now.ts';
import { useScreenQuery } from '../../data/use-screen-query.ts';
import { ButtonGroup } from '../../ui/button-group.tsx';
import { Button, IconButton } from '../../ui/button.tsx';
import { RowGroup, Section } from '../../ui/card.tsx';
import { useDateWords } from '../../ui/dates.ts';
import { IconTile } from '../../ui/icon.tsx';
import { ListRow } from '../../ui/list-row.tsx';
import { Screen } from '../../ui/screen.tsx';
import { ConfirmSheet } from '../../ui/sheet.tsx';
import { Text } from '../../ui/text.tsx';
import { useToast } from '../../ui/toast.tsx';
import { useStrings } from './strings.ts';

const MOBILE_PLATFORMS = ['iOS', 'Android'];

function formatDeviceName(t: ReturnType<typeof useStrings>, { browser, platform }: DeviceSession) {
  if (!platform) return browser ?? t('unknownDevice');
  return t(browser ? 'browserOnPlatform' : 'appOnPlatform', { browser, platform });
}

function DeviceRow({ session, trailing }: { session: DeviceSession; trailing?: ReactNode }) {
  const t = useStrings();
  const now = useNow();
  const { ago } = useDateWords();
  const { platform, isCurrent, createdAt, lastSeenAt } = session;

  function formatActivity() {
    if (isCurrent) return t('signedInAgo', { ago: ago(createdAt, now) });
    if (now - Date.parse(lastSeenAt) < HOUR) return t('activeRecently');
    return t('activeAgo', { ago: ago(lastSeenAt, now) });
  }

  const icon = MOBILE_PLATFORMS.includes(platform ?? '') ? Smartphone : Laptop;
  return (
    <ListRow
      title={formatDeviceName(t, session)}
      subtitle={formatActivity()}
      leading={<IconTile glyph={icon} tone={isCurrent ? 'accent' : 'neutral'} />}
      trailing={trailing}
      style={{ paddingRight: 8 }}
    />
  );
}

function OtherDevices({ sessions, totalCount }: { sessions: DeviceSession[]; totalCount: number }) {
  const t = useStrings();
  const isOnline = useOnline();
  const showToast = useToast();
  const { api, queries } = useSession();
  const [target, setTarget] = useState<DeviceSession | 'all' | null>(null);
  const signOut = useAction(
    (session: DeviceSession | 'all') =>
      session === 'all' ? api.sessions.endOthers() : api.sessions.end({ id: session.id }),
    { refreshes: [queries.sessions.key()], onDone: () => showToast({ message: t('signedOut') }) },
  );

  if (sessions.length === 0)
    return (
      <RowGroup>
        <ListRow title={t('noOtherDevices')} titleColor="textMuted" />
      </RowGroup>
    );
  return (
    <>
      <RowGroup>
        {sessions.map((session) => (
          <DeviceRow
            key={session.id}
            session={session}
            trailing={
              <IconButton
                icon={LogOut}
                label={t('signOutDevice', { device: formatDeviceName(t, session) })}
                disabled={!isOnline}
                onPress={() => setTarget(session)}
              />
            }
          />
        ))}
        {totalCount > sessions.length && (
          <ListRow title={t('truncated', { count: sessions.length })} titleColor="textMuted" />
        )}
      </RowGroup>
      <ButtonGroup>
        <Button
          label={t('signOutOthers')}
          disabled={!isOnline}
          busy={signOut.busy}
          onPress={() => setTarget('all')}
        />
      </ButtonGroup>
      {target && (
        <ConfirmSheet
          destructive
          title={
            target === 'all'
              ? t('signOutOthersTitle')
              : t('signOutDeviceTitle', { device: formatDeviceName(t, target) })
          }
          message={t('signOutMessage')}
          confirmLabel={t('signOut')}
          onClose={() => setTarget(null)}
          onConfirm={() => {
            setTarget(null);
            signOut.run(target);
          }}
        />
      )}
    </>
  );
}

export function DevicesScreen() {
  const t = useStrings();
  const query = useScreenQuery(useSession().queries.sessions.list.queryOptions());
  return (
    <Screen title={t('title')} onRefresh={query.refetch}>
      <Loaded query={query}>
        {({ items: [currentSession, ...otherSessions], totalCount }) => (
          <>
            <Section title={t('thisDevice')}>
              <RowGroup>{currentSession && <DeviceRow session={currentSession} />}</RowGroup>
            </Section>
            <Section title={t('otherDevices')} count={totalCount - 1}>
              <OtherDevices sessions={otherSessions} totalCount={totalCount - 1} />
            </Section>
            <Text preset="secondary" color="textFaint" center>
              {t('lead')}
            </Text>
          </>
        )}
      </Loaded>
    </Screen>
  );
}
