import { useWindowDimensions } from 'react-native';
import { useTextScale } from '../../ui/use-text-scale';

/** `allColumnsWidth` is the window width that every column needs at the default text size. */
export function useTableLayout(allColumnsWidth = 840) {
  const textScale = useTextScale();
  const { width } = useWindowDimensions();
  return { textScale, hasAllColumns: width >= allColumnsWidth * textScale };
}
