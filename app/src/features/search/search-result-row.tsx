import type { SearchResult } from '@standup/contract/search';
import { Avatar } from '../../ui/avatar.tsx';
import { formatDate } from '../../ui/dates.ts';
import { ListRow } from '../../ui/list-row.tsx';
import { Text } from '../../ui/text.tsx';
import { useColors } from '../../ui/theme.ts';
import { useStrings as useUpdateStrings } from '../updates/strings.ts';

interface Props {
  result: SearchResult;
  isSelected: boolean;
  onPress: () => void;
}

function Excerpt({ segments }: { segments: SearchResult['excerpt'] }) {
  const highlight = { backgroundColor: useColors().warningSoft };
  return (
    <Text preset="secondary" color="textMuted" numberOfLines={3}>
      {segments.map(({ text, isMatch }, index) =>
        isMatch ? (
          <Text key={index} preset="secondary" weight="strong" style={highlight}>
            {text}
          </Text>
        ) : (
          text
        ),
      )}
    </Text>
  );
}

export function SearchResultRow({ result, isSelected, onPress }: Props) {
  const t = useUpdateStrings();
  const { author, workDate, field, excerpt } = result;
  return (
    <ListRow
      oneLine
      title={author.name}
      leading={<Avatar name={author.name} />}
      selected={isSelected}
      onPress={onPress}
      style={{ alignItems: 'flex-start' }}
    >
      <Excerpt segments={excerpt} />
      <Text preset="caption" color="textFaint" style={{ paddingTop: 4 }}>
        {`${formatDate(workDate, 'weekdayShort')} ${formatDate(workDate, 'withYear')} · ${t(field)}`}
      </Text>
    </ListRow>
  );
}
