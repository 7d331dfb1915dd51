import { useMemo } from 'react';
import { useDispatch } from 'react-redux';
import type { Services } from '@/services/services';
import type { AppDispatch } from '@/stores/store';

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();

/** The services that the store was made with. */
export function useServices(): Services {
  const dispatch = useAppDispatch();
  return useMemo(() => dispatch((_dispatch, _getState, services) => services), [dispatch]);
}
