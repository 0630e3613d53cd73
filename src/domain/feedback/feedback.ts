export const FEEDBACK_CATEGORIES = ['bug', 'suggestion', 'device'] as const;
export const MIN_FEEDBACK_LENGTH = 10;
export const MAX_FEEDBACK_LENGTH = 1000;
export const MAX_SCREENSHOT_BYTE_COUNT = 10_000_000;

export type FeedbackCategory = (typeof FEEDBACK_CATEGORIES)[number];

/** Counts code points without the surrounding white space, so a simple emoji counts once. */
export function countFeedbackCharacters(text: string) {
  return Array.from(text.trim()).length;
}
