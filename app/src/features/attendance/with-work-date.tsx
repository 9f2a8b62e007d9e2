import type { CalendarDate } from '@standup/domain/calendar-date';
import type { ReactNode } from 'react';
import { Loaded } from '../../data/loaded.tsx';
import { Screen } from '../../ui/screen.tsx';
import { useToday } from '../home/use-today.ts';

interface Props {
  /** The screen's title while the work date is loading. */
  title: string;
  children: (workDate: CalendarDate) => ReactNode;
}

/** Renders a screen once the user's current work date is known. The device's date may differ. */
export function WithWorkDate({ title, children }: Props) {
  const query = useToday();
  if (query.data) return children(query.data.workDate);
  return (
    <Screen title={title}>
      <Loaded query={query}>{() => null}</Loaded>
    </Screen>
  );
}
