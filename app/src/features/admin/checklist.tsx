import type { Overview } from '@standup/contract/organisation';
import CircleCheck from '@lucide/icons/icons/circle-check';
import CircleDashed from '@lucide/icons/icons/circle-dashed';
import { useNavigator } from '../../navigation/hooks.ts';
import { Badge } from '../../ui/badge.tsx';
import { RowGroup, Section } from '../../ui/card.tsx';
import { Icon } from '../../ui/icon.tsx';
import { ListRow } from '../../ui/list-row.tsx';
import { useAdminStrings } from './strings.ts';

const STEPS = [
  { step: 'settings', screen: 'Organisation' },
  { step: 'teams', screen: 'Teams' },
  { step: 'people', screen: 'People' },
  { step: 'leads', screen: 'Teams' },
] as const;

/** Renders nothing once every step is done. */
export function Checklist({ checklist }: Pick<Overview, 'checklist'>) {
  const t = useAdminStrings();
  const navigation = useNavigator();
  const doneCount = STEPS.filter(({ step }) => checklist[step]).length;
  if (doneCount === STEPS.length) return null;

  const progress = t('checklistProgress', { done: doneCount, total: STEPS.length });
  return (
    <Section title={t('checklist')} action={<Badge tone="accent" label={progress} />}>
      <RowGroup>
        {STEPS.map(({ step, screen }) => {
          const title = t(`${step}Step`);
          const isDone = checklist[step];
          return (
            <ListRow
              key={step}
              chevron
              title={title}
              titleColor={isDone ? 'textFaint' : 'text'}
              aria-label={isDone ? t('stepDone', { step: title }) : title}
              leading={
                <Icon
                  glyph={isDone ? CircleCheck : CircleDashed}
                  color={isDone ? 'success' : 'accent'}
                />
              }
              onPress={() => navigation.navigate(screen)}
            />
          );
        })}
      </RowGroup>
    </Section>
  );
}
