import { create } from 'zustand';

const useSplash = create<{ shown: boolean; title?: string; text?: string }>(() => ({
  shown: true,
}));

export const showSplash = (title: string, text?: string) =>
  useSplash.setState({ shown: true, title, text });

export function hideSplash() {
  useSplash.setState({ shown: false });
  document.documentElement.dataset.launch = 'done';
}

export function showLaunchFailure(error: unknown) {
  showSplash('Skin Diary couldn’t start', String(error));
  document.documentElement.dataset.launch = String(error);
}

export function Splash() {
  const { shown, title, text } = useSplash();
  return (
    shown && (
      <div className="device-splash" role="status">
        <img src="/_host/icon.png" alt="Skin Diary" />
        {title && <h1>{title}</h1>}
        {text && <p>{text}</p>}
      </div>
    )
  );
}
