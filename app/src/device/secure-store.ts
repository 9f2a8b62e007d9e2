import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';

/** Keys may hold only letters, digits, `.`, `-` and `_`. */
export interface SecureStore {
  get(key: string): Promise<string | null>;
  set(key: string, value: string): Promise<void>;
  remove(key: string): Promise<void>;
}

export const secureStore: SecureStore | null = {
  get: getItemAsync,
  set: setItemAsync,
  remove: deleteItemAsync,
};
