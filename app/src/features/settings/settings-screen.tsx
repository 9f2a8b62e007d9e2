import CloudOff from '@lucide/icons/icons/cloud-off';
import { Loaded } from '../../data/loaded.tsx';
import { useOnline } from '../../data/reachability.ts';
import { useMe } from '../../data/use-me.ts';
import { Avatar } from '../../ui/avatar.tsx';
import { ButtonGroup } from '../../ui/button-group.tsx';
import { RowGroup, Section } from '../../ui/card.tsx';
import { ListRow } from '../../ui/list-row.tsx';
import { Screen } from '../../ui/screen.tsx';
import { Segmented } from '../../ui/segmented.tsx';
import { Notice } from '../../ui/states.tsx';
import { useTheme } from '../../ui/theme.ts';
import { ReminderSection } from './reminder-section.tsx';
import { SecuritySection } from './security-section.tsx';
import { SignOutButton } from './sign-out-button.tsx';
import { useStrings } from './strings.ts';
import { useSettingsQuery } from './use-settings.ts';

const THEMES = ['system', 'light', 'dark'] as const;

export function SettingsScreen() {
  const t = useStrings();
  const { name, email, phone } = useMe();
  const { choice, choose } = useTheme();
  const isOnline = useOnline();
  const query = useSettingsQuery();
  return (
    <Screen title={t('title')} onRefresh={query.refetch}>
      <RowGroup>
        <ListRow
          title={name}
          subtitle={[email, phone].filter(Boolean).join('\n')}
          leading={<Avatar name={name} />}
        />
      </RowGroup>
      <Section title={t('theme')}>
        <Segmented
          label={t('theme')}
          options={THEMES.map((value) => ({ value, label: t(value) }))}
          value={choice}
          onChange={choose}
        />
      </Section>
      <Loaded query={query}>
        {(settings) => (
          <>
            {!isOnline && <Notice icon={CloudOff} message={t('offline')} />}
            <ReminderSection settings={settings} />
            <SecuritySection settings={settings} />
          </>
        )}
      </Loaded>
      <ButtonGroup>
        <SignOutButton />
      </ButtonGroup>
    </Screen>
  );
}
