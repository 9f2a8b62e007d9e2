import { useLinkTo, useRoute } from '@react-navigation/native';
import CircleAlert from '@lucide/icons/icons/circle-exclamation-point';
import { useEffect, useEffectEvent, useState } from 'react';
import { useMe } from '../data/use-me.ts';
import { useNavigator } from '../navigation/hooks.ts';
import { Button } from '../ui/button.tsx';
import { Screen } from '../ui/screen.tsx';
import { EmptyState } from '../ui/states.tsx';
import { useStrings } from './strings.ts';

/** A link is first resolved with the stored account, whose role or plan may be out of date. */
function useLinkRetryOnAccountChange(): void {
  const accountJson = JSON.stringify(useMe());
  const [initialAccountJson] = useState(accountJson);
  const { path } = useRoute();
  const navigation = useNavigator();
  const linkTo = useLinkTo();
  const retryLink = useEffectEvent(() => {
    if (!path || !navigation.isFocused()) return;
    navigation.popTo('Home');
    linkTo(`/${path.replace(/^\//, '')}`);
  });
  useEffect(() => {
    if (accountJson !== initialAccountJson) retryLink();
  }, [accountJson, initialAccountJson]);
}

export function NotFoundScreen() {
  const t = useStrings();
  const navigation = useNavigator();
  useLinkRetryOnAccountChange();
  const homeButton = (
    <Button kind="primary" label={t('goHome')} onPress={() => navigation.popTo('Home')} />
  );
  return (
    <Screen title={t('notFoundTitle')}>
      <EmptyState icon={CircleAlert} message={t('notFound')} action={homeButton} />
    </Screen>
  );
}
