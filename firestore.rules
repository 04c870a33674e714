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
          'bio', 'photoUrl', 'messageRateTzs', 'callRatePerMinTzs', 'minCallMinutes', 'bookingsPaused', 'locale',
          'pushToken', 'pushPlatform', 'disabledNotifications'
        ])
        && (isUnchanged('bio') || isText(expert.bio, 1000))
        && (isUnchanged('photoUrl') || isObjectPath(expert.photoUrl, 'profilePhotos', request.auth.uid))
        && isIntegerInRange(expert.messageRateTzs, 1000, 500000)
        && isIntegerInRange(expert.callRatePerMinTzs, 100, 50000)
        && isIntegerInRange(expert.minCallMinutes, 5, 60)
        && expert.bookingsPaused is bool
        && isValidPushToken(expert.get('pushToken', null), expert.get('pushPlatform', null))
        && (isUnchanged('disabledNotifications') || isValidPreferenceList(expert.disabledNotifications))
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

    function hasOnlyMessageKeys(message, typeKeys) {
      return message.keys().removeAll(typeKeys)
        .hasOnly(['senderId', 'senderName', 'type', 'body', 'replyTo', 'sentAt', 'deliveredAt', 'readAt']);
    }

    function isValidMedia(message, contentTypePattern, maxMegabytes, typeKeys) {
      return hasOnlyMessageKeys(message, typeKeys.concat(['mediaUrl', 'contentType', 'sizeBytes']))
        && (message.body == '' || isText(message.body, 4000))
        && message.contentType.matches(contentTypePattern)
        && isIntegerInRange(message.sizeBytes, 1, maxMegabytes * 1024 * 1024);
    }

    function isValidVoiceNote(message) {
      return message.type == 'voice'
        && isValidMedia(message, 'audio/mp4', 25, ['durationSec', 'waveform'])
        && isIntegerInRange(message.durationSec, 1, 180)
        && message.get('waveform', '').matches('[0-9]{0,28}');
    }

    function isValidPhoto(message) {
      return message.type == 'photo'
        && isValidMedia(message, 'image/(jpeg|png)', 25, ['widthPx', 'heightPx'])
        && isIntegerInRange(message.get('widthPx', 1), 1, 1600)
        && isIntegerInRange(message.get('heightPx', 1), 1, 1600);
    }

    function isValidClip(message) {
      return message.type == 'clip'
        && isValidMedia(message, 'video/(mp4|quicktime|3gpp|webm)', 150, ['durationSec'])
        && isIntegerInRange(message.durationSec, 1, 60);
    }

    function isValidFile(message) {
      return message.type == 'file'
        && isValidMedia(message, '[a-z]{1,20}/[A-Za-z0-9_.+-]{1,100}', 25, ['fileName'])
        && isText(message.fileName, 255);
    }

    function isValidContent(message, scope, chatId) {
      return message.type in ['text', 'announcement']
        ? hasOnlyMessageKeys(message, []) && isText(message.body, 4000)
        : isObjectPath(message.mediaUrl, scope, chatId)
          && (isValidVoiceNote(message) || isValidPhoto(message) || isValidClip(message) || isValidFile(message));
    }

    // A quote repeats fields of a message in the same chat. The expert's queued reply survives its deletion.
    function isValidQuote(quote, scope, chatId) {
      let original = get(/databases/$(database)/documents/$(scope)/$(chatId)/messages/$(quote.id)).data;
      return quote.keys().hasAll(['senderId', 'type', 'body'])
        && quote.keys().hasOnly(['id', 'senderId', 'senderName', 'type', 'body', 'durationSec', 'fileName'])
        && (quote.diff(original).unchangedKeys().hasAll(quote.keys().removeAll(['id']))
          || ('deletedAt' in original && hasRole('expert')));
    }

    function isValidMessage(message, scope, chatId) {
      return isUser(message.senderId)
        && message.sentAt == request.time
        && message.deliveredAt == null
        && message.readAt == null
        && isValidContent(message, scope, chatId)
        && (!('replyTo' in message) || isValidQuote(message.replyTo, scope, chatId));
    }

    function isValidTypingStatus(status) {
      return status.keys().hasOnly(['typedAt', 'senderName']) && status.typedAt == request.time;
    }

    function hasSenderName() {
      return 'senderName' in request.resource.data;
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

    function isValidSavedReply(reply) {
      return reply.keys().hasOnly(['expertId', 'body']) && isExpert(reply.expertId) && isText(reply.body, 4000);
    }

    match /savedReplies/{replyId} {
      allow read: if isUser(resource.data.expertId);
      allow create: if isValidSavedReply(request.resource.data);
      allow update: if isUser(resource.data.expertId) && isValidSavedReply(request.resource.data);
      allow delete: if isUser(resource.data.expertId);
    }

    // Threads

    function getThread(threadId) {
      return get(/databases/$(database)/documents/threads/$(threadId)).data;
    }

    function canPostInThread(thread) {
      return isParticipant(thread)
        && !hasSenderName()
        && (thread.state == 'active' || (thread.state == 'awaitingReply' && request.time < thread.replyDeadlineAt));
    }

    match /threads/{threadId} {
      allow read: if isParticipant(resource.data);

      match /messages/{messageId} {
        allow read: if isParticipant(getThread(threadId));
        allow create: if canPostInThread(getThread(threadId))
          && request.resource.data.type in ['text', 'voice', 'photo', 'clip']
          && isValidMessage(request.resource.data, 'threads', threadId);
      }

      match /typing/{uid} {
        allow read: if isParticipant(getThread(threadId));
        allow create, update: if isUser(uid) && canPostInThread(getThread(threadId))
          && isValidTypingStatus(request.resource.data);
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
      return signal.keys().hasOnly(['senderId', 'payload', 'sentAt', 'expiresAt'])
        && isUser(signal.senderId)
        && isText(signal.payload, 32000)
        && signal.sentAt == request.time
        && signal.expiresAt is timestamp
        && signal.expiresAt <= request.time + duration.value(2, 'd');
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

    function getGroup(groupId) {
      return get(/databases/$(database)/documents/groups/$(groupId)).data;
    }

    function getOwnMembership(groupId) {
      return get(/databases/$(database)/documents/memberships/$(groupId + '_' + request.auth.uid)).data;
    }

    function isGroupOwner(groupId) {
      return isUser(getGroup(groupId).expertId);
    }

    function isActiveMember(groupId) {
      let membership = getOwnMembership(groupId);
      return membership.state == 'active' && request.time < membership.accessEndsAt;
    }

    // A member writes under the name on the membership; the owner writes under none.
    function canPostInGroup(groupId) {
      return isGroupOwner(groupId)
        ? !hasSenderName()
        : isActiveMember(groupId)
          && !getGroup(groupId).get('isAnnouncementsOnly', false)
          && request.resource.data.senderName == getOwnMembership(groupId).studentName;
    }

    match /groups/{groupId} {
      allow read: if isUser(resource.data.expertId);
      allow get: if isActiveMember(groupId);

      match /messages/{messageId} {
        allow read: if isGroupOwner(groupId) || isActiveMember(groupId);
        allow create: if canPostInGroup(groupId)
          && (request.resource.data.type != 'announcement' || isGroupOwner(groupId))
          && isValidMessage(request.resource.data, 'groups', groupId);
      }

      match /typing/{uid} {
        allow read: if isGroupOwner(groupId) || isActiveMember(groupId);
        allow create, update: if isUser(uid) && canPostInGroup(groupId) && isValidTypingStatus(request.resource.data);
      }

      match /readCursors/{uid} {
        allow read: if isGroupOwner(groupId) || isUser(uid);
        allow create, update: if isUser(uid) && (isGroupOwner(groupId) || isActiveMember(groupId))
          && isValidReadCursor(request.resource.data);
      }
    }

    match /memberships/{membershipId} {
      allow read: if isParticipant(resource.data);
    }

    // Accounts

    // A block id is `{expertId}_{studentId}`, and an expert id has no underscore.
    function isOwnBlockId(blockId) {
      return isExpert(blockId.split('_')[0]);
    }

    // The name has at most 80 code points, each of one or two UTF-16 units.
    function isValidBlock(block, blockId) {
      return block.keys().hasOnly(['expertId', 'studentId', 'studentName', 'createdAt'])
        && isUser(block.expertId)
        && blockId == block.expertId + '_' + block.studentId
        && (block.studentName == '' || isText(block.studentName, 160))
        && block.createdAt == request.time;
    }

    match /blockedStudents/{blockId} {
      allow list: if isUser(resource.data.expertId);
      allow get, delete: if isOwnBlockId(blockId);
      allow create, update: if isOwnBlockId(blockId) && isValidBlock(request.resource.data, blockId);
    }

    match /abuseReports/{reportId} {
      allow read: if hasRole('reviewer');
    }

    // Notifications

    function isValidPushToken(token, platform) {
      return token == null ? platform == null : isText(token, 4096) && platform in ['android', 'ios'];
    }

    function isValidPreferenceList(preferences) {
      return preferences is list
        && preferences.size() == preferences.toSet().size()
        && preferences.hasOnly([
          'questions', 'bookings', 'incomingCalls', 'threadMessages', 'joinRequests', 'newMembers', 'groupMessages',
          'callReminders', 'deadlineReminders', 'withdrawals', 'verification', 'contactFallback'
        ]);
    }

    match /notifications/{notificationId} {
      allow read: if isUser(resource.data.expertId);
      allow update: if isExpert(resource.data.expertId)
        && request.resource.data.diff(resource.data).affectedKeys().hasOnly(['receivedAt'])
        && request.resource.data.receivedAt == request.time;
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
