import { createContext, use } from 'react';
import type { Files } from './files.ts';
import type { LocalReminders } from './local-reminders.ts';
import type { Recorder } from './recorder.ts';
import type { SecureStore } from './secure-store.ts';
import type { Storage } from './storage.ts';
import type { Tabs } from './tabs.ts';

/** All that the app needs of a phone or a browser. The entry point hands the real ones in. */
export interface Device {
  /** In a browser, the server that sent the page. A phone has to ask. */
  ownServer: string | null;
  storage: Storage;
  /** Null in a browser, whose session is a cookie that scripts cannot read. */
  secureStore: SecureStore | null;
  tabs: Tabs;
  files: Files;
  /** Null in a browser. */
  localReminders: LocalReminders | null;
  /** A React hook, because expo-audio ties a recorder's lifetime to a component. */
  useRecorder: () => Recorder;
  newId(): string;
  onNetworkChange(listener: () => void): () => void;
  copyText(text: string): Promise<unknown>;
  tapLightly(): void;
}

export const DeviceContext = createContext<Device | null>(null);

export function useDevice(): Device {
  const device = use(DeviceContext);
  if (!device) throw new Error('No device was handed to the app');
  return device;
}
