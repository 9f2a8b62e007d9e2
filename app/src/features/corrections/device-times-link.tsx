import CloudUpload from '@lucide/icons/icons/cloud-upload';
import { useNavigator } from '../../navigation/hooks.ts';
import { RowGroup } from '../../ui/card.tsx';
import { IconTile } from '../../ui/icon.tsx';
import { ListRow } from '../../ui/list-row.tsx';
import { useStrings } from './strings.ts';
import { useDeviceTimes } from './use-device-times.ts';

/** Renders nothing while the user has no device time to accept. */
export function DeviceTimesLink() {
  const t = useStrings();
  const navigation = useNavigator();
  const { data } = useDeviceTimes();
  if (!data?.totalCount) return null;
  return (
    <RowGroup>
      <ListRow
        chevron
        title={t('toReview', { count: data.totalCount })}
        leading={<IconTile glyph={CloudUpload} tone="warning" />}
        onPress={() => navigation.push('DeviceTimes')}
      />
    </RowGroup>
  );
}
