import { createFakeNetwork, type Controls } from '@skin-diary/stand-ins';

async function readApiUrl(): Promise<string> {
  return (await fetch('/_host/api-url')).text();
}

/** The browser going offline switches airplane mode on. */
export async function createNetwork(controls: Controls) {
  const follow = () => controls.set({ airplaneMode: !navigator.onLine });
  addEventListener('online', follow);
  addEventListener('offline', follow);
  return createFakeNetwork(controls, await readApiUrl(), (url, init) => fetch(url, init));
}
