/** An edit always moves `updatedAt` forward, even on a phone whose clock is behind. */
export function getNextUpdatedAt(previousUpdatedAt: number, wallTimeMs: number) {
  return Math.max(previousUpdatedAt + 1, wallTimeMs);
}
