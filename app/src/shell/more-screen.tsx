import { StackActions } from '@react-navigation/native';
import { useMe } from '../data/use-me.ts';
import { useNavigator } from '../navigation/hooks.ts';
import { RowGroup } from '../ui/card.tsx';
import { Icon } from '../ui/icon.tsx';
import { ListRow } from '../ui/list-row.tsx';
import { Screen } from '../ui/screen.tsx';
import { moreFor } from './destinations.ts';
import { Identity } from './identity.tsx';
import { useStrings } from './strings.ts';

export function MoreScreen() {
  const t = useStrings();
  const navigation = useNavigator();
  return (
    <Screen title={t('more')}>
      <Identity size={48} />
      {moreFor(useMe()).map((group) => (
        <RowGroup key={group[0]?.screen}>
          {group.map(({ screen, label, icon }) => (
            <ListRow
              key={screen}
              title={t(label)}
              leading={<Icon glyph={icon} />}
              chevron
              onPress={() => navigation.dispatch(StackActions.push(screen))}
            />
          ))}
        </RowGroup>
      ))}
    </Screen>
  );
}
