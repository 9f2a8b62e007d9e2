import type { ImportOptions, ImportPreview } from '@standup/contract/people-import';
import { Field } from '../../ui/field.tsx';
import { PickerField } from '../../ui/picker.tsx';
import { Segmented } from '../../ui/segmented.tsx';
import { createAreaOptions, useCountries } from '../holidays/countries.ts';
import { useStrings } from './strings.ts';

interface Props {
  preview: ImportPreview;
  value: ImportOptions;
  onChange: (options: ImportOptions) => void;
}

/** Asks only about what the file leaves ambiguous. */
export function OptionFields({ preview, value, onChange }: Props) {
  const t = useStrings();
  const countries = useCountries().data?.items ?? [];
  return (
    <>
      {preview.usesDateOrder && (
        <Field label={t('dateOrder')} hint={t('dateOrderHint')}>
          <Segmented
            label={t('dateOrder')}
            options={[
              { value: 'day-first', label: t('dayFirst') },
              { value: 'month-first', label: t('monthFirst') },
            ]}
            value={value.dateOrder ?? null}
            onChange={(dateOrder) => onChange({ ...value, dateOrder })}
          />
        </Field>
      )}
      {preview.usesPhoneCountry && (
        <PickerField
          label={t('phoneCountry')}
          options={createAreaOptions(t('ownCountry'), countries)}
          value={value.phoneCountry ?? null}
          onChange={(code) => onChange({ ...value, phoneCountry: code ?? undefined })}
        />
      )}
    </>
  );
}
