export const twoStep = {};
