import {FieldValue, getFirestore, type DocumentReference} from 'firebase-admin/firestore';
import {onDocumentWritten} from 'firebase-functions/v2/firestore';

/** Can be repeated from the start after an interruption at any step. */
async function purgeRunDocuments(userRef: DocumentReference, runId: string) {
  const {firestore} = userRef;
  const runRef = userRef.collection('runs').doc(runId);
  // The tombstone comes first: from then on the rules refuse a late chunk from another phone.
  await firestore.runTransaction(async transaction => {
    // Without this check, a purge during account deletion would leave a document behind.
    if ((await transaction.get(userRef)).exists) {
      const tombstoneRef = userRef.collection('tombstones').doc(runId);
      transaction.set(tombstoneRef, {syncedAt: FieldValue.serverTimestamp()});
    }
  });
  await firestore.recursiveDelete(runRef);
}

/** Replaces a run that has the `deleted` flag, and its subdocuments, with a tombstone. */
export const purgeRun = onDocumentWritten(
  {document: 'users/{userId}/runs/{runId}', retry: true},
  async ({data, params}) => {
    if (data?.after.get('deleted') === true) {
      await purgeRunDocuments(getFirestore().collection('users').doc(params.userId), params.runId);
    }
  },
);
