import type { UserSettings } from '@standup/contract/settings';
import KeyRound from '@lucide/icons/icons/key-round';
import LifeBuoy from '@lucide/icons/icons/life-buoy';
import MonitorSmartphone from '@lucide/icons/icons/monitor-smartphone';
import ShieldCheck from '@lucide/icons/icons/shield-check';
import { useState } from 'react';
import { useOnline } from '../../data/reachability.ts';
import { useNavigator } from '../../navigation/hooks.ts';
import { RowGroup, Section } from '../../ui/card.tsx';
import { Icon } from '../../ui/icon.tsx';
import { ListRow } from '../../ui/list-row.tsx';
import { SwitchRow } from '../../ui/toggles.tsx';
import { useStrings as useTwoStepStrings } from '../two-step/strings.ts';
import { DisableTwoStepSheet, RecoveryCodesSheet } from '../two-step/two-step-sheets.tsx';
import { useStrings } from './strings.ts';

export function SecuritySection({ settings }: { settings: UserSettings }) {
  const t = useStrings();
  const tTwoStep = useTwoStepStrings();
  const navigation = useNavigator();
  const disabled = !useOnline();
  const [openSheet, setOpenSheet] = useState<'disable' | 'recoveryCodes' | null>(null);
  const closeSheet = () => setOpenSheet(null);

  function handleTwoStepChange(isEnabled: boolean) {
    if (isEnabled) navigation.navigate('TwoStep');
    else setOpenSheet('disable');
  }

  return (
    <Section title={t('security')}>
      <RowGroup>
        <ListRow
          chevron
          title={t('password')}
          subtitle={t(settings.hasPassword ? 'passwordSet' : 'passwordNotSet')}
          leading={<Icon glyph={KeyRound} />}
          disabled={disabled}
          onPress={() => navigation.navigate('Password')}
        />
        <SwitchRow
          title={tTwoStep('title')}
          subtitle={tTwoStep('summary')}
          leading={<Icon glyph={ShieldCheck} />}
          value={settings.hasTwoStep}
          disabled={disabled}
          onChange={handleTwoStepChange}
        />
        {settings.hasTwoStep && (
          <ListRow
            chevron
            title={tTwoStep('recoveryCodes')}
            subtitle={tTwoStep('recoveryCodeCount', { count: settings.recoveryCodeCount })}
            leading={<Icon glyph={LifeBuoy} />}
            disabled={disabled}
            onPress={() => setOpenSheet('recoveryCodes')}
          />
        )}
        <ListRow
          chevron
          title={t('devices')}
          subtitle={t('devicesHint')}
          leading={<Icon glyph={MonitorSmartphone} />}
          disabled={disabled}
          onPress={() => navigation.navigate('Devices')}
        />
      </RowGroup>
      {openSheet === 'disable' && <DisableTwoStepSheet onClose={closeSheet} />}
      {openSheet === 'recoveryCodes' && <RecoveryCodesSheet onClose={closeSheet} />}
    </Section>
  );
}
