import { createContext, useContext } from 'react';

/** A context, and a hook for it that throws outside its provider. */
export function requiredContext<Value>(name: string) {
  const Context = createContext<Value | null>(null);
  Context.displayName = name;

  function useRequired(): Value {
    const value = useContext(Context);
    if (value === null) throw new Error(`No ${name} provider is above this component.`);
    return value;
  }

  return [Context, useRequired] as const;
}
