export interface Network {
  /** Whether the phone has a connection. Makes no request. */
  isOnline(): Promise<boolean>;
}
