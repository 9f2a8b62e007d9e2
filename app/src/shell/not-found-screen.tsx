import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useNavigator } from '../navigation/hooks.ts';
import { Button } from '../ui/button.tsx';
import { Screen } from '../ui/screen.tsx';
import { EmptyState } from '../ui/states.tsx';
import { useStrings } from './strings.ts';

export function NotFoundScreen() {
  const t = useStrings();
  const navigation = useNavigator();
  const homeButton = (
    <Button kind="primary" label={t('goHome')} onPress={() => navigation.popTo('Home')} />
  );
  return (
    <Screen title={t('notFoundTitle')}>
      <EmptyState icon={CircleAlert} message={t('notFound')} action={homeButton} />
    </Screen>
  );
}
