import { createContext, use } from 'react';
import { type StoreApi, useStore } from 'zustand';

/** Returns a context and a hook that throws outside its provider. */
export function createRequiredContext<Value>(name: string) {
  const Context = createContext<Value | null>(null);

  function useRequiredContext(): Value {
    const value = use(Context);
    if (value === null) throw new Error(`${name} is used outside its provider`);
    return value;
  }

  return [Context, useRequiredContext] as const;
}

/** Returns a context for a store, a selector hook, and a hook for the store itself. */
export function createStoreContext<State>(name: string) {
  const [Context, useStoreApi] = createRequiredContext<StoreApi<State>>(name);

  function useSelector<Selected>(selector: (state: State) => Selected): Selected {
    return useStore(useStoreApi(), selector);
  }

  return [Context, useSelector, useStoreApi] as const;
}
