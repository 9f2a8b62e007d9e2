import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { useSession } from '../../data/session.ts';
import { useScreenQuery } from '../../data/use-screen-query.ts';
import { useNavigator } from '../../navigation/hooks.ts';
import { RowGroup } from '../../ui/card.tsx';
import { Icon } from '../../ui/icon.tsx';
import { ListRow } from '../../ui/list-row.tsx';
import { useStrings } from './strings.ts';

/** Renders nothing while the user has no device time to accept. */
export function DeviceTimesLink() {
  const t = useStrings();
  const navigation = useNavigator();
  const { data } = useScreenQuery(useSession().queries.corrections.listDeviceTimes.queryOptions());
  if (!data?.totalCount) return null;
  return (
    <RowGroup>
      <ListRow
        chevron
        title={t('toReview', { count: data.totalCount })}
        leading={<Icon glyph={CloudUpload} color="warning" />}
        onPress={() => navigation.push('DeviceTimes')}
      />
    </RowGroup>
  );
}
