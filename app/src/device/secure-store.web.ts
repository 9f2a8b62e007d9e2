export const secureStore = null;
