export interface CrashReporter {
  /** Never throws. `context` is a fixed label such as `checkpoint-write`, without personal data. */
  recordError(error: unknown, context: string): void;
}
