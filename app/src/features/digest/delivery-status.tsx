import type { DigestChannel, DigestDelivery } from '@standup/contract/digest';
import Send from '@lucide/icons/icons/send';
import { useOnline } from '../../data/reachability.ts';
import { useSession } from '../../data/session.ts';
import { useAction } from '../../data/use-action.ts';
import { Button } from '../../ui/button.tsx';
import { formatDate } from '../../ui/dates.ts';
import { Column, Row } from '../../ui/stack.tsx';
import { Notice } from '../../ui/states.tsx';
import { Text } from '../../ui/text.tsx';
import { useToast } from '../../ui/toast.tsx';
import { useStrings } from './strings.ts';

interface Props {
  teamId: string;
  channel: DigestChannel;
  delivery: DigestDelivery | null;
}

/** The outcome of a channel's last delivery, with a button that sends a test. */
export function DeliveryStatus({ teamId, channel, delivery }: Props) {
  const t = useStrings();
  const { api } = useSession();
  const toast = useToast();
  const isOnline = useOnline();
  const sendTest = useAction(() => api.digest.sendTest({ id: teamId, channel }), {
    onDone: () => toast({ message: t('testSent') }),
  });
  const message = delivery
    ? t(delivery.status, { date: formatDate(delivery.date), error: delivery.error })
    : '';
  const hasError = !!delivery?.error;

  return (
    <Column gap={4} padding={4}>
      {hasError && <Notice tone="danger" message={message} />}
      <Row wrap gap={0} justify="space-between">
        <Button
          small
          kind="quiet"
          icon={Send}
          label={t(`${channel}Test`)}
          disabled={!isOnline}
          busy={sendTest.busy}
          onPress={sendTest.run}
        />
        {delivery && !hasError && (
          <Text preset="caption" color="textFaint" style={{ padding: 12 }}>
            {message}
          </Text>
        )}
      </Row>
    </Column>
  );
}
