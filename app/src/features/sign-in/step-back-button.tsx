import { Button } from '../../ui/button.tsx';
import { useAndroidBackButton } from '../../ui/use-android-back-button.ts';

/** The sign-in steps share one screen, so Android's back button has to be handled here. */
export function StepBackButton({ label, onPress }: { label: string; onPress: () => void }) {
  useAndroidBackButton(onPress);
  return <Button small kind="quiet" label={label} onPress={onPress} />;
}
