import { useCallback, useState } from 'react';
import { useBackButton } from '@/lib/useBackButton';
import { Setup } from './components/Setup';
import { Welcome } from './components/Welcome';

export function OnboardingScreen() {
  const [welcomed, setWelcomed] = useState(false);
  const back = useCallback(() => setWelcomed(false), []);
  useBackButton(welcomed, back);
  return welcomed ? <Setup onBack={back} /> : <Welcome onDone={() => setWelcomed(true)} />;
}
