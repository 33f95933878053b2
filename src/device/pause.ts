/**
 * React Native queues an idle callback straight on its scheduler, behind touches and renders. A timer waits
 * for the next frame on Android, and `setImmediate` is a microtask, which lets nothing through.
 */
export function pause(): Promise<void> {
  return new Promise((resolve) => requestIdleCallback(() => resolve()));
}
