import { useState } from 'react';
import { Setup } from './components/Setup';
import { Welcome } from './components/Welcome';

export function OnboardingScreen() {
  const [welcomed, setWelcomed] = useState(false);
  return welcomed ? (
    <Setup onBack={() => setWelcomed(false)} />
  ) : (
    <Welcome onDone={() => setWelcomed(true)} />
  );
}
