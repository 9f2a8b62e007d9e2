import type { UserSettings } from '@standup/contract/settings';
import { useQuery } from '@tanstack/react-query';
import ShieldCheck from '@lucide/icons/icons/shield-check';
import { useState } from 'react';
import { Loaded } from '../../data/loaded.tsx';
import { useSession } from '../../data/session.ts';
import { useNavigator } from '../../navigation/hooks.ts';
import { Notice } from '../../ui/states.tsx';
import { ProofForm } from '../sessions/proof-form.tsx';
import { SettingsDialog } from '../settings/settings-dialog.tsx';
import { useHasFreshProof, useRefreshSettings } from '../settings/use-settings.ts';
import { EnrolmentForm } from './enrolment-form.tsx';
import { RecoveryCodeList } from './recovery-code-list.tsx';
import { useStrings } from './strings.ts';

function EnrolmentSteps({ settings }: { settings: UserSettings }) {
  const t = useStrings();
  const { goBack } = useNavigator();
  const { queries } = useSession();
  const hasFreshProof = useHasFreshProof(settings);
  const refreshSettings = useRefreshSettings();
  const [recoveryCodes, setRecoveryCodes] = useState<string[]>();
  const enrolmentQuery = useQuery({
    ...queries.twoStep.start.queryOptions(),
    enabled: hasFreshProof && !settings.hasTwoStep,
    // A refetch would replace the secret that the user may already have scanned.
    staleTime: 'static',
    gcTime: 0,
  });

  function handleEnabled(codes: string[]) {
    setRecoveryCodes(codes);
    void refreshSettings();
  }

  if (recoveryCodes || settings.hasTwoStep) {
    return (
      <>
        <Notice tone="success" icon={ShieldCheck} message={t('isOn')} />
        {recoveryCodes && <RecoveryCodeList codes={recoveryCodes} onDone={goBack} />}
      </>
    );
  }
  if (!hasFreshProof) return <ProofForm settings={settings} />;
  return (
    <Loaded query={enrolmentQuery}>
      {(enrolment) => <EnrolmentForm enrolment={enrolment} onEnabled={handleEnabled} />}
    </Loaded>
  );
}

export function TwoStepScreen() {
  const t = useStrings();
  return (
    <SettingsDialog title={t('title')}>
      {(settings) => <EnrolmentSteps settings={settings} />}
    </SettingsDialog>
  );
}
