export type Bytes = Uint8Array<ArrayBuffer>;

/** Somewhere in the user's own cloud that holds named blobs. An adapter holds no rules. */
export interface CloudPlace {
  /** Empty for a place that nothing has been written to. */
  list(): Promise<string[]>;
  /** Null when there is no such blob. */
  read(name: string): Promise<Bytes | null>;
  /** Adds or replaces. */
  write(name: string, bytes: Bytes): Promise<void>;
  /** Does nothing when there is no such blob. */
  remove(name: string): Promise<void>;
}

export const CLOUD_PROVIDERS = ['folder', 'icloud', 'drive'] as const;
export type CloudProvider = (typeof CLOUD_PROVIDERS)[number];

/** What is stored to find a cloud again at the next launch. */
export interface CloudLocation {
  provider: CloudProvider;
  /** The folder's or the account's name, for the user. */
  label: string;
  /** Means something only to the adapter. */
  address: string;
}

/** What this platform offers. */
export interface Cloud {
  providers: CloudProvider[];
  /** Asks the user for a folder or an account. Null when they cancel. */
  choose(provider: CloudProvider): Promise<CloudLocation | null>;
  /** Asks again for access that has lapsed. Call it from a press. */
  renewAccess(location: CloudLocation): Promise<void>;
  /** `area` is a subfolder or a zone. One area holds nothing of another. */
  open(location: CloudLocation, area: string): CloudPlace;
  /** Where the cloud itself can let one person into one area. */
  invitations?: {
    /** Resolves to the address that the person accepts. */
    send(area: string, email: string): Promise<string>;
    accept(invitation: string): Promise<CloudLocation>;
  };
}

export const CLOUD_FAILURES = [
  'signedOut',
  'needsAccess',
  'missing',
  'full',
  'unreachable',
] as const;
export type CloudFailure = (typeof CLOUD_FAILURES)[number];

/** Only a press can mend these, since the platform then asks the user. */
export const needsUser = (failure: string | null) =>
  failure === 'needsAccess' || failure === 'signedOut';

export class CloudError extends Error {
  constructor(
    readonly failure: CloudFailure,
    /** How long the service asked to be left alone. */
    readonly retryAfterMs = 0,
  ) {
    super(failure);
  }
}

/** Turns whatever a place throws into a `CloudError`. */
export function withFailures(
  place: CloudPlace,
  errorOf: (cause: unknown) => CloudError,
): CloudPlace {
  const fail = (cause: unknown) => {
    throw cause instanceof CloudError ? cause : errorOf(cause);
  };
  return {
    list: () => place.list().catch(fail),
    read: (name) => place.read(name).catch(fail),
    write: (name, bytes) => place.write(name, bytes).catch(fail),
    remove: (name) => place.remove(name).catch(fail),
  };
}
