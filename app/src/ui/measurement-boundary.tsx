// On phones, a covered screen keeps its layout, so its children can go on measuring themselves.
export { Fragment as MeasurementBoundary } from 'react';
