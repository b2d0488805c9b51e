import { createContext, use } from 'react';

/** A context without a default, and the hook that reads it. */
export function requiredContext<T>(name: string) {
  const Context = createContext<T | null>(null);
  function useValue(): T {
    const value = use(Context);
    if (value === null) throw new Error(`No ${name} is provided here`);
    return value;
  }
  return [Context, useValue] as const;
}
