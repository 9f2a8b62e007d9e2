import User from '@lucide/icons/icons/user';
import { useSelection } from '../../navigation/hooks.ts';
import { Panes } from '../../ui/panes.tsx';
import { EmptyState } from '../../ui/states.tsx';
import { PeopleList } from './people-list.tsx';
import { PersonDetail } from './person-detail.tsx';
import { usePeopleStrings } from './strings.ts';

export function PeopleScreen() {
  const t = usePeopleStrings();
  const { selected, select, close } = useSelection('People', 'person');
  return (
    <Panes
      list={<PeopleList openPersonId={selected} onOpen={select} />}
      detail={!!selected && <PersonDetail key={selected} id={selected} />}
      placeholder={<EmptyState icon={User} message={t('choose')} />}
      onCloseDetail={close}
    />
  );
}
