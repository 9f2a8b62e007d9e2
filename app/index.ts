import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import type { Device } from './src/device/device.ts';
// Without an extension, the browser's build takes a module's `.web.ts` twin.
import { files } from './src/device/files';
import { localReminders } from './src/device/local-reminders';
import { secureStore } from './src/device/secure-store';
import { storage } from './src/device/storage';
import { system } from './src/device/system';
import { tabs } from './src/device/tabs';
import { useRecorder } from './src/device/use-recorder';
import { App } from './src/shell/app.tsx';

const device: Device = {
  ...system,
  files,
  localReminders,
  secureStore,
  storage,
  tabs,
  useRecorder,
};

registerRootComponent(() => createElement(App, { device }));
