const {existsSync} = require('node:fs');
const path = require('node:path');

const hasIosFirebaseSettings = existsSync(path.join(__dirname, 'ios/GoogleService-Info.plist'));

module.exports = {
  dependencies: hasIosFirebaseSettings
    ? {}
    : // Crashlytics' symbol upload fails a build that lacks the settings file.
      {'@react-native-firebase/crashlytics': {platforms: {ios: {scriptPhases: []}}}},
};
