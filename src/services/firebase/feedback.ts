import type {FeedbackCategory} from '../../domain/feedback/feedback';

/** What support reads in `feedback/{id}`. */
export interface FeedbackReport {
  id: string;
  userId: string;
  category: FeedbackCategory;
  text: string;
  runId: string | null;
  hasScreenshot: boolean;
  platform: 'ios' | 'android';
  osVersion: string;
  deviceModel: string;
  appVersion: string;
  buildNumber: string;
  firmwareVersions: string;
  /** Epoch milliseconds on the phone's clock. */
  createdAt: number;
}

export interface FeedbackApi {
  /** Resolves once the report is stored. Sending the same `id` again stores nothing more. */
  sendFeedback(report: FeedbackReport): Promise<void>;
}
