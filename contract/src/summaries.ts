export const summaries = {};
