import type { SummaryBlocker } from '@standup/contract/summaries';
import CircleCheck from '@lucide/icons/icons/circle-check';
import OctagonAlert from '@lucide/icons/icons/octagon-exclamation-point';
import { StyleSheet } from 'react-native';
import { useNavigator } from '../../navigation/hooks.ts';
import { Badge } from '../../ui/badge.tsx';
import { joinDetails } from '../../ui/bidi.ts';
import { RowGroup, Section } from '../../ui/card.tsx';
import { formatDate } from '../../ui/dates.ts';
import { Icon } from '../../ui/icon.tsx';
import { ListRow } from '../../ui/list-row.tsx';
import { Row } from '../../ui/stack.tsx';
import { useStrings } from './strings.ts';

function BlockerRow({ text, person, raisedOn, resolvedOn, updateId }: SummaryBlocker) {
  const t = useStrings();
  const navigation = useNavigator();
  return (
    <ListRow
      title={text}
      subtitle={joinDetails([person.name, t('raisedOn', { date: formatDate(raisedOn) })])}
      onPress={updateId ? () => navigation.push('Update', { id: updateId }) : undefined}
    >
      <Row style={styles.status}>
        {resolvedOn ? (
          <Badge
            tone="success"
            icon={CircleCheck}
            label={t('resolvedOn', { date: formatDate(resolvedOn) })}
          />
        ) : (
          <Badge tone="danger" icon={OctagonAlert} label={t('open')} />
        )}
      </Row>
    </ListRow>
  );
}

export function WeekBlockers({ blockers }: { blockers: SummaryBlocker[] }) {
  const t = useStrings();
  return (
    <Section title={t('blockers')} count={blockers.length}>
      <RowGroup>
        {blockers.length === 0 && (
          <ListRow
            title={t('noBlockers')}
            titleColor="textMuted"
            leading={<Icon glyph={CircleCheck} color="success" />}
          />
        )}
        {blockers.map((blocker) => (
          <BlockerRow key={blocker.id} {...blocker} />
        ))}
      </RowGroup>
    </Section>
  );
}

const styles = StyleSheet.create({ status: { paddingTop: 4 } });
