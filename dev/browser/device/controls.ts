import { createControls } from '@skin-diary/stand-ins';

const ITEM = 'controls';

/** Permissions, purchases and scheduled notifications outlast a reload, as they do a relaunch. */
export function loadControls({ reset = false }) {
  const saved = reset ? null : localStorage.getItem(ITEM);
  const controls = createControls(JSON.parse(saved ?? '{}'));
  controls.subscribe((state) => localStorage.setItem(ITEM, JSON.stringify(state)));
  return controls;
}
