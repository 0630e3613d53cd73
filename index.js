import {FIREBASE_CONFIG} from './src/services/firebase/firebaseConfig';
import {createPhoneFirebaseServices} from './src/services/firebase/phoneFirebase';
import {createPhoneServices} from './src/services/phoneServices';
import {startApp} from './src/startApp';

startApp(
  createPhoneServices({
    storageName: 'instep',
    connectFirebase: authStorage => createPhoneFirebaseServices(FIREBASE_CONFIG, authStorage),
  }),
);
