import {createContext, useContext} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import type {AppDispatch, Core} from '../core/core';
import type {RootState} from '../core/rootReducer';

export const CoreReactContext = createContext<Core | null>(null);

export function useCore(): Core {
  const core = useContext(CoreReactContext);
  if (!core) {
    throw new Error('useCore was called outside CoreReactContext');
  }
  return core;
}

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<RootState>();
