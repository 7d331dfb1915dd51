/** Every screen and what it is opened with. `useNavigation()` is typed by this. */
export type RouteParams = {
  Library: undefined;
  /** `recordingId` is set once a spoken idea is being recorded. */
  Capture: { text?: string; recordingId?: string } | undefined;
  Import: undefined;
  /** `fullWidth` stands in for the route's own while the drawing is open. */
  Bit: { bitId: string; fullWidth?: number; versionId?: string; query?: string; isNew?: boolean };
  Sets: undefined;
  Set: { setId: string };
  Shows: undefined;
  /** `isNew` heads it Log show. */
  Show: { showId: string; isNew?: boolean };
  Venue: { venueId: string };
  Booker: { bookerId: string };
  Live: { setId?: string } | undefined;
  Practice: { setId: string } | { bitId: string; versionId: string };
  PracticeResult: { runId: string };
  Inbox: undefined;
  Share: { as: 'bit' | 'pitch' | 'set' | 'recording'; itemId: string; versionId?: string };
  SharedItem: { shareId: string; invitation?: string };
  Recordings: undefined;
  Recording: { recordingId: string; atMs?: number };
  Settings: undefined;
  Trash: undefined;
  Tv: undefined;
};

export type RouteName = keyof RouteParams;

export interface ScreenProps<Name extends RouteName> {
  route: { key: string; name: Name; params: RouteParams[Name] };
}

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- merged, not declared
    interface RootParamList extends RouteParams {}
  }
}
