import type { SaturdayPreviewItem } from '@standup/contract/saturdays';
import type { CalendarDate } from '@standup/domain/calendar-date';
import TriangleAlert from '@lucide/icons/icons/triangle-exclamation-point';
import { RowGroup, Section } from '../../ui/card.tsx';
import { formatDate } from '../../ui/dates.ts';
import { Notice } from '../../ui/states.tsx';
import { CheckboxRow } from '../../ui/toggles.tsx';
import { useStrings } from './strings.ts';

export function SingleDateNotice({ item }: { item: SaturdayPreviewItem | undefined }) {
  const t = useStrings();
  if (item?.isAlreadyAdded) return <Notice message={t('alreadyAddedNotice')} />;
  if (!item?.holidayName) return null;
  const message = t('holidayWarning', { name: item.holidayName });
  return <Notice tone="warning" icon={TriangleAlert} message={message} />;
}

interface PatternPreviewProps {
  items: SaturdayPreviewItem[];
  selectedDates: CalendarDate[];
  onSelect: (date: CalendarDate, isSelected: boolean) => void;
}

export function PatternPreview({ items, selectedDates, onSelect }: PatternPreviewProps) {
  const t = useStrings();
  if (items.length === 0) return <Notice message={t('noMatches')} />;

  function formatNote({ date, holidayName, isAlreadyAdded }: SaturdayPreviewItem) {
    if (isAlreadyAdded) return t('alreadyAdded');
    const key = selectedDates.includes(date) ? 'holidayIncluded' : 'holidaySkipped';
    return holidayName && t(key, { name: holidayName });
  }

  return (
    <Section title={t('preview')} count={selectedDates.length}>
      <RowGroup>
        {items.map((item) => (
          <CheckboxRow
            key={item.date}
            title={formatDate(item.date, 'full')}
            subtitle={formatNote(item)}
            value={selectedDates.includes(item.date)}
            onChange={(isSelected) => onSelect(item.date, isSelected)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
