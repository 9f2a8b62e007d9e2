import { MINUTE } from '@standup/domain/time';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { useSession } from '../../data/session.ts';
import { getSyncQuery } from '../../data/use-replica.ts';
import { useToast } from '../../ui/toast.tsx';
import { homeQuery } from '../home/queries.ts';
import { releases } from './releases';
import { useStrings } from './strings.ts';

const BACKGROUND_REFRESH = { refetchInterval: 15 * MINUTE };

/** Keeps Home, Tasks and Notes on the device even if the user has not opened them. */
function useOfflineData() {
  const { queries, replicas } = useSession();
  useQuery({ ...homeQuery(queries), ...BACKGROUND_REFRESH });
  useQuery({ ...getSyncQuery(replicas.tasks), ...BACKGROUND_REFRESH });
  useQuery({ ...getSyncQuery(replicas.notes), ...BACKGROUND_REFRESH });
}

/** Offers a downloaded release, and again each time the user returns to the app. */
function useUpdatePrompt() {
  const t = useStrings();
  const showToast = useToast();
  const { isUpdateReady, applyUpdate } = releases;
  const isReady = useSyncExternalStore(isUpdateReady.subscribe, isUpdateReady.get);

  useEffect(() => {
    if (!isReady) return;
    const showPrompt = () =>
      showToast({
        message: t('updateReady'),
        action: { label: t('reload'), onPress: applyUpdate },
      });
    showPrompt();
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') showPrompt();
    });
    return () => subscription.remove();
  }, [isReady, applyUpdate, showToast, t]);
}

export function OfflineBackground() {
  useOfflineData();
  useUpdatePrompt();
  return null;
}
