import type { FocusItem } from '@standup/contract/focus';
import ArrowRight from '@lucide/icons/icons/arrow-right';
import CloudUpload from '@lucide/icons/icons/cloud-upload';
import Redo2 from '@lucide/icons/icons/redo-2';
import Target from '@lucide/icons/icons/target';
import { useSession } from '../../data/session.ts';
import { useAction } from '../../data/use-action.ts';
import { Badge } from '../../ui/badge.tsx';
import { RowGroup, Section } from '../../ui/card.tsx';
import { formatDate } from '../../ui/dates.ts';
import { Icon } from '../../ui/icon.tsx';
import { ListRow } from '../../ui/list-row.tsx';
import { Row } from '../../ui/stack.tsx';
import { EmptyState } from '../../ui/states.tsx';
import { Text } from '../../ui/text.tsx';
import { CheckboxRow } from '../../ui/toggles.tsx';
import { useStrings } from './strings.ts';
import type { Today } from './today.ts';
import { tickFocus } from './writes.ts';

const OFTEN_CARRIED = 3;

export function CarriedBadge({ times }: { times: number }) {
  const t = useStrings();
  if (times === 0) return null;
  return (
    <Badge
      icon={Redo2}
      tone={times >= OFTEN_CARRIED ? 'warning' : 'neutral'}
      label={times === 1 ? t('carriedOver') : t('carriedTimes', { count: times })}
    />
  );
}

/** A line of a queued update that will become a focus item or a blocker. */
export function UnsentLineRow({ text }: { text: string }) {
  const t = useStrings();
  return (
    <ListRow
      title={text}
      subtitle={t('addedWhenSent')}
      leading={<Icon glyph={CloudUpload} size={22} color="outline" />}
    />
  );
}

interface FocusRowProps {
  item: FocusItem;
  dated?: boolean;
  onToggle: (item: FocusItem) => void;
}

function FocusRow({ item, dated, onToggle }: FocusRowProps) {
  const t = useStrings();
  const { text, state, forDate, timesCarried } = item;

  if (state === 'carried') {
    return (
      <ListRow
        title={text}
        titleColor="textFaint"
        subtitle={t('movedOn')}
        leading={<Icon glyph={ArrowRight} size={22} color="outline" />}
      />
    );
  }
  return (
    <CheckboxRow
      title={text}
      titleColor={state === 'done' ? 'textFaint' : 'text'}
      value={state === 'done'}
      onChange={() => onToggle(item)}
    >
      {(dated || timesCarried > 0) && (
        <Row wrap>
          {dated && (
            <Text preset="secondary" color="textMuted">
              {formatDate(forDate)}
            </Text>
          )}
          <CarriedBadge times={timesCarried} />
        </Row>
      )}
    </CheckboxRow>
  );
}

export function FocusList({ today: { focus, workDate, unsentFocusTexts } }: { today: Today }) {
  const t = useStrings();
  const { outbox } = useSession();
  const toggle = useAction(({ id, text, state }: FocusItem) =>
    outbox.add(tickFocus, { id, text, state: state === 'done' ? 'open' : 'done' }),
  );
  const current = focus.filter(({ forDate }) => forDate <= workDate);
  const later = focus.filter(({ forDate }) => forDate > workDate);
  const hasNextUp = later.length > 0 || unsentFocusTexts.length > 0;
  return (
    <>
      {(current.length > 0 || !hasNextUp) && (
        <Section title={t('focus')}>
          <RowGroup>
            {current.map((item) => (
              <FocusRow key={item.id} item={item} onToggle={toggle.run} />
            ))}
            {focus.length === 0 && <EmptyState icon={Target} message={t('noFocus')} />}
          </RowGroup>
        </Section>
      )}
      {hasNextUp && (
        <Section title={t('nextUp')}>
          <RowGroup>
            {later.map((item) => (
              <FocusRow key={item.id} item={item} onToggle={toggle.run} dated />
            ))}
            {unsentFocusTexts.map((text) => (
              <UnsentLineRow key={text} text={text} />
            ))}
          </RowGroup>
        </Section>
      )}
    </>
  );
}
