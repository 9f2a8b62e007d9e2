// Only iOS renders it. This file keeps react-native-screens out of the browser's bundle.
export { Fragment as WindowOverlay } from 'react';
