import { configureStore } from '@reduxjs/toolkit';
import type { Services } from '@/services/services';
import { notebookApi } from './notebookApi';
import { rootReducer } from './rootReducer';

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
  services.notebook.onChange((kinds) => store.dispatch(notebookApi.util.invalidateTags(kinds)));
  return store;
}

export type AppStore = ReturnType<typeof createStore>;
export type RootState = ReturnType<AppStore['getState']>;
export type AppDispatch = AppStore['dispatch'];
