import type {FeedbackReport} from '../../src/services/firebase/feedback';

export function createFakeFeedbackApi() {
  const reports = new Map<string, FeedbackReport>();
  const faults = {
    isUnreachable: false,
    /** The report is stored, but the call never settles. */
    isReplyLost: false,
    refusedText: null as string | null,
  };

  async function sendFeedback(report: FeedbackReport): Promise<void> {
    if (faults.isUnreachable || report.text === faults.refusedText) {
      throw new Error(`Write of feedback/${report.id} failed`);
    }
    if (!reports.has(report.id)) {
      reports.set(report.id, report);
    }
    return faults.isReplyLost ? new Promise(() => {}) : undefined;
  }

  return {sendFeedback, faults, getReports: () => [...reports.values()]};
}
