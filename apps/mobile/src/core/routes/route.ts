import type { ParseKeys } from 'i18next';
import type { ComponentType } from 'react';
import type { IconName } from '@/components/ui/Icon';
import type { AREAS } from '@/i18n';
import type { RouteName, ScreenProps } from '@/utils/routeParams';

type AnyKey = ParseKeys<typeof AREAS>;

interface RouteOf<Name extends RouteName> {
  name: Name;
  /** As `bits/:bitId`. Other params travel in the query. */
  path: string;
  /** The document title, as `sets:title`. A screen may set a better one with `setOptions`. */
  title: AnyKey;
  /**
   * The screen itself, or a loader that keeps it off the launch path:
   * `{ load: () => import('…').then((file) => file.SetScreen) }`.
   */
  screen:
    ComponentType<ScreenProps<Name>> | { load: () => Promise<ComponentType<ScreenProps<Name>>> };
  /** When wide, takes the list's room too, always or below this window width. */
  fullWidth?: boolean | number;
  /** On a tab's first screen: what stands beside its list, when wide, until something is opened. */
  nothingOpen?: { icon: IconName; title: AnyKey; body: AnyKey };
}

export type Route = { [Name in RouteName]: RouteOf<Name> }[RouteName];
