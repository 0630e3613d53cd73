import type {AppStateService} from './appState/appState';
import type {Bluetooth} from './bluetooth/bluetooth';
import type {Clock} from './clock/clock';
import type {CrashReporter} from './crashReporter/crashReporter';
import type {DeviceInfo} from './device/device';
import type {AccountApi} from './firebase/account';
import type {FeedbackApi} from './firebase/feedback';
import type {SyncApi} from './firebase/sync';
import type {Haptics} from './haptics/haptics';
import type {KeepAwake} from './keepAwake/keepAwake';
import type {LocationService} from './location/location';
import type {MediaServices} from './media/media';
import type {Network} from './network/network';
import type {Notifications} from './notifications/notifications';
import type {Permissions} from './permissions/permissions';
import type {PushGateway} from './push/push';
import type {Speech} from './speech/speech';
import type {KeyValueStorage} from './storage/storage';

/** Everything outside the app's own logic. Each entry point builds one and hands it in. */
export interface Services {
  createUuid(): string;
  clock: Clock;
  storage: KeyValueStorage;
  bluetooth: Bluetooth;
  location: LocationService;
  permissions: Permissions;
  appState: AppStateService;
  network: Network;
  notifications: Notifications;
  crashReporter: CrashReporter;
  haptics: Haptics;
  keepAwake: KeepAwake;
  speech: Speech;
  device: DeviceInfo;
  media: MediaServices;
  accountApi: AccountApi;
  feedbackApi: FeedbackApi;
  syncApi: SyncApi;
  /** Absent in release builds until a push vendor is chosen. */
  push?: PushGateway;
}
