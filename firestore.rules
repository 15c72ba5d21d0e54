rules_version = '2';

// The numeric bounds mirror src/domain. tests/rules runs one table of boundary values against both.
service cloud.firestore {
  match /databases/{database}/documents {
    function isSignedIn() {
      return request.auth != null;
    }

    function getCaller() {
      return get(/databases/$(database)/documents/users/$(request.auth.uid)).data;
    }

    // A transfer increments tokenVersion, which invalidates the previous phone's unexpired ID token.
    // The claim exceeds the stored value only after a backup has been restored.
    function hasCurrentSession(user) {
      return user.deleted == false
        && request.auth.token.get('tokenVersion', 0) >= user.tokenVersion;
    }

    function hasUid(userId) {
      return isSignedIn() && request.auth.uid == userId;
    }

    function isOwner(userId) {
      return hasUid(userId) && hasCurrentSession(getCaller());
    }

    function isIntegerBetween(value, min, max) {
      return value is int && value >= min && value <= max;
    }

    function isNumberBetween(value, min, max) {
      return value is number && value >= min && value <= max;
    }

    function hasExactFields(data, fields) {
      return data.keys().hasAll(fields) && data.keys().hasOnly(fields);
    }

    function isValidPressure(pressure) {
      return isIntegerBetween(pressure.systolic, 60, 260)
        && isIntegerBetween(pressure.diastolic, 30, 160)
        && pressure.systolic > pressure.diastolic;
    }

    function isValidBloodPressureTarget(target) {
      return target == null
        || (hasExactFields(target, ['systolic', 'diastolic']) && isValidPressure(target));
    }

    function isDateBefore(date, time) {
      return date.matches('[0-9]{4}-[0-9]{2}-[0-9]{2}')
        && timestamp.date(int(date[0:4]), int(date[5:7]), int(date[8:10])) < time;
    }

    function isValidStepGoal(goal) {
      return goal == null || isIntegerBetween(goal, 1000, 30000);
    }

    // The list is append-only, so that a change of goal rewrites no past day. A future endDate,
    // from a clock that runs ahead, would keep every later goal from applying.
    function isValidGoalAppend(goals, storedGoals) {
      let entry = goals[goals.size() - 1];
      return goals.size() <= 1000
        && goals == storedGoals.concat([entry])
        && hasExactFields(entry, ['endDate', 'goal'])
        && isDateBefore(entry.endDate, request.time + duration.value(9, 'h'))
        && isValidStepGoal(entry.goal);
    }

    function isValidStampDates(dates) {
      return dates is map
        && dates.keys().join('').size() <= 10000
        && dates.values().join('').matches('([0-9]{4}-[0-9]{2}-[0-9]{2})*');
    }

    // A checkpoint is final, so it must end long before the days that can still change.
    function isValidCheckpoint(totals) {
      return hasExactFields(totals, ['endDate', 'steps', 'distanceKm', 'kcal', 'yenSaved',
          'firstStampDates', 'lastStampDates'])
        && isDateBefore(totals.endDate, request.time - duration.value(90, 'd'))
        && isIntegerBetween(totals.steps, 0, 10000000000)
        && isNumberBetween(totals.distanceKm, 0, 10000000000)
        && isNumberBetween(totals.kcal, 0, 10000000000)
        && isNumberBetween(totals.yenSaved, 0, 10000000000)
        && isValidStampDates(totals.firstStampDates)
        && isValidStampDates(totals.lastStampDates);
    }

    // Refuses controls, line separators, bidi controls, stacked marks and invisible names.
    function isValidNickname(nickname) {
      let visibleText = nickname.replace(
        '[\\p{Cf}\\x{115F}\\x{1160}\\x{2800}\\x{3164}\\x{FE00}-\\x{FE0F}\\x{FFA0}]', '');
      return nickname == nickname.trim()
        && nickname.matches('[^\\p{Cc}\\p{Zl}\\p{Zp}]{2,12}')
        && nickname.matches('[^\\x{061C}\\x{200E}\\x{200F}\\x{202A}-\\x{202E}\\x{2066}-\\x{2069}]*')
        && !visibleText.matches('.*[\\p{Mn}\\p{Me}]{3}.*')
        && visibleText.replace('[\\p{Zs}\\p{Mn}\\p{Me}]', '').matches('.{2,}');
    }

    function isValidProfile(user) {
      let goals = user.get('pastStepGoals', []);
      let storedGoals = resource.data.get('pastStepGoals', []);
      return user.nickname is string
        // A stored nickname that is not valid must not block a change of another field.
        && (user.nickname == resource.data.nickname || isValidNickname(user.nickname))
        && isIntegerBetween(user.birthYear, 1900, (request.time + duration.value(9, 'h')).year())
        && user.sex in ['m', 'f', 'other']
        && isNumberBetween(user.heightCm, 100, 250)
        && user.municipalityId is string
        && (user.municipalityId == resource.data.municipalityId
          || exists(/databases/$(database)/documents/municipalities/$(user.municipalityId)))
        && isValidStepGoal(user.dailyStepGoal)
        && isValidBloodPressureTarget(user.get('bloodPressureTarget', null))
        && (goals == storedGoals || isValidGoalAppend(goals, storedGoals))
        && isIntegerBetween(user.get('seenStampCount', 0), 0, 1000000)
        && user.seenMilestoneIds is list
        && user.seenMilestoneIds.size() <= 200
        && user.seenMilestoneIds.join('').size() <= 10000;
    }

    // A write that timed out can arrive after a later one. An equal revision is a retry.
    function hasCurrentRevision() {
      let storedRevision = resource == null ? 0 : resource.data.get('revision', 0);
      let maxSafeInteger = 9007199254740991;
      return isIntegerBetween(request.resource.data.get('revision', 0), storedRevision, maxSafeInteger);
    }

    // Accepts a calendar date up to tomorrow in Japan, for a phone whose clock runs ahead.
    // A later day can still be removed, which stores 0 steps.
    function isValidStepDate(date, steps) {
      let dayOfMonth = int(date[8:10]);
      let utcMidnight = timestamp.date(int(date[0:4]), int(date[5:7]), 1)
        + duration.value(dayOfMonth - 1, 'd');
      return date.matches('(19|2[0-9])[0-9]{2}-(0[1-9]|1[0-2])-[0-3][0-9]')
        && utcMidnight.day() == dayOfMonth
        && (steps == 0 || utcMidnight <= request.time + duration.value(9 + 24, 'h'));
    }

    function isValidDailySteps(day, userId, date) {
      let requiredFields = ['userId', 'date', 'steps', 'distanceKm', 'kcal', 'yenSaved', 'source',
        'exceedsStepLimit', 'uploadedAt'];
      return day.keys().hasAll(requiredFields)
        && day.keys().hasOnly(requiredFields.concat(['revision']))
        && hasCurrentRevision()
        && day.userId == userId
        && day.date == date
        && isValidStepDate(date, day.steps)
        && day.source in ['health', 'manual']
        && isIntegerBetween(day.steps, 0, day.source == 'manual' ? 100000 : 10000000)
        && isNumberBetween(day.distanceKm, 0, 10000000)
        && isNumberBetween(day.kcal, 0, 10000000)
        && isNumberBetween(day.yenSaved, 0, 10000000)
        && day.exceedsStepLimit == (day.steps > 100000)
        && day.uploadedAt == request.time;
    }

    function hasValuesOnlyIn(record, fields) {
      let nullValues = {'weightKg': null, 'systolic': null, 'diastolic': null, 'pulse': null,
        'dietItems': null, 'checkupKind': null};
      return record.diff(nullValues).changedKeys().hasOnly(fields);
    }

    function isValidWeight(record) {
      return record.type == 'weight'
        && hasValuesOnlyIn(record, ['weightKg'])
        && isNumberBetween(record.weightKg, 20, 300);
    }

    function isValidBloodPressure(record) {
      return record.type == 'bp'
        && hasValuesOnlyIn(record, ['systolic', 'diastolic', 'pulse'])
        && isValidPressure(record)
        && (record.pulse == null || isIntegerBetween(record.pulse, 30, 220));
    }

    function isValidDiet(record) {
      return record.type == 'diet'
        && hasValuesOnlyIn(record, ['dietItems'])
        && record.dietItems is list
        && record.dietItems.size() > 0
        && record.dietItems.size() == record.dietItems.toSet().size()
        && record.dietItems.hasOnly(['vegetables', 'breakfast', 'lessSalt']);
    }

    function isValidCheckup(record) {
      return record.type == 'checkup'
        && hasValuesOnlyIn(record, ['checkupKind'])
        && record.checkupKind in ['specific', 'cancer', 'dental', 'other'];
    }

    function hasValidAnnotations(record) {
      let note = record.get('note', null);
      let tookMedication = record.get('tookMedication', null);
      return record.deleted
        ? note == null && tookMedication == null
        : (note == null || note.matches('(?s).{0,200}'))
          && (tookMedication == null || tookMedication is bool);
    }

    function isValidRecord(record, userId, recordId) {
      let requiredFields = ['id', 'userId', 'type', 'recordedAt', 'weightKg', 'systolic',
        'diastolic', 'pulse', 'dietItems', 'checkupKind', 'updatedAt', 'deleted'];
      let optionalFields = ['note', 'tookMedication', 'utcOffsetMinutes', 'revision'];
      return record.keys().hasAll(requiredFields)
        && record.keys().hasOnly(requiredFields.concat(optionalFields))
        && hasCurrentRevision()
        && record.id == recordId
        && recordId.matches('[0-9a-fA-F-]{36}')
        && record.userId == userId
        && record.type in ['weight', 'bp', 'diet', 'checkup']
        && record.recordedAt is timestamp
        // The margin accepts a phone whose clock runs ahead. A record beyond it can still be deleted.
        && (record.deleted == true || record.recordedAt <= request.time + duration.value(1, 'd'))
        && record.updatedAt is timestamp
        && record.deleted is bool
        && isIntegerBetween(record.get('utcOffsetMinutes', 0), -720, 840)
        && hasValidAnnotations(record)
        && (record.deleted
          ? hasValuesOnlyIn(record, [])
          : isValidWeight(record) || isValidBloodPressure(record) || isValidDiet(record)
            || isValidCheckup(record));
    }

    match /users/{userId} {
      allow get: if hasUid(userId) && hasCurrentSession(resource.data);
      allow update: if hasUid(userId)
        && hasCurrentSession(resource.data)
        && request.resource.data.diff(resource.data).affectedKeys().hasOnly(['nickname',
          'birthYear', 'sex', 'heightCm', 'municipalityId', 'dailyStepGoal', 'seenMilestoneIds',
          'pastStepGoals', 'seenStampCount', 'bloodPressureTarget'])
        && isValidProfile(request.resource.data);

      match /dailySteps/{date} {
        allow read: if isOwner(userId);
        allow create, update: if isOwner(userId)
          && isValidDailySteps(request.resource.data, userId, date);
      }

      match /records/{recordId} {
        allow read: if isOwner(userId);
        allow create: if isOwner(userId) && isValidRecord(request.resource.data, userId, recordId);
        allow update: if isOwner(userId)
          && isValidRecord(request.resource.data, userId, recordId)
          && request.resource.data.type == resource.data.type;
      }

      match /checkpoints/course {
        allow get: if isOwner(userId);
        allow create, update: if isOwner(userId) && isValidCheckpoint(request.resource.data);
      }

      match /points/{entryId} {
        allow read: if isOwner(userId);
      }

      match /checkIns/{eventId} {
        allow read: if isOwner(userId);
      }
    }

    match /municipalities/{municipalityId} {
      allow read: if true;
    }

    match /tiers/{tierId} {
      allow read: if isSignedIn();
    }
  }
}
