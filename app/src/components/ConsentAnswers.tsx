import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { Button, type ButtonProps } from './Button';

/** Outlasts a double tap on whatever opened the question. */
const DEAF_MS = 500;

export function ConsentAnswers({ actions }: { actions: readonly ButtonProps[] }) {
  const [deaf, setDeaf] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setDeaf(false), DEAF_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <View className="mt-1 flex-row flex-wrap gap-2">
      {actions.map((action) => (
        <Button key={action.label} className="min-w-[45%] grow" {...action} />
      ))}
      {deaf && <View collapsable={false} className="absolute inset-0" />}
    </View>
  );
}
