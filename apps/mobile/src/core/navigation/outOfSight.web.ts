import type * as native from './outOfSight';

// Not `display: none`: a list would measure its rows as empty and lose its place.
export const OUT_OF_SIGHT = {
  visibility: 'hidden',
  contentVisibility: 'hidden',
} as typeof native.OUT_OF_SIGHT;
