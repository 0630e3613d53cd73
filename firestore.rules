rules_version = '2';

// Whatever is not allowed here is denied, which closes sign-in codes and rate limits to clients.
// docs/sync.md describes each document.
service cloud.firestore {
  match /databases/{database}/documents {
    function isOwner(userId) {
      return request.auth != null && request.auth.uid == userId;
    }

    // The server creates the user document and account deletion removes it first, so a deleted
    // account's unexpired token can write nothing.
    function canWrite(userId) {
      return isOwner(userId) && exists(/databases/$(database)/documents/users/$(userId));
    }

    function hasFields(data, names) {
      return data.keys().hasAll(names) && data.keys().hasOnly(names);
    }

    function isText(value, maxLength) {
      return value is string && value.size() <= maxLength;
    }

    function isNumber(value, min, max) {
      return value is number && value >= min && value <= max;
    }

    function isNullOrNumber(value, min, max) {
      return value == null || isNumber(value, min, max);
    }

    function isList(value, maxSize) {
      return value is list && value.size() <= maxSize;
    }

    function isEpochMs(value) {
      return isNumber(value, 0, 8640000000000000);
    }

    // Last write wins.
    function isNewer() {
      return isEpochMs(request.resource.data.updatedAt)
        && (resource == null || request.resource.data.updatedAt > resource.data.get('updatedAt', -1));
    }

    // A delete needs no newer `updatedAt`, and nothing replaces it.
    function isValidChange(isValidRow) {
      let data = request.resource.data;
      return (resource == null || resource.data.get('deleted', false) != true)
        && data.syncedAt == request.time
        && (data.deleted == true
          ? hasFields(data, ['deleted', 'syncedAt'])
          : data.deleted == false && isValidRow);
    }

    match /users/{userId} {
      function isValidProfile(data) {
        return isText(data.get('displayName', ''), 80)
          && data.get('units', 'km') in ['km', 'mi']
          && isNumber(data.get('weeklyGoalM', 0), 0, 2000000)
          && isNullOrNumber(data.get('heightCm', null), 1, 300)
          && isNullOrNumber(data.get('weightKg', null), 1, 500);
      }

      allow get: if isOwner(userId);
      // `role`, `plan` and the other fields are written only by the server.
      allow update: if isOwner(userId)
        && request.resource.data.diff(resource.data).affectedKeys().hasOnly(
          ['displayName', 'units', 'weeklyGoalM', 'heightCm', 'weightKg', 'updatedAt'])
        && isValidProfile(request.resource.data)
        && isNewer();

      match /runs/{runId} {
        function canWriteRun() {
          return canWrite(userId)
            && runId.size() <= 64
            && !exists(/databases/$(database)/documents/users/$(userId)/tombstones/$(runId));
        }

        function isValidRun(data) {
          return hasFields(data, [
              'mode', 'title', 'notes', 'startedAt', 'utcOffsetMin', 'durationS', 'distanceM',
              'avgPaceSPerKm', 'avgCadenceSpm', 'avgStrideM', 'distanceScale', 'pods', 'pauses',
              'laps', 'bestEffortsS', 'workoutName', 'updatedAt', 'deleted', 'syncedAt'])
            && data.mode in ['indoor', 'treadmill', 'outdoor']
            && isText(data.title, 80)
            && isText(data.notes, 2000)
            && isEpochMs(data.startedAt)
            && isNumber(data.utcOffsetMin, -1440, 1440)
            && isNumber(data.durationS, 0, 176400)
            && isNumber(data.distanceM, 0, 10000000)
            && isNullOrNumber(data.avgPaceSPerKm, 0, 1000000000000)
            && isNullOrNumber(data.avgCadenceSpm, 0, 10000)
            && isNullOrNumber(data.avgStrideM, 0, 1000)
            && isNumber(data.distanceScale, 0.85, 1.15)
            && isList(data.pods, 2)
            && isList(data.pauses, 20000)
            && isList(data.laps, 5000)
            && isList(data.bestEffortsS, 6)
            && (data.workoutName == null || isText(data.workoutName, 80));
        }

        allow read: if isOwner(userId);
        allow create, update: if canWriteRun()
          && isValidChange(isValidRun(request.resource.data) && isNewer());

        match /chunks/{chunkId} {
          function isValidChunk(data) {
            return hasFields(data, ['index', 'bytes'])
              && data.index is int
              && isNumber(data.index, 0, 587)
              && chunkId == string(data.index)
              && data.bytes is bytes
              && data.bytes.size() <= 65536;
          }

          allow read: if isOwner(userId);
          allow create, update: if canWriteRun() && isValidChunk(request.resource.data);
        }

        match /summaries/current {
          allow get: if isOwner(userId);
          allow create, update: if canWriteRun()
            && hasFields(request.resource.data, ['text'])
            && isText(request.resource.data.text, 900000);
        }
      }

      match /tombstones/{runId} {
        allow read: if isOwner(userId);
      }

      match /workouts/{workoutId} {
        function isNullOrStep(step) {
          return step == null || (step is map && hasFields(step, ['end', 'targetPace']));
        }

        function isValidWorkout(data) {
          return hasFields(data,
              ['name', 'warmUp', 'blocks', 'coolDown', 'updatedAt', 'deleted', 'syncedAt'])
            && isText(data.name, 40)
            && isNullOrStep(data.warmUp)
            && isList(data.blocks, 8)
            && isNullOrStep(data.coolDown);
        }

        allow read: if isOwner(userId);
        allow create, update: if canWrite(userId)
          && workoutId.size() <= 64
          && isValidChange(isValidWorkout(request.resource.data) && isNewer());
      }

      match /pods/{podId} {
        function isValidCalibration(data) {
          return hasFields(data, ['serialNumber', 'calibrationFactor', 'calibratedAt', 'updatedAt'])
            && isText(data.serialNumber, 128)
            && isNumber(data.calibrationFactor, 0.85, 1.15)
            && (data.calibratedAt == null || isEpochMs(data.calibratedAt));
        }

        allow read: if isOwner(userId);
        allow create, update: if canWrite(userId)
          && isValidCalibration(request.resource.data)
          && isNewer();
      }
    }

    match /feedback/{feedbackId} {
      function isValidFeedback(data) {
        return hasFields(data, [
            'userId', 'category', 'text', 'runId', 'hasScreenshot', 'platform', 'osVersion',
            'deviceModel', 'appVersion', 'buildNumber', 'firmwareVersions', 'createdAt',
            'receivedAt'])
          && data.category in ['bug', 'suggestion', 'device']
          // The app allows 1,000 code points, each of one or two UTF-16 code units.
          && isText(data.text, 2000)
          && data.text.size() >= 10
          && (data.runId == null || isText(data.runId, 64))
          && data.hasScreenshot is bool
          && data.platform in ['ios', 'android']
          && isText(data.osVersion, 100)
          && isText(data.deviceModel, 100)
          && isText(data.appVersion, 100)
          && isText(data.buildNumber, 100)
          && isText(data.firmwareVersions, 200)
          && data.createdAt is timestamp
          && data.receivedAt == request.time;
      }

      allow create: if canWrite(request.resource.data.userId)
        && isValidFeedback(request.resource.data);
      // A resend after a lost reply is refused; this read tells the app that the first arrived.
      allow get: if isOwner(resource.data.userId);
    }
  }
}
