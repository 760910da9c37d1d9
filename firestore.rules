rules_version = '2';

// Anything not allowed here is refused. The server bypasses these rules, and makes the same checks in
// functions/lib/guard.ts. Lengths mirror domain/limits.ts.
service cloud.firestore {
  match /databases/{database}/documents {
    function profile(uid) {
      return get(/databases/$(database)/documents/users/$(uid)).data;
    }
    function me() {
      return profile(request.auth.uid);
    }
    // A token stays valid for an hour after a role is revoked or an account deleted, so the profile is asked too.
    function active() {
      return request.auth != null && 'role' in request.auth.token && me().deletionRequestedAt == null;
    }
    function hasRole(role) {
      return active() && request.auth.token.role == role && me().role == role;
    }
    function owns(uid) {
      return request.auth != null && request.auth.uid == uid && active();
    }
    function staff() {
      return hasRole('counselor');
    }
    function manager() {
      return staff() && me().manager;
    }
    function counsels(uid) {
      return staff() && profile(uid).assignedCounselorId == request.auth.uid;
    }

    function shaped(map, keys) {
      return map is map && map.keys().toSet() == keys.toSet();
    }
    function changesOnly(keys) {
      return request.resource.data.diff(resource.data).affectedKeys().hasOnly(keys);
    }
    // size() counts an emoji as two. The app counts it as one, and so does this.
    function text(value, max) {
      return value is string && (value.size() <= max || value.replace('[^\\x{0}-\\x{FFFF}]', '_').size() <= max);
    }
    function date(value) {
      return value.matches('\\d{4}-\\d\\d-\\d\\d');
    }
    function slot(value) {
      return value.matches('\\d{4}-\\d\\d-\\d\\dT\\d\\d:\\d\\d');
    }
    function listOf(value, max) {
      return value is list && value.size() <= max;
    }
    function wording(value, max) {
      return shaped(value, ['en', 'ko']) && text(value.en, max) && text(value.ko, max);
    }

    match /users/{uid} {
      // Also after a deletion request: this is how the person's other devices learn of it.
      allow get: if request.auth != null && request.auth.uid == uid;
      allow update: if owns(uid) && preferences(request.resource.data);

      function preferences(next) {
        return changesOnly(['displayName', 'language', 'replyNotice', 'shareResults'])
          && text(next.displayName, 60) && next.displayName.trim() != ''
          && next.language in ['en', 'ko']
          && next.replyNotice is bool
          && (next.shareResults == false || (next.shareResults == true && hasRole('case_member')));
      }

      // Last write wins, and no stamp can be far enough ahead to lock a record.
      function latestWrite() {
        let next = request.resource.data;
        return owns(uid) && shaped(next, ['content', 'updatedAt', 'syncedAt'])
          && next.syncedAt == request.time
          && next.updatedAt is int && next.updatedAt <= request.time.toMillis() + 5 * 60 * 1000
          && (resource == null || next.updatedAt >= resource.data.updatedAt);
      }
      function content() {
        return request.resource.data.content;
      }
      function madeDuringCase() {
        return hasRole('case_member') || (me().caseEndedAt != null && request.resource.data.updatedAt <= me().caseEndedAt);
      }

      match /diary/{id} {
        allow read: if owns(uid);
        allow create, update: if latestWrite() && (content() == null || entry(content()));

        function entry(it) {
          return shaped(it, ['date', 'mood', 'body', 'createdAt'])
            && date(it.date) && it.mood in [1, 2, 3, 4, 5] && text(it.body, 20000) && it.createdAt is int;
        }
      }

      match /results/{id} {
        allow read: if owns(uid) || (counsels(uid) && profile(uid).shareResults);
        allow create, update: if latestWrite() && (content() == null || result(content()));

        function result(it) {
          return shaped(it, ['questionnaireId', 'version', 'answers', 'score', 'maxScore', 'bandLabel', 'advice', 'crisis', 'takenAt'])
            && it.questionnaireId in ['depression', 'insomnia', 'panic', 'gad', 'ptsd', 'alcohol', 'early_psychosis', 'adhd']
            && it.version is int && listOf(it.answers, 60) && it.score is int && it.maxScore is int
            && wording(it.bandLabel, 60) && wording(it.advice, 600) && it.crisis is bool && it.takenAt is int;
        }
      }

      match /medications/{id} {
        allow read: if owns(uid);
        allow create, update: if latestWrite() && madeDuringCase() && (content() == null || medication(content()));

        function medication(it) {
          return shaped(it, ['name', 'form', 'notes', 'remindersOn', 'regimen', 'earlier'])
            && text(it.name, 80) && it.name != '' && it.form in ['tablet', 'capsule', 'liquid', 'other']
            && text(it.notes, 1000) && it.remindersOn is bool && regimen(it.regimen) && listOf(it.earlier, 2000);
        }
        function regimen(it) {
          return shaped(it, ['since', 'strength', 'dose', 'times', 'weekdays', 'startDate', 'endDate', 'stopped'])
            && slot(it.since) && text(it.strength, 40) && text(it.dose, 40)
            && listOf(it.times, 8) && it.times.join(' ').matches('(\\d\\d:\\d\\d ?)*')
            && listOf(it.weekdays, 7) && it.weekdays.hasOnly([1, 2, 3, 4, 5, 6, 7])
            && date(it.startDate) && (it.endDate == null || date(it.endDate)) && it.stopped is bool;
        }
      }

      match /doseLogs/{id} {
        allow read: if owns(uid);
        allow create, update: if latestWrite() && madeDuringCase() && (content() == null || doseLog(content()));

        function doseLog(it) {
          return shaped(it, ['medicationId', 'scheduledAt', 'status', 'loggedAt'])
            && slot(it.scheduledAt) && id == it.scheduledAt + '_' + it.medicationId
            && it.status in ['taken', 'skipped'] && it.loggedAt is int;
        }
      }

      match /safetyPlan/{id} {
        allow read: if owns(uid);
        allow create, update: if latestWrite() && (content() == null || step(content()))
          && id in ['signs', 'alone', 'distractions', 'people', 'professionals', 'surroundings'];

        function step(it) {
          return shaped(it, ['text', 'contacts']) && text(it.text, 500) && listOf(it.contacts, 6);
        }
      }
    }

    match /threads/{memberId} {
      allow get: if owns(memberId);
      allow read: if staff() && resource.data.counselorId == request.auth.uid;
      allow update: if asking() && changesOnly(['askedAt', 'askedPreview'])
        && request.resource.data.askedAt == request.time && text(request.resource.data.askedPreview, 80);

      function asking() {
        return owns(memberId) && hasRole('case_member');
      }

      match /messages/{id} {
        allow read: if owns(memberId) || counsels(memberId);
        allow create: if (asking() || counsels(memberId)) && message(request.resource.data);

        function message(it) {
          return shaped(it, ['clientId', 'senderId', 'fromMember', 'body', 'sentAt', 'readAt'])
            && text(it.clientId, 64) && it.senderId == request.auth.uid && it.fromMember == (request.auth.uid == memberId)
            && text(it.body, 2000) && it.body.trim() != '' && it.sentAt == request.time && it.readAt == null;
        }
      }
    }

    match /posts/{id} {
      allow read: if active() && (resource.data.status == 'visible' || resource.data.authorAlias == me().alias || staff());
    }
    match /postAuthors/{postId} {
      allow read: if owns(resource.data.userId);
    }
    match /cheers/{id} {
      allow read: if owns(resource.data.userId);
    }
    match /reports/{id} {
      allow read: if owns(resource.data.userId) || staff();
    }
    match /reviews/{postId} {
      allow read: if staff();
    }

    match /periodicals/{id} {
      allow read: if staff() || (active() && resource.data.published == true);

      match /{part}/{partId} {
        allow get: if staff() || (active() && get(/databases/$(database)/documents/periodicals/$(id)).data.published);
      }
    }

    match /questionnaires/{type} {
      allow read: if active();
    }
    match /center/settings {
      allow get: if true;
    }
    match /center/heldWords {
      allow get: if manager();
    }
    match /callbacks/{uid} {
      allow get: if owns(uid);
      allow read: if staff();
    }
    match /deletionRequests/{uid} {
      allow read: if staff();
    }
    match /auditLog/{id} {
      allow read: if manager();
    }
  }
}
