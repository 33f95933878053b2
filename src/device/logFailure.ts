/** For a failure that the user has been told about in other words, or that costs them nothing. */
export function logFailure(error: unknown): void {
  console.warn(error);
}
