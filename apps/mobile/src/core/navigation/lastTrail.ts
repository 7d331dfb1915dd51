import type { NavigationState } from '@react-navigation/native';
import type { stateForTrail } from './links';

/** A phone has no reload, so it keeps nothing. */
export const keepTrail = (_state: NavigationState | undefined): void => undefined;

export const stateBeforeReload = (): ReturnType<typeof stateForTrail> => undefined;
