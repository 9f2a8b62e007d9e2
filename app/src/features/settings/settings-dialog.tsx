import type { UserSettings } from '@standup/contract/settings';
import type { ReactNode } from 'react';
import { Loaded } from '../../data/loaded.tsx';
import { useNavigator } from '../../navigation/hooks.ts';
import { DialogFrame } from '../../ui/dialog-frame.tsx';
import { Screen } from '../../ui/screen.tsx';
import { useSettingsQuery } from './use-settings.ts';

interface Props {
  title: string;
  maxHeight?: number;
  children: (settings: UserSettings) => ReactNode;
}

export function SettingsDialog({ title, maxHeight, children }: Props) {
  const { goBack } = useNavigator();
  return (
    <DialogFrame label={title} maxHeight={maxHeight} onClose={goBack}>
      <Screen title={title} onClose={goBack}>
        <Loaded query={useSettingsQuery()}>{children}</Loaded>
      </Screen>
    </DialogFrame>
  );
}
