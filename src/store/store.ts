import { combineReducers, configureStore } from '@reduxjs/toolkit';
import { useDispatch, useSelector } from 'react-redux';
import { PERSIST, persistReducer, persistStore, REHYDRATE, type Storage } from 'redux-persist';
import autoMergeLevel2 from 'redux-persist/lib/stateReconciler/autoMergeLevel2';

import { settingsSlice } from './settingsSlice';
import * as viewState from './viewState';

const reducer = combineReducers({ ...viewState, settings: settingsSlice.reducer });

export type AppState = ReturnType<typeof reducer>;

export function createStore(storage: Storage) {
  const store = configureStore({
    reducer: persistReducer<AppState>(
      // Merging two levels deep gives a field that is new in this version its default.
      { key: 'view', storage, whitelist: Object.keys(viewState), stateReconciler: autoMergeLevel2 },
      reducer,
    ),
    middleware: (defaults) =>
      defaults({
        immutableCheck: false,
        serializableCheck: { ignoredActions: [PERSIST, REHYDRATE] },
      }),
  });
  return { store, persistor: persistStore(store) };
}

export const useAppDispatch =
  useDispatch.withTypes<ReturnType<typeof createStore>['store']['dispatch']>();
export const useAppSelector = useSelector.withTypes<AppState>();
