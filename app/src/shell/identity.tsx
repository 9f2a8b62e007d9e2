import { useMe } from '../data/use-me.ts';
import { Avatar } from '../ui/avatar.tsx';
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
          {[team?.name, organisation.name].filter(Boolean).join(' · ')}
        </Text>
      </Column>
    </Row>
  );
}
