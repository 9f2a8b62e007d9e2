import { useOnline } from '../../data/reachability.ts';
import { useFailureMessage } from '../../data/strings.ts';
import { Button } from '../../ui/button.tsx';
import { Notice } from '../../ui/states.tsx';
import { useStrings } from './strings.ts';
import { TotalsGrid } from './totals.tsx';
import { type GroupPeriod, useAllTotals } from './use-group-totals.ts';

/** The total of a group that has more pages than are loaded, added up on request. */
export function GrandTotal(period: GroupPeriod) {
  const t = useStrings();
  const isOnline = useOnline();
  const getFailureMessage = useFailureMessage();
  const { query, fetchedCount } = useAllTotals(period);
  if (query.data) return <TotalsGrid totals={query.data} />;

  function getMessage(): string {
    if (query.isFetching) return t('addingUp', { count: fetchedCount });
    return query.error ? getFailureMessage(query.error) : t('noTotalYet');
  }

  return (
    <Notice tone={query.error ? 'danger' : undefined} message={getMessage()}>
      <Button
        small
        ground="surface"
        label={t('addUp')}
        disabled={!isOnline}
        busy={query.isFetching}
        onPress={() => void query.refetch()}
      />
    </Notice>
  );
}
