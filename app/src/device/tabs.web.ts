import type { Tabs } from './tabs.ts';

const channel = new BroadcastChannel('standup');

export const tabs: Tabs = {
  // Plain HTTP has no locks. Two tabs may then both send a write, which the server does only once.
  oneAtATime: async (name, work) =>
    window.isSecureContext ? navigator.locks.request(name, work) : work(),
  tellOthers: (topic, message) => channel.postMessage({ topic, message }),
  listen(topic, listener) {
    const onMessage = ({ data }: MessageEvent<{ topic: string; message: unknown }>) => {
      if (data.topic === topic) listener(data.message);
    };
    channel.addEventListener('message', onMessage);
    return () => channel.removeEventListener('message', onMessage);
  },
};
