import { Section } from '../../ui/card.tsx';
import { Screen } from '../../ui/screen.tsx';
import { Segmented } from '../../ui/segmented.tsx';
import { useTheme } from '../../ui/theme.ts';
import { SignOutButton } from './sign-out-button.tsx';
import { useStrings } from './strings.ts';

const THEMES = ['system', 'light', 'dark'] as const;

export function SettingsScreen() {
  const t = useStrings();
  const { choice, choose } = useTheme();
  return (
    <Screen title={t('title')}>
      <Section title={t('theme')}>
        <Segmented
          label={t('theme')}
          options={THEMES.map((value) => ({ value, label: t(value) }))}
          value={choice}
          onChange={choose}
        />
      </Section>
      <SignOutButton />
    </Screen>
  );
}
