import {FirebaseError} from 'firebase/app';
import {
  doc,
  getDoc,
  serverTimestamp,
  setDoc,
  Timestamp,
  type Firestore,
} from 'firebase/firestore/lite';
import type {FeedbackApi} from './feedback';

export function createFeedbackApi(firestore: Firestore): FeedbackApi {
  return {
    async sendFeedback({id, createdAt, ...fields}) {
      const reference = doc(firestore, 'feedback', id);
      try {
        await setDoc(reference, {
          ...fields,
          createdAt: Timestamp.fromMillis(createdAt),
          receivedAt: serverTimestamp(),
        });
      } catch (error) {
        // The rules refuse a second write, which happens when the reply to the first was lost.
        const isRefused = error instanceof FirebaseError && error.code === 'permission-denied';
        if (!isRefused || !(await getDoc(reference)).exists()) {
          throw error;
        }
      }
    },
  };
}
