export const saturdays = {};
