// On a phone, the native navigators take hidden screens out of the focus order.
export { Fragment as FocusBoundary } from 'react';
