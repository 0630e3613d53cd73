export interface FirebaseConfig {
  projectId: string;
  apiKey: string;
  appId: string;
}

/**
 * The web app's settings from the Firebase console; they identify the project and are not secret.
 * While they are empty, the app works for guests and says that sign-in is unavailable.
 */
export const FIREBASE_CONFIG: FirebaseConfig = {projectId: '', apiKey: '', appId: ''};
