import type {Services} from '../services';
import {createAccountApi} from './account.api';
import {createFeedbackApi} from './feedback.api';
import type {FirebaseClient} from './firebaseClient';
import {createSyncApi} from './sync.api';

export type FirebaseServices = Pick<Services, 'accountApi' | 'feedbackApi' | 'syncApi'>;

export function createFirebaseServices(client: FirebaseClient): FirebaseServices {
  return {
    accountApi: createAccountApi(client),
    feedbackApi: createFeedbackApi(client.firestore),
    syncApi: createSyncApi(client.firestore),
  };
}
