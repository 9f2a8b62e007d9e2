import { useMe } from '../data/use-me.ts';
import { Avatar } from '../ui/avatar.tsx';
import { joinDetails } from '../ui/bidi.ts';
import { Column, Row } from '../ui/stack.tsx';
import { Text } from '../ui/text.tsx';

export function Identity({ size }: { size: 32 | 48 }) {
  const { name, team, organisation } = useMe();
  const large = size === 48;
  return (
    <Row gap={12}>
      <Avatar name={name} size={size} />
      <Column grow>
        <Text preset={large ? 'body' : 'label'} weight="strong" numberOfLines={1}>
          {name}
        </Text>
        <Text preset={large ? 'secondary' : 'caption'} color="textMuted" numberOfLines={1}>
          {joinDetails([team?.name, organisation.name])}
        </Text>
      </Column>
    </Row>
  );
}
