import { BackHandler } from 'react-native';

type BackListener = Parameters<typeof BackHandler.addEventListener>[1];

/** Makes Escape act as Android's back button, which react-native-web only complains about. */
export function installBackButton() {
  let listeners: BackListener[] = [];

  BackHandler.addEventListener = (_name, listener) => {
    listeners = [listener, ...listeners];
    return { remove: () => (listeners = listeners.filter((other) => other !== listener)) };
  };

  const pressBack = (event: KeyboardEvent) => {
    if (event.key === 'Escape' && listeners.some((listener) => listener(event)))
      event.stopPropagation();
  };
  addEventListener('keydown', pressBack, { capture: true });
}
