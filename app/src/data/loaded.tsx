import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { Button } from '../ui/button.tsx';
import { EmptyState, Notice, Skeleton } from '../ui/states.tsx';
import { isRefusal } from './failures.ts';
import { useOnline } from './reachability.ts';
import { useDataStrings, useFailureMessage } from './strings.ts';

interface Props<Data> {
  query: { data: Data | undefined; error: Error | null; refetch(): unknown };
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Shows a query's data, or why there is none yet. Cached data stays through failures. */
export function Loaded<Data>({ query: { data, error, refetch }, skeleton, children }: Props<Data>) {
  const t = useDataStrings();
  const online = useOnline();
  const messageFor = useFailureMessage();
  const retry = <Button small label={t('retry')} onPress={() => void refetch()} />;

  if (isRefusal(error)) return <EmptyState icon={CircleAlert} message={error.message} />;
  if (data !== undefined) {
    return (
      <>
        {error && online && (
          <Notice tone="danger" message={t('notRefreshed')}>
            {retry}
          </Notice>
        )}
        {children(data)}
      </>
    );
  }
  if (!online) return <EmptyState icon={CloudOff} message={t('needsConnection')} />;
  if (error)
    return (
      <EmptyState icon={CircleAlert} tone="danger" message={messageFor(error)} action={retry} />
    );
  return <Skeleton>{skeleton}</Skeleton>;
}
