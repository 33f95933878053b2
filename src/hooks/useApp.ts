import { createContext, use, useSyncExternalStore } from 'react';

import type { App } from '@/src/actions/app';
import type { WorkState } from '@/src/actions/state';
import type { Store } from '@/src/actions/store';

export const AppContext = createContext<App | null>(null);

export function useApp(): App {
  const app = use(AppContext);
  if (!app) throw new Error('useApp needs AppContext');
  return app;
}

/** Renders again only when the selected value changes, so `select` must not build a new object. */
export function useSelected<State, Value>(store: Store<State>, select: (state: State) => Value): Value {
  return useSyncExternalStore(store.subscribe, () => select(store.get()));
}

export function useWork<Value>(select: (work: WorkState) => Value): Value {
  return useSelected(useApp().work, select);
}
