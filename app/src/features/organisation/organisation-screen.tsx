import { organisationForm, type OrganisationSettings } from '@standup/contract/organisation';
import { getChangedFields } from '@standup/domain/changed-fields';
import { getMinuteOfDay, wallTimeOf } from '@standup/domain/time';
import { PLANS } from '@standup/domain/vocabulary';
import { DEFAULT_SHIFT } from '@standup/domain/weekly-shifts';
import { useState } from 'react';
import { Loaded } from '../../data/loaded.tsx';
import { useSession } from '../../data/session.ts';
import { useForm } from '../../data/use-form.ts';
import { useScreenQuery } from '../../data/use-screen-query.ts';
import { Card, Section } from '../../ui/card.tsx';
import { FormFooter } from '../../ui/form-sheet.tsx';
import { Screen } from '../../ui/screen.tsx';
import { Segmented } from '../../ui/segmented.tsx';
import { TextField } from '../../ui/text-field.tsx';
import { Text } from '../../ui/text.tsx';
import { UnsavedChangesGuard } from '../../ui/unsaved-changes.tsx';
import { useConfirmChange } from '../admin/use-confirm-change.ts';
import { HolidayCalendarFields } from '../holidays/holiday-calendar-fields.tsx';
import { MinutesField } from './minutes-field.tsx';
import { useStrings } from './strings.ts';
import { TimeZoneField } from './time-zone-field.tsx';

type MinutesKey = 'cutoffMinutes' | 'offlineAllowanceMinutes';
type FormValues = Omit<OrganisationSettings, MinutesKey> & Record<MinutesKey, number | string>;

function getCutoffExample(cutoffMinutes: number) {
  const { start, end } = DEFAULT_SHIFT;
  return {
    start,
    deadline: wallTimeOf(Math.min(getMinuteOfDay(start) + cutoffMinutes, getMinuteOfDay(end))),
  };
}

function OrganisationForm({ settings }: { settings: OrganisationSettings }) {
  const t = useStrings();
  const { api } = useSession();
  const confirmChange = useConfirmChange();
  const [savedSettings, setSavedSettings] = useState(settings);
  const form = useForm<FormValues, OrganisationSettings>({
    schema: organisationForm,
    initial: settings,
    async onSubmit(newSettings) {
      const change = await api.organisation.update(getChangedFields(savedSettings, newSettings));
      setSavedSettings(newSettings);
      form.set(newSettings);
      await confirmChange(t('saved'), change);
    },
  });
  const { cutoffMinutes, plan } = form.values;
  const isDirty = Object.keys(getChangedFields<FormValues>(savedSettings, form.values)).length > 0;

  return (
    <Screen title={t('title')} footer={<FormFooter form={form} />}>
      <Section title={t('general')}>
        <Card gap={16}>
          <TextField label={t('name')} {...form.textField('name')} />
          <TimeZoneField hint={t('timezoneHint')} {...form.field('timezone')} />
          <HolidayCalendarFields value={form.values} onChange={form.set} />
        </Card>
      </Section>
      <Section title={t('posting')}>
        <Card gap={16}>
          <MinutesField
            label={t('cutoff')}
            hint={
              typeof cutoffMinutes === 'number'
                ? t('cutoffExample', getCutoffExample(cutoffMinutes))
                : t('cutoffHint')
            }
            {...form.textField('cutoffMinutes')}
          />
          <MinutesField
            label={t('allowance')}
            hint={t('allowanceHint')}
            {...form.textField('offlineAllowanceMinutes')}
          />
        </Card>
      </Section>
      <Section title={t('plan')}>
        <Card gap={8}>
          <Segmented
            label={t('plan')}
            options={PLANS.map((value) => ({ value, label: t(value) }))}
            {...form.field('plan')}
          />
          <Text preset="secondary" color="textFaint">
            {t(`${plan}Hint`)}
          </Text>
        </Card>
      </Section>
      <UnsavedChangesGuard isDirty={isDirty} />
    </Screen>
  );
}

export function OrganisationScreen() {
  const t = useStrings();
  // The form copies the first data that it gets, so a previous visit's data must not be cached.
  const query = useScreenQuery(useSession().queries.organisation.get.queryOptions({ gcTime: 0 }));
  if (query.data) return <OrganisationForm settings={query.data} />;
  return (
    <Screen title={t('title')}>
      <Loaded query={query}>{() => null}</Loaded>
    </Screen>
  );
}
