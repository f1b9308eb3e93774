/** The device's connectivity, which does not prove that the server is reachable. */
export interface Network {
  isConnected(): Promise<boolean>;
  /** Calls `listener` on each change, and returns the function that unsubscribes it. */
  subscribe(listener: (isConnected: boolean) => void): () => void;
}
