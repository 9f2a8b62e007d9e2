/** Only a browser has wheel events. */
export const marginScrollProps = {};
