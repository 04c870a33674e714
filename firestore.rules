rules_version = '2';

// A path without a rule is denied. Numeric limits repeat packages/domain; the rules tests compare the two.
service cloud.firestore {
  match /databases/{database}/documents {
    function hasRole(role) {
      return request.auth != null && request.auth.token.get('role', null) == role;
    }

    function isUser(uid) {
      return request.auth != null && request.auth.uid == uid;
    }

    function isExpert(uid) {
      return isUser(uid) && hasRole('expert');
    }

    function isParticipant(record) {
      return isUser(record.expertId) || isUser(record.studentId);
    }

    function isIntegerInRange(value, min, max) {
      return value is int && value >= min && value <= max;
    }

    function isText(value, maxLength) {
      return value is string && value.size() > 0 && value.size() <= maxLength;
    }

    function isObjectPath(value, scope, ownerId) {
      return value is string
        && value.matches('[A-Za-z]+/[A-Za-z0-9_-]+/[A-Za-z0-9_-]{1,64}')
        && value.split('/')[0:2] == [scope, ownerId];
    }

    function isUnchanged(fieldName) {
      return !(fieldName in request.resource.data.diff(resource.data).affectedKeys());
    }

    // Platform

    match /config/platform {
      allow get: if true;
    }

    match /students/{uid} {
      allow get: if isUser(uid);
    }

    // Profiles

    function isValidExpertUpdate(expert) {
      return expert.diff(resource.data).affectedKeys().hasOnly([
          'bio', 'photoUrl', 'messageRateTzs', 'callRatePerMinTzs', 'minCallMinutes', 'bookingsPaused', 'locale'
        ])
        && (isUnchanged('bio') || isText(expert.bio, 1000))
        && (isUnchanged('photoUrl') || isObjectPath(expert.photoUrl, 'profilePhotos', request.auth.uid))
        && isIntegerInRange(expert.messageRateTzs, 1000, 500000)
        && isIntegerInRange(expert.callRatePerMinTzs, 100, 50000)
        && isIntegerInRange(expert.minCallMinutes, 5, 60)
        && expert.bookingsPaused is bool
        && expert.locale in ['en', 'sw'];
    }

    match /experts/{uid} {
      allow read: if isUser(uid) || hasRole('reviewer');
      allow update: if isExpert(uid) && isValidExpertUpdate(request.resource.data);
    }

    match /credentials/{credentialId} {
      allow read: if hasRole('reviewer') || isUser(resource.data.expertId);
    }

    match /publicProfiles/{uid} {
      allow read: if request.auth != null;
    }

    // A slot id is `{expertId}_{index}` with an index from 0 to 41.
    function isOwnSlotId(slotId) {
      return slotId.matches('[^_]+_([1-3]?[0-9]|4[01])') && isExpert(slotId.split('_')[0]);
    }

    function isValidSlot(slot) {
      return slot.keys().hasOnly(['expertId', 'weekday', 'startMinute', 'endMinute'])
        && isUser(slot.expertId)
        && isIntegerInRange(slot.weekday, 0, 6)
        && isIntegerInRange(slot.startMinute, 0, 1439)
        && isIntegerInRange(slot.endMinute, slot.startMinute + 1, 1440);
    }

    match /slots/{slotId} {
      allow read: if isUser(resource.data.expertId);
      allow create, update: if isOwnSlotId(slotId) && isValidSlot(request.resource.data);
      allow delete: if isOwnSlotId(slotId);
    }

    // Chat

    function isValidMessage(message) {
      return message.keys().hasOnly(['senderId', 'type', 'body', 'sentAt', 'deliveredAt', 'readAt'])
        && isUser(message.senderId)
        && message.type == 'text'
        && isText(message.body, 4000)
        && message.sentAt == request.time
        && message.deliveredAt == null
        && message.readAt == null;
    }

    // A cursor position never moves back and never lies in the future.
    function isValidCursorField(cursor, fieldName) {
      let epoch = timestamp.value(0);
      let position = cursor.get(fieldName, epoch);
      return position is timestamp
        && position <= request.time
        && (resource == null || position >= resource.data.get(fieldName, epoch));
    }

    function isValidReadCursor(cursor) {
      return cursor.keys().hasOnly(['deliveredUpTo', 'readUpTo'])
        && isValidCursorField(cursor, 'deliveredUpTo')
        && isValidCursorField(cursor, 'readUpTo');
    }

    // Threads

    function getThread(threadId) {
      return get(/databases/$(database)/documents/threads/$(threadId)).data;
    }

    function canPostInThread(thread) {
      return isParticipant(thread)
        && (thread.state == 'active' || (thread.state == 'awaitingReply' && request.time < thread.replyDeadlineAt));
    }

    match /threads/{threadId} {
      allow read: if isParticipant(resource.data);

      match /messages/{messageId} {
        allow read: if isParticipant(getThread(threadId));
        allow create: if canPostInThread(getThread(threadId)) && isValidMessage(request.resource.data);
      }

      match /readCursors/{uid} {
        allow read: if isUser(uid) || isUser(getThread(threadId).expertId);
        allow create, update: if isUser(uid) && isParticipant(getThread(threadId))
          && isValidReadCursor(request.resource.data);
      }
    }

    // Calls

    function getCall(callId) {
      return get(/databases/$(database)/documents/calls/$(callId)).data;
    }

    function isValidSignal(signal) {
      return signal.keys().hasOnly(['senderId', 'payload', 'sentAt'])
        && isUser(signal.senderId)
        && isText(signal.payload, 32000)
        && signal.sentAt == request.time;
    }

    match /calls/{callId} {
      allow read: if isParticipant(resource.data);

      match /signals/{signalId} {
        allow read: if isParticipant(getCall(callId));
        allow create: if isParticipant(getCall(callId)) && getCall(callId).state == 'live'
          && isValidSignal(request.resource.data);
      }
    }

    match /extensions/{extensionId} {
      allow read: if isParticipant(resource.data);
    }

    // Groups

    function isActiveMember(groupId) {
      let membership = get(/databases/$(database)/documents/memberships/$(groupId + '_' + request.auth.uid)).data;
      return membership.state == 'active' && request.time < membership.accessEndsAt;
    }

    match /groups/{groupId} {
      allow read: if isUser(resource.data.expertId);
      allow get: if isActiveMember(groupId);
    }

    match /memberships/{membershipId} {
      allow read: if isParticipant(resource.data);
    }

    // Money

    match /payoutMethods/{payoutMethodId} {
      allow read: if isUser(resource.data.expertId);
    }

    match /wallets/{uid} {
      allow get: if isUser(uid);
    }

    match /walletTxns/{txnId} {
      allow read: if isUser(resource.data.expertId);
    }

    match /earningsTotals/{totalsId} {
      allow read: if isUser(resource.data.expertId);
    }
  }
}
