export type FeedbackApi = object;
