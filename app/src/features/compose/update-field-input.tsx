import { lengthOf, LIMITS } from '@standup/domain/limits';
import { blockerLinesOf, linesOf } from '@standup/domain/lines';
import { formatInteger } from '@standup/domain/number-text';
import type { UpdateField } from '@standup/domain/update-text';
import { joinDetails } from '../../ui/bidi.ts';
import { type InputProps, TextField } from '../../ui/text-field.tsx';
import { Text } from '../../ui/text.tsx';
import { useStrings } from './strings.ts';

const COUNT_CHARACTERS_FROM = 1800;

export function UpdateFieldInput({
  name,
  ...input
}: Omit<InputProps, 'label'> & { name: UpdateField; error?: string }) {
  const t = useStrings();
  const count = (name === 'blockers' ? blockerLinesOf : linesOf)(input.value).length;
  const length = lengthOf(input.value);
  const counts = [
    count > 0 && t(`${name}Count`, { count }),
    length >= COUNT_CHARACTERS_FROM &&
      t('length', {
        length: formatInteger(length),
        limit: formatInteger(LIMITS.updateField),
      }),
  ];
  const aside = (
    <Text preset="caption" color={length > LIMITS.updateField ? 'danger' : 'textFaint'} tabular>
      {joinDetails(counts)}
    </Text>
  );
  return (
    <TextField
      growing
      label={t(name)}
      placeholder={t(`${name}Hint`)}
      aside={aside}
      style={{ minHeight: 72 }}
      {...input}
    />
  );
}
