rules_version = '2';

// The fields and bounds mirror packages/schema. Text limits there count code points, while size()
// counts UTF-16 units, so each text limit here is doubled.
service cloud.firestore {
  match /databases/{database}/documents {
    match /entitlements/{userId} {
      allow get: if isOwner(userId);
    }

    // There is no delete rule: a deleted record is overwritten with a deletion marker.
    match /users/{userId}/{collection}/{id} {
      allow read: if isOwner(userId) && isBackupCollection(collection);
      allow create: if canWrite(userId, collection, id, request.resource.data);
      // Derived fields, such as textbook progress, are uploaded again at an equal version.
      allow update: if canWrite(userId, collection, id, request.resource.data)
        && request.resource.data.updatedAt >= resource.data.updatedAt;
    }

    function isOwner(userId) {
      return request.auth != null && request.auth.uid == userId;
    }

    function isBackupCollection(collection) {
      return collection in
        ['profile', 'subjects', 'textbooks', 'goals', 'tests', 'results', 'plans', 'logs'];
    }

    function canWrite(userId, collection, id, data) {
      return isOwner(userId)
        && isBackupCollection(collection)
        && isBackupEnabled(userId, data.epoch)
        && data.id == id
        && (collection == 'profile' ? id == 'profile' : isId(id))
        && isSafeInteger(data.updatedAt)
        && data.syncedAt == request.time
        && ('deleted' in data ? isDeletionMarker(collection, data) : isRecord(collection, data));
    }

    // The only document lookup. Every write in a batch reads the same path, which is cached.
    function isBackupEnabled(userId, epoch) {
      let entitlement = get(/databases/$(database)/documents/entitlements/$(userId)).data;
      return request.time.toMillis() < entitlement.get('validUntil', 0)
        && !entitlement.get('isDeleting', false)
        && epoch == entitlement.get('epoch', 0);
    }

    function isDeletionMarker(collection, data) {
      return hasOnlyFields(data, ['deleted', 'mergedIntoId'])
        && data.deleted == true
        && (!('mergedIntoId' in data) || (collection == 'subjects' && isId(data.mergedIntoId)));
    }

    // Reading a missing field is an error, which denies the write: that enforces required fields.
    function isRecord(collection, data) {
      return (collection == 'logs' && isLog(data))
        || (collection == 'plans' && isPlanItem(data))
        || (collection == 'results' && isResult(data))
        || (collection == 'tests' && isTest(data))
        || (collection == 'textbooks' && isTextbook(data))
        || (collection == 'goals' && isGoal(data))
        || (collection == 'subjects' && isSubject(data))
        || (collection == 'profile' && isProfile(data));
    }

    function isLog(data) {
      return hasOnlyFields(data, [
          'subjectId', 'content', 'textbookId', 'planItemId', 'date', 'startTime', 'minutes',
          'pageFrom', 'pageTo', 'source', 'note', 'createdAt'
        ])
        && hasActivity(data)
        && (!('planItemId' in data) || isId(data.planItemId))
        && isDay(data.date)
        && (!('startTime' in data) || isTimeOfDay(data.startTime))
        && isInteger(data.minutes, 1, 720)
        && (!('pageFrom' in data) || isInteger(data.pageFrom, 1, 9999))
        && (!('pageTo' in data) || isInteger(data.pageTo, 1, 9999))
        && data.source in ['timer', 'manual']
        && (!('note' in data) || isText(data.note, 0, 2000))
        && isSafeInteger(data.createdAt);
    }

    function isPlanItem(data) {
      return hasOnlyFields(data, [
          'subjectId', 'content', 'textbookId', 'date', 'plannedMinutes', 'repeatWeekdays',
          'repeatUntil', 'ruleId', 'done', 'doneAt', 'createdAt'
        ])
        && hasActivity(data)
        && isDay(data.date)
        && isInteger(data.plannedMinutes, 5, 600)
        && (!('repeatWeekdays' in data) || isWeekdayList(data.repeatWeekdays))
        && (!('repeatUntil' in data) || isDay(data.repeatUntil))
        && (!('ruleId' in data) || isId(data.ruleId))
        && data.done is bool
        && (!('doneAt' in data) || isSafeInteger(data.doneAt))
        && isSafeInteger(data.createdAt);
    }

    function isResult(data) {
      return hasOnlyFields(data, [
          'testId', 'subjectId', 'score', 'maxScore', 'standardScore', 'grade', 'targetScore'
        ])
        && isId(data.testId)
        && isId(data.subjectId)
        && (!('score' in data) || isDecimal(data.score, 10000))
        && isDecimal(data.maxScore, 10000) && data.maxScore > 0
        && (!('standardScore' in data) || isDecimal(data.standardScore, 200))
        && (!('grade' in data) || isText(data.grade, 0, 40))
        && (!('targetScore' in data) || isDecimal(data.targetScore, 10000));
    }

    function isTest(data) {
      return hasOnlyFields(data, [
          'name', 'type', 'date', 'organizer', 'paperYear', 'note', 'createdAt'
        ])
        && isText(data.name, 1, 120)
        && data.type in ['regular', 'mock', 'pastPaper']
        && isDay(data.date)
        && (!('organizer' in data) || isText(data.organizer, 1, 120))
        && (!('paperYear' in data) || isInteger(data.paperYear, 1900, 2100))
        && (!('note' in data) || isText(data.note, 0, 2000))
        && isSafeInteger(data.createdAt);
    }

    function isTextbook(data) {
      return hasOnlyFields(data, [
          'title', 'subjectId', 'unit', 'total', 'current', 'manualCurrent', 'pass', 'completedAt',
          'createdAt'
        ])
        && isText(data.title, 1, 120)
        && isId(data.subjectId)
        && data.unit in ['page', 'chapter']
        && isInteger(data.total, 1, 9999)
        && isInteger(data.current, 0, 9999)
        && isInteger(data.manualCurrent, 0, 9999)
        && isInteger(data.pass, 1, 9999)
        && (!('completedAt' in data) || isSafeInteger(data.completedAt))
        && isSafeInteger(data.createdAt);
    }

    function isGoal(data) {
      return hasOnlyFields(data, [
          'type', 'subjectId', 'textbookId', 'targetValue', 'startDate', 'deadline', 'status',
          'achievedAt'
        ])
        && data.type in ['dailyMinutes', 'weeklyMinutes', 'standardScore', 'textbookFinish']
        && (!('subjectId' in data) || isId(data.subjectId))
        && (!('textbookId' in data) || isId(data.textbookId))
        && isDecimal(data.targetValue, 10080) && data.targetValue > 0
        && isDay(data.startDate)
        && (!('deadline' in data) || isDay(data.deadline))
        && data.status in ['active', 'achieved', 'expired']
        && (!('achievedAt' in data) || isSafeInteger(data.achievedAt));
    }

    function isSubject(data) {
      return hasOnlyFields(data, ['name', 'color', 'sortOrder', 'archived', 'createdAt'])
        && isText(data.name, 1, 40)
        && data.color.matches('#[0-9A-F]{6}')
        && isSafeInteger(data.sortOrder)
        && data.archived is bool
        && isSafeInteger(data.createdAt);
    }

    function isProfile(data) {
      return hasOnlyFields(data, [
          'stage', 'examDate', 'reminderOn', 'reminderTime', 'timerSettings'
        ])
        && data.stage in ['middle', 'high', 'examPrep']
        && (!('examDate' in data) || isDay(data.examDate))
        && data.reminderOn is bool
        && isTimeOfDay(data.reminderTime)
        && isTimerSettings(data.timerSettings);
    }

    function isTimerSettings(settings) {
      return settings.keys().hasOnly(['work', 'short', 'long', 'roundsBeforeLong'])
        && isInteger(settings.work, 1, 90)
        && isInteger(settings.short, 1, 90)
        && isInteger(settings.long, 1, 90)
        && isInteger(settings.roundsBeforeLong, 1, 12);
    }

    function hasActivity(data) {
      return isId(data.subjectId)
        && isText(data.content, 0, 200)
        && (!('textbookId' in data) || isId(data.textbookId));
    }

    function hasOnlyFields(data, fields) {
      return data.keys().hasOnly(fields.concat(['id', 'updatedAt', 'epoch', 'syncedAt']));
    }

    function isWeekdayList(value) {
      return value is list && isInteger(value.size(), 1, 7) && value.hasOnly([1, 2, 3, 4, 5, 6, 7]);
    }

    function isId(value) {
      return value.matches('[A-Za-z0-9-]{1,64}');
    }

    function isDay(value) {
      return value.matches('[0-9]{4}-(0[1-9]|1[0-2])-(0[1-9]|[12][0-9]|3[01])');
    }

    function isTimeOfDay(value) {
      return value.matches('([01][0-9]|2[0-3]):[0-5][0-9]');
    }

    function isText(value, minSize, maxSize) {
      return value is string && value.size() >= minSize && value.size() <= maxSize;
    }

    // JavaScript treats -0 as an integer, but the Firestore SDK sends it as a float.
    function isInteger(value, min, max) {
      return (value is int || value == 0) && value >= min && value <= max;
    }

    function isSafeInteger(value) {
      return isInteger(value, 0, 9007199254740991);
    }

    function isDecimal(value, max) {
      return value is number && value >= 0 && value <= max;
    }
  }
}
