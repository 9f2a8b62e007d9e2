import { MINUTES_PER_DAY, getMinuteOfDay, type WallTime, wallTimeOf } from '@standup/domain/time';
import Clock from '@lucide/icons/icons/clock';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from './button.tsx';
import { Field, type FieldProps, OpenerField } from './field.tsx';
import { RadioGroup } from './radio-group.tsx';
import { Sheet } from './sheet.tsx';
import { Stepper } from './stepper.tsx';
import { useUiStrings } from './strings.ts';
import { Tappable } from './tappable.tsx';
import { Text } from './text.tsx';
import { radius, TOUCH_TARGET } from './tokens.ts';

const numbers = (count: number, step: number) =>
  Array.from({ length: count }, (_, index) => String(index * step).padStart(2, '0'));
const HOURS = numbers(24, 1);
const MINUTES = numbers(12, 5);

function Grid({
  label,
  choices,
  value,
  onChange,
}: {
  label: string;
  choices: string[];
  value: string;
  onChange: (value: string) => void;
}) {
  return (
    <Field label={label}>
      <RadioGroup label={label} columnCount={6} style={styles.grid}>
        {choices.map((choice) => (
          <Tappable
            key={choice}
            role="radio"
            aria-checked={choice === value}
            {...(choice === value && { ground: 'accentSoft', pressedGround: 'accentSoft' })}
            onPress={() => onChange(choice)}
            style={styles.cell}
          >
            <Text
              tabular
              weight={choice === value ? 'strong' : undefined}
              color={choice === value ? 'accent' : 'text'}
            >
              {choice}
            </Text>
          </Tappable>
        ))}
      </RadioGroup>
    </Field>
  );
}

interface Props extends FieldProps {
  value: WallTime | null;
  placeholder?: string;
  disabled?: boolean;
  onChange: (time: WallTime) => void;
  /** For a time that is optional. The button that clears it shows the placeholder. */
  onClear?: () => void;
}

export function TimeField({ value, onChange, onClear, ...field }: Props) {
  const t = useUiStrings();
  const [picking, setPicking] = useState<WallTime | null>(null);
  const finish = (action: () => void) => () => {
    setPicking(null);
    action();
  };

  return (
    <>
      <OpenerField
        {...field}
        icon={Clock}
        text={value ?? undefined}
        onPress={() => setPicking(value ?? '09:00')}
      />
      {picking !== null && (
        <Sheet
          title={field.label}
          onClose={() => setPicking(null)}
          header={
            <Stepper
              text={picking}
              previousLabel={t('minuteEarlier')}
              nextLabel={t('minuteLater')}
              onStep={(step) =>
                setPicking(wallTimeOf(getMinuteOfDay(picking) + step + MINUTES_PER_DAY))
              }
            />
          }
          footer={
            <>
              <Button kind="primary" label={t('done')} onPress={finish(() => onChange(picking))} />
              {onClear && value !== null && (
                <Button
                  kind="quiet"
                  label={field.placeholder ?? t('clear')}
                  onPress={finish(onClear)}
                />
              )}
            </>
          }
        >
          <Grid
            label={t('hour')}
            choices={HOURS}
            value={picking.slice(0, 2)}
            onChange={(hour) => setPicking(hour + picking.slice(2))}
          />
          <Grid
            label={t('minute')}
            choices={MINUTES}
            value={picking.slice(3)}
            onChange={(minute) => setPicking(picking.slice(0, 3) + minute)}
          />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: {
    width: '16.66%',
    minHeight: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
  },
});
