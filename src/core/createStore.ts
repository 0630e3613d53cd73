import {configureStore, createListenerMiddleware} from '@reduxjs/toolkit';
import {persistStore, type Persistor} from 'redux-persist';
import type {Services} from '../services/services';
import {writeFailed, writeSucceeded} from './app/app.slice';
import type {AppDispatch, Core, CoreContext} from './core';
import {createRootReducer, type RootState} from './rootReducer';
import {createChunkStore} from './runs/chunkStore';
import {createSummaryStore} from './runs/summaryStore';
import {removeArchivedRows} from './storage/archive';
import {createPersistence} from './storage/persistence';
import {serializeStorage} from './storage/serializedStorage';

/** `extraArgument` is handed to thunks; the caller fills it in before any is dispatched. */
export function createStore(services: Services, extraArgument: Core) {
  const {crashReporter} = services;
  const storage = serializeStorage(services.storage);
  const persistence = createPersistence({
    services,
    storage,
    onWriteSuccess: () => store.dispatch(writeSucceeded('state')),
    onWriteFailure(error) {
      crashReporter.recordError(error, 'state-write');
      store.dispatch(writeFailed('state'));
    },
  });
  const listeners = createListenerMiddleware<RootState, AppDispatch>({
    onError: error => crashReporter.recordError(error, 'store-listener'),
  });
  const store = configureStore({
    reducer: createRootReducer(persistence.persistSlice),
    // Both development checks walk the whole state, with every run, on each packet.
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: {extraArgument},
        immutableCheck: false,
        serializableCheck: false,
      }).prepend(listeners.middleware),
  });
  let persistor: Persistor | undefined;

  /** Returns false, and writes nothing, if a slice is unreadable and is not to be archived. */
  async function rehydrateStore(archiveUnreadable: boolean) {
    if (persistor) {
      return true;
    }
    const unreadableKeys = await persistence.readSlices();
    if (unreadableKeys.length > 0 && !archiveUnreadable) {
      return false;
    }
    for (const key of unreadableKeys) {
      await persistence.archiveSlice(key);
    }
    await new Promise<void>(resolve => {
      persistor = persistStore(store, null, resolve);
    });
    return true;
  }

  const chunkStore = createChunkStore(storage, crashReporter);
  const context: CoreContext = {
    services,
    storage,
    chunkStore,
    summaryStore: createSummaryStore(storage, chunkStore),
    dispatch: store.dispatch,
    getState: store.getState,
    startListening: listeners.startListening,
    watchState(selectValue, listener) {
      let value = selectValue(store.getState());
      return store.subscribe(() => {
        const previousValue = value;
        value = selectValue(store.getState());
        if (value === previousValue) {
          return;
        }
        try {
          listener(value, previousValue);
        } catch (error) {
          // The error would otherwise abort whichever code dispatched, such as the recorder.
          crashReporter.recordError(error, 'store-listener');
        }
      });
    },
    async saveState() {
      await persistor?.flush();
      await persistence.flushValues();
    },
    removeArchivedState: () => removeArchivedRows(storage),
  };
  return {store, context, rehydrateStore};
}
