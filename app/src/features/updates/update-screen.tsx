import { useParams } from '../../navigation/hooks.ts';
import { UpdateDetail } from './update-detail.tsx';

export function UpdateScreen() {
  const [{ id }] = useParams('Update');
  return <UpdateDetail key={id} id={id} />;
}
