// On a phone, the system moves the focus between rows by their position.
export { Fragment as RowFocusOrder } from 'react';

export function getRowFocusProps(_rowIndex: number): object {
  return {};
}
