import { addMilliseconds, DomainError, MINUTE_MS, type VerifyCodeRequest } from '@gwiji/domain';
import { isDigestEqual } from '../runtime/digests';
import { runTransaction } from '../runtime/transaction';
import type { ServerServices } from '../services/serverServices';
import { assertNotThrottled, getSignInCodeReference, hashCode } from './signInCodes';
import { getOrCreateExpertId } from './signInContacts';

const MAX_FAILED_ATTEMPTS = 5;
const LOCK_DURATION_MS = 15 * MINUTE_MS;

interface FailedAttempt {
  remainingAttemptCount: number;
  lockedUntil: Date | null;
}

/** Returns a wrong attempt instead of throwing, because a throw would roll back the attempt count. */
function consumeCode(
  services: ServerServices,
  { contact, code }: VerifyCodeRequest,
): Promise<FailedAttempt | null> {
  const reference = getSignInCodeReference(services, contact);

  return runTransaction(services, async ({ transaction, now }) => {
    const storedCode = (await transaction.get(reference)).data();
    assertNotThrottled('contactLocked', storedCode?.lockedUntil, now);
    if (!storedCode?.codeHash || storedCode.codeExpiresAt <= now) {
      throw new DomainError('codeExpired', 'The contact has no unused code within its lifetime.');
    }

    if (isDigestEqual(hashCode(services, contact, code), storedCode.codeHash)) {
      transaction.update(reference, { codeHash: null, failedAttemptCount: 0 });
      return null;
    }

    const failedAttemptCount = storedCode.failedAttemptCount + 1;
    if (failedAttemptCount < MAX_FAILED_ATTEMPTS) {
      transaction.update(reference, { failedAttemptCount });
      return { remainingAttemptCount: MAX_FAILED_ATTEMPTS - failedAttemptCount, lockedUntil: null };
    }

    const lockedUntil = addMilliseconds(now, LOCK_DURATION_MS);
    transaction.update(reference, { codeHash: null, failedAttemptCount: 0, lockedUntil });
    return { remainingAttemptCount: 0, lockedUntil };
  });
}

/** Exchanges a one-time code for a custom token with the `expert` role. */
export async function verifyCode(
  services: ServerServices,
  request: VerifyCodeRequest,
): Promise<{ token: string }> {
  const failedAttempt = await consumeCode(services, request);
  if (failedAttempt) {
    const { lockedUntil, remainingAttemptCount } = failedAttempt;
    assertNotThrottled('contactLocked', lockedUntil, services.clock.getNow());
    throw new DomainError('codeIncorrect', 'The code does not match the stored hash.', {
      remainingAttemptCount,
    });
  }

  const expertId = await getOrCreateExpertId(services, request.contact);
  const { users } = await services.auth.getUsers([{ uid: expertId }]);
  const role: unknown = users[0]?.customClaims?.role ?? 'expert';
  if (role !== 'expert') throw new DomainError('forbidden', `Account has role ${role}; expected expert.`);
  return { token: await services.auth.createCustomToken(expertId, { role }) };
}
