import CircleAlert from '@lucide/icons/icons/circle-exclamation-point';
import CloudOff from '@lucide/icons/icons/cloud-off';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../ui/button.tsx';
import { EmptyState, Notice, Skeleton } from '../ui/states.tsx';
import { isRefusal } from './failures.ts';
import { useOnline } from './reachability.ts';
import { useDataStrings, useFailureMessage } from './strings.ts';

interface Props<Data> {
  query: { data: Data | undefined; error: Error | null; refetch(): unknown };
  skeleton?: ReactNode;
  /** Pads the skeleton and the error notice, for a `Screen` with `scroll={false}`. */
  inset?: boolean;
  children: (data: Data) => ReactNode;
}

/** Shows a query's data, or why there is none yet. Cached data stays visible after an error. */
export function Loaded<Data>({ query, skeleton, inset, children }: Props<Data>) {
  const { data, error, refetch } = query;
  const t = useDataStrings();
  const isOnline = useOnline();
  const getFailureMessage = useFailureMessage();
  const retryQuery = () => void refetch();

  if (isRefusal(error)) {
    const message = error.data?.fields?.id ? t('invalidLink') : error.message;
    return <EmptyState icon={CircleAlert} message={message} />;
  }
  if (data !== undefined) {
    return (
      <>
        {error && isOnline && (
          <View style={inset && styles.inset}>
            <Notice tone="danger" message={t('notRefreshed')}>
              <Button small ground="surface" label={t('retry')} onPress={retryQuery} />
            </Notice>
          </View>
        )}
        {children(data)}
      </>
    );
  }
  if (!isOnline) return <EmptyState icon={CloudOff} message={t('needsConnection')} />;
  if (error) {
    const message = getFailureMessage(error);
    const retryButton = <Button small label={t('retry')} onPress={retryQuery} />;
    return <EmptyState icon={CircleAlert} tone="danger" message={message} action={retryButton} />;
  }
  return (
    <View style={inset && styles.inset}>
      <Skeleton>{skeleton}</Skeleton>
    </View>
  );
}

const styles = StyleSheet.create({ inset: { paddingHorizontal: 16, paddingBottom: 8 } });
