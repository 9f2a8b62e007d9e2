import CloudOff from '@lucide/icons/icons/cloud-off';
import { View } from 'react-native';
import { useOnline } from '../data/reachability.ts';
import { Icon } from '../ui/icon.tsx';
import { Row } from '../ui/stack.tsx';
import { Text } from '../ui/text.tsx';
import { useColors } from '../ui/theme.ts';
import { useAnnouncement } from '../ui/use-announcement.ts';
import { useStrings } from './strings.ts';

export function OfflineBanner() {
  const t = useStrings();
  const { warningSoft } = useColors();
  const isOnline = useOnline();
  useAnnouncement(isOnline ? undefined : t('offline'));
  return (
    <View role="status">
      {!isOnline && (
        <Row justify="center" padding={4} style={{ backgroundColor: warningSoft }}>
          <Icon glyph={CloudOff} size={14} color="warning" />
          <Text preset="label" weight="medium" color="warning">
            {t('offline')}
          </Text>
        </Row>
      )}
    </View>
  );
}
