import { useEffect, useState, type ComponentType } from 'react';
import { createApp } from '@/App';
import { launch } from './launch';
import { LockSheet } from './system/LockSheet';
import { showLaunchFailure, Splash } from './system/Splash';

/** The app on a browser device, under the screens that a phone's system would draw. */
export function Phone() {
  const [App, setApp] = useState<ComponentType>();

  useEffect(() => {
    launch()
      .then(createApp)
      .then((created) => setApp(() => created), showLaunchFailure);
  }, []);

  return (
    <>
      {App && <App />}
      <LockSheet />
      <Splash />
    </>
  );
}
