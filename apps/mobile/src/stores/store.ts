import type { Kind } from '@notebook/domain/records/kinds';
import { configureStore } from '@reduxjs/toolkit';
import type { Services } from '@/services/services';
import { notebookApi } from './notebookApi';
import { rootReducer } from './rootReducer';

const TYPED_KINDS: Kind[] = ['bit', 'version'];

export function createStore(services: Services) {
  const store = configureStore({
    reducer: rootReducer,
    devTools: false,
    middleware: (defaults) =>
      defaults({
        thunk: { extraArgument: services },
        // Both walk every cached row on every action.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(notebookApi.middleware),
    // By default a query's result waits for the next frame, and is then drawn in the one after.
    enhancers: (defaults) => defaults({ autoBatch: { type: 'tick' } }),
  });

  const changed = new Set<Kind>();
  function refresh() {
    const kinds = [...changed];
    changed.clear();
    store.dispatch(notebookApi.util.invalidateTags(kinds));
  }
  services.notebook.onChange((kinds) => {
    for (const kind of kinds) changed.add(kind);
    // Typing is saved five times a second, and redrawing the lists for each save would delay keys.
    if (kinds.every((kind) => TYPED_KINDS.includes(kind))) services.autosave.afterTyping(refresh);
    else refresh();
  });
  return store;
}

export type AppStore = ReturnType<typeof createStore>;
export type RootState = ReturnType<AppStore['getState']>;
export type AppDispatch = AppStore['dispatch'];
