import '@skin-diary/app/global.css';
import './frame.css';
import { Figtree_400Regular } from '@expo-google-fonts/figtree/400Regular';
import { Figtree_600SemiBold } from '@expo-google-fonts/figtree/600SemiBold';
import { useFonts } from 'expo-font';
import { useEffect, useRef, useState } from 'react';
import type { Handle } from '../handle';
import type { LaunchOptions } from '../launch';
import { Panel } from './Panel';
import { SystemBars } from './SystemBars';

/** On a wide window the app runs in an iframe, so that it measures a phone's screen. */
export function Frame() {
  const screen = useRef<HTMLIFrameElement>(null);
  const waiting = useRef<LaunchOptions[]>([]);
  const [firstAddress] = useState(location.href);
  const [handle, setHandle] = useState<Handle>();
  useFonts({ Figtree_400Regular, Figtree_600SemiBold });

  useEffect(() => {
    const iframe = screen.current;
    function connect() {
      const phone = iframe?.contentWindow;
      if (!phone) return;
      setHandle(phone.skinDiary);
      const followAddress = () => history.replaceState(null, '', phone.location.href);
      phone.navigation.addEventListener('currententrychange', followAddress);
      followAddress();
    }
    window.takeLaunchOptions = async () => waiting.current.pop();
    iframe?.addEventListener('launched', connect);
    return () => iframe?.removeEventListener('launched', connect);
  }, []);

  function relaunch(options: LaunchOptions = {}) {
    waiting.current = [options];
    screen.current?.contentWindow?.location.replace(options.erase ? '/' : location.href);
  }

  return (
    <div className="frame">
      <main className="frame-phone">
        <iframe ref={screen} title="Skin Diary" src={firstAddress} />
        <SystemBars />
      </main>
      <aside className="panel" aria-label="Development controls">
        {handle && <Panel handle={handle} relaunch={relaunch} />}
      </aside>
    </div>
  );
}
