export const config = {
  /** The largest image that "Share to chat app" sends. A megabyte is 1,000,000 bytes. */
  chatAppImageLimitBytes: 10_000_000,
};
