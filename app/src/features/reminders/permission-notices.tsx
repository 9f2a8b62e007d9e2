import BellOff from '@lucide/icons/icons/bell-off';
import BellRing from '@lucide/icons/icons/bell-ring';
import { useEffect, useMemo, useState } from 'react';
import { Linking } from 'react-native';
import { useSession } from '../../data/session.ts';
import { useDevice } from '../../device/device.ts';
import { Button } from '../../ui/button.tsx';
import { Row } from '../../ui/stack.tsx';
import { Notice } from '../../ui/states.tsx';
import { useStrings } from './strings.ts';
import { useReminderPermission } from './use-reminder-permission.ts';

const OFFER_ANSWERED_KEY = 'offer-answered';

function PermissionPrompt({
  onAccept,
  onDecline,
}: {
  onAccept: () => void;
  onDecline?: () => void;
}) {
  const t = useStrings();
  return (
    <Notice icon={BellRing} message={t('offer')}>
      <Row wrap>
        <Button small ground="surface" label={t('turnOn')} onPress={onAccept} />
        {onDecline && <Button small kind="quiet" label={t('notNow')} onPress={onDecline} />}
      </Row>
    </Notice>
  );
}

function PhoneReminderOffer() {
  const { shelf } = useSession();
  const storage = useMemo(() => shelf.within<boolean>('reminders'), [shelf]);
  const { permission, requestPermission } = useReminderPermission();
  const [isVisible, setIsVisible] = useState(false);

  useEffect(() => {
    if (permission !== 'prompt') return;
    void storage.get(OFFER_ANSWERED_KEY).then((isAnswered) => setIsVisible(!isAnswered));
  }, [permission, storage]);

  function dismissOffer() {
    setIsVisible(false);
    // If the device's storage is full, the offer appears again at the next launch.
    storage.set(OFFER_ANSWERED_KEY, true).catch(() => undefined);
  }

  function acceptOffer() {
    dismissOffer();
    requestPermission();
  }

  if (permission !== 'prompt' || !isVisible) return null;
  return <PermissionPrompt onAccept={acceptOffer} onDecline={dismissOffer} />;
}

/** For Home: explains the permission before the system asks for it, until the user answers once. */
export function ReminderOffer() {
  return useDevice().localReminders && <PhoneReminderOffer />;
}

/** For Settings: renders nothing in a browser, or while the permission is granted. */
export function ReminderPermissionNotice() {
  const t = useStrings();
  const { permission, requestPermission } = useReminderPermission();
  if (permission === 'prompt') return <PermissionPrompt onAccept={requestPermission} />;
  if (permission !== 'denied') return null;
  return (
    <Notice tone="warning" icon={BellOff} message={t('denied')}>
      <Row>
        <Button
          small
          ground="surface"
          label={t('openSettings')}
          onPress={() => void Linking.openSettings()}
        />
      </Row>
    </Notice>
  );
}
