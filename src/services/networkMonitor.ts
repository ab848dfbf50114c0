export interface NetworkMonitor {
  /** Reports the current status, then every change. Returns the unsubscribe function. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
}
