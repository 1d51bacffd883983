import { createContext, useContext } from 'react';

/** Creates a context without a default value, and a hook that reads it. */
export function createRequiredContext<Value>(name: string) {
  const Context = createContext<Value | undefined>(undefined);

  function useValue(): Value {
    const value = useContext(Context);
    if (value === undefined) throw new Error(`No ${name} provider is mounted above this component`);
    return value;
  }

  return [Context, useValue] as const;
}
