import { useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';

const GUARD_MS = 500;

/** Keeps the second half of a double tap off the buttons that the first half brought up. */
export function TapGuard({ className, children }: { className?: string; children: ReactNode }) {
  const [guarding, setGuarding] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setGuarding(false), GUARD_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <View className={className}>
      {children}
      {guarding && <View collapsable={false} className="absolute inset-0" />}
    </View>
  );
}
