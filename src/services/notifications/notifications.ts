import type {Unsubscribe} from '../../utils/emitter';

export type RunNotificationAction = 'pause' | 'resume' | 'lap';

export interface NotificationContent {
  title: string;
  body: string;
}

export interface OngoingNotification extends NotificationContent {
  actions: {id: RunNotificationAction; label: string}[];
  isLocationUsed: boolean;
}

export interface Notifications {
  /** Starts or updates the Android foreground service. Does nothing on iOS. */
  showOngoingNotification(notification: OngoingNotification): Promise<void>;
  hideOngoingNotification(): Promise<void>;
  subscribeToActions(listener: (action: RunNotificationAction) => void): Unsubscribe;
  showNotice(content: NotificationContent): Promise<void>;
}
