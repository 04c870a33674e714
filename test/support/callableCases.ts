import { randomUUID } from 'node:crypto';
import { createFunctions } from '../../functions/src/createFunctions';
import { createLiveCall, createRingingCall, createScheduledCall, payForExtension } from './calls';
import { buildProfileRequest, createSubmittedExpert, createVerifiedExpert } from './experts';
import { createGroupFixture, GROUP_DETAILS } from './groups';
import { addThreadMessage, buildQuestionRequest, createPaidQuestion } from './questions';
import { createStudent } from './students';
import { createTestServices } from './testServices';
import { buildWithdrawalRequest, createPayoutMethod, MPESA_ACCOUNT, topUpWallet } from './wallet';

async function createUsers(createExpert = createVerifiedExpert) {
  const services = createTestServices();
  return { services, expertId: await createExpert(services), studentId: await createStudent(services) };
}

async function createQuestion() {
  const users = await createUsers();
  return { ...users, ...(await createPaidQuestion(users.services, users.expertId)) };
}

async function createAnswer() {
  const question = await createQuestion();
  await addThreadMessage(question.services, question.threadId, question.expertId);
  return question;
}

const createEndingCall = () => createLiveCall(480);

async function createExtension() {
  const call = await createEndingCall();
  return { ...call, ...(await payForExtension(call)) };
}

async function createGroup() {
  const group = await createGroupFixture();
  return { ...group, studentId: await createStudent(group.services) };
}

async function createJoinRequest() {
  const group = await createGroupFixture();
  return { ...group, ...(await group.requestToJoin()) };
}

async function createMember() {
  const group = await createGroupFixture();
  return { ...group, ...(await group.addMember()) };
}

async function createGroupMessage() {
  const group = await createGroup();
  const { services, groupId, expertId } = group;
  const message = { senderId: expertId, type: 'text', body: 'Karibu', sentAt: services.clock.getNow() };
  const { id } = await services.firestore.collection(`groups/${groupId}/messages`).add(message);
  return { ...group, messageId: id };
}

async function createWallet() {
  const users = await createUsers();
  await topUpWallet(users.services, users.expertId, 20_000);
  return { ...users, payoutMethodId: await createPayoutMethod(users.services, users.expertId) };
}

const EXPERT = ['expert'];
const STUDENT = ['student'];
const PARTICIPANTS = ['expert', 'student'];
const requestId = randomUUID();
const buildCallRequest = ({ callId }) => ({ callId });

/** A case whose request names a record of the caller. */
const defineOwnedCase = (roles, createFixture, buildRequest) => ({
  roles,
  createFixture,
  buildRequest,
  isOwned: true,
});

/** A case whose request is valid for every user of the role. */
const defineUnownedCase = (roles, createFixture, buildRequest) => ({
  roles,
  createFixture,
  buildRequest,
  isOwned: false,
});

/** One valid request for each callable that needs a sign-in. The user of the first role may send it. */
export const CALLABLE_CASES = {
  submitProfile: defineOwnedCase(EXPERT, createUsers, ({ services, expertId }) =>
    buildProfileRequest(services, expertId),
  ),
  reviewExpert: defineUnownedCase(
    ['reviewer'],
    () => createUsers(createSubmittedExpert),
    ({ expertId }) => ({ expertId, profileRevision: 1, decision: 'verified' }),
  ),
  createUploadUrl: defineOwnedCase(PARTICIPANTS, createQuestion, ({ threadId }) => ({
    scope: 'threads',
    ownerId: threadId,
    contentType: 'image/jpeg',
    sizeBytes: 1,
  })),
  getDownloadUrls: {
    ...defineOwnedCase([...PARTICIPANTS, 'reviewer'], createQuestion, ({ threadId }) => ({
      objectPaths: [`threads/${threadId}/photo`],
    })),
    expectedRefusal: { urls: [null] },
  },

  askQuestion: defineUnownedCase(STUDENT, createUsers, ({ expertId }) => buildQuestionRequest(expertId)),
  declineQuestion: defineOwnedCase(EXPERT, createQuestion, ({ threadId }) => ({ threadId, reason: 'Busy' })),
  closeThread: defineOwnedCase(EXPERT, createAnswer, ({ threadId }) => ({ threadId })),

  bookCall: defineUnownedCase(STUDENT, createUsers, ({ expertId }) => ({
    requestId,
    expertId,
    minutes: 10,
    expectedPriceTzs: 10_000,
  })),
  initiateCall: defineOwnedCase(STUDENT, createScheduledCall, buildCallRequest),
  acceptCall: defineOwnedCase(EXPERT, createRingingCall, buildCallRequest),
  rejectCall: defineOwnedCase(EXPERT, createRingingCall, buildCallRequest),
  recordHeartbeat: defineOwnedCase(PARTICIPANTS, createLiveCall, ({ callId }) => ({
    callId,
    isMediaConnected: true,
  })),
  endCall: defineOwnedCase(PARTICIPANTS, createLiveCall, buildCallRequest),
  getIceServers: defineOwnedCase(PARTICIPANTS, createLiveCall, buildCallRequest),
  requestExtension: defineOwnedCase(STUDENT, createEndingCall, ({ callId }) => ({
    requestId,
    callId,
    minutes: 5,
    expectedPriceTzs: 5_000,
  })),
  respondToExtension: defineOwnedCase(EXPERT, createExtension, ({ extensionId }) => ({
    extensionId,
    decision: 'declined',
  })),

  createGroup: defineUnownedCase(EXPERT, createUsers, () => ({ requestId, details: GROUP_DETAILS })),
  updateGroup: defineOwnedCase(EXPERT, createGroup, ({ groupId }) => ({ groupId, isMuted: true })),
  archiveGroup: defineOwnedCase(EXPERT, createJoinRequest, ({ groupId }) => ({ groupId })),
  requestMembership: defineUnownedCase(STUDENT, createGroup, ({ groupId }) => ({
    requestId,
    groupId,
    expectedPriceTzs: 5_000,
  })),
  respondToMemberships: defineOwnedCase(EXPERT, createJoinRequest, ({ groupId, studentId }) => ({
    groupId,
    studentIds: [studentId],
    decision: 'reject',
  })),
  removeMember: defineOwnedCase(EXPERT, createMember, ({ membershipId }) => ({ membershipId })),
  cancelRenewal: {
    ...defineOwnedCase(STUDENT, createMember, ({ groupId }) => ({ groupId })),
    expectedRefusal: { errorCode: 'notFound' },
  },
  deleteMessage: defineOwnedCase(EXPERT, createGroupMessage, ({ groupId, messageId }) => ({
    groupId,
    messageId,
  })),

  savePayoutMethod: defineUnownedCase(EXPERT, createUsers, () => MPESA_ACCOUNT),
  renamePayoutMethod: defineOwnedCase(EXPERT, createWallet, ({ payoutMethodId }) => ({
    payoutMethodId,
    label: 'Work',
  })),
  deletePayoutMethod: defineOwnedCase(EXPERT, createWallet, ({ payoutMethodId }) => ({ payoutMethodId })),
  requestWithdrawal: defineOwnedCase(EXPERT, createWallet, ({ payoutMethodId }) =>
    buildWithdrawalRequest(payoutMethodId, 5_000),
  ),

  linkPartner: defineUnownedCase(EXPERT, createUsers, () => ({ partnerId: 'PARTNER-77' })),
  unlinkPartner: defineUnownedCase(EXPERT, createUsers, () => ({})),
  createReport: defineOwnedCase(EXPERT, createQuestion, ({ threadId, studentId }) => ({
    requestId,
    studentId,
    source: 'threads',
    sourceId: threadId,
    category: 'spam',
    details: '',
  })),
  getServerTime: defineUnownedCase(EXPERT, createUsers, () => ({})),
  getDeletionStatus: defineUnownedCase(EXPERT, createUsers, () => ({})),
  deleteAccount: defineUnownedCase(EXPERT, createUsers, () => ({ expectedForfeitedTzs: 0 })),
};

/** Creates the data of the case `name`. `callAs` invokes the deployed callable, with its wrapper. */
export async function prepareCallableCase(name) {
  const { roles, createFixture, buildRequest } = CALLABLE_CASES[name];
  const fixture = await createFixture();
  const { services, expertId, studentId } = fixture;
  const [role] = roles;

  return {
    services,
    request: buildRequest(fixture),
    caller: { role, uid: { expert: expertId, student: studentId, reviewer: 'reviewer' }[role] },
    callAs: (caller, data) =>
      createFunctions(services)[name].run({
        data,
        auth: caller && { uid: caller.uid, token: { role: caller.role } },
      }),
  };
}
