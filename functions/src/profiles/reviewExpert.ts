import {
  DomainError,
  getInPersonDisciplines,
  type Expert,
  type ExpertStatus,
  type ReviewExpertRequest,
} from '@gwiji/domain';
import { runTransaction } from '../runtime/transaction';
import type { ServerServices } from '../services/serverServices';
import { getExpert, updateExpert } from './experts';
import { syncPublicProfile } from './publicProfiles';

/** Rejecting a verified expert revokes the badge. */
const ALLOWED_STATUSES: Record<ReviewExpertRequest['decision'], ExpertStatus[]> = {
  inPerson: ['submitted', 'inPerson'],
  verified: ['submitted', 'inPerson'],
  rejected: ['submitted', 'inPerson', 'verified'],
};

function getApprovalFields(expert: Expert, now: Date): Partial<Expert> {
  const uncheckedDisciplines = getInPersonDisciplines(expert).filter(
    (discipline) => !expert.checkedDisciplines.includes(discipline),
  );
  if (uncheckedDisciplines.length > 0 && expert.status !== 'inPerson') {
    throw new DomainError(
      'inPersonCheckRequired',
      `Expert ${expert.id} has no in-person check for ${uncheckedDisciplines.join(', ')}.`,
    );
  }
  return {
    verifiedAt: now,
    rejectedAt: null,
    checkedDisciplines: [...expert.checkedDisciplines, ...uncheckedDisciplines],
  };
}

function getDecisionFields(expert: Expert, request: ReviewExpertRequest, now: Date): Partial<Expert> {
  switch (request.decision) {
    case 'inPerson':
      return { inPersonCheck: { scheduledAt: new Date(request.scheduledAt), address: request.address } };
    case 'verified':
      return getApprovalFields(expert, now);
    case 'rejected':
      return { inPersonCheck: null, rejectedAt: now };
  }
}

export async function reviewExpert(
  services: ServerServices,
  _reviewerId: string,
  request: ReviewExpertRequest,
): Promise<void> {
  const { expertId, profileRevision, decision, note } = request;

  await runTransaction(services, async (context) => {
    const expert = await getExpert(context, expertId);
    if (expert.profileRevision !== profileRevision) {
      throw new DomainError(
        'profileRevisionStale',
        `Expert ${expertId} has profileRevision ${expert.profileRevision}; the review names ${profileRevision}.`,
      );
    }
    if (!ALLOWED_STATUSES[decision].includes(expert.status)) {
      throw new DomainError(
        'profileNotInReview',
        `Decision ${decision} does not apply to status ${expert.status}.`,
      );
    }
    updateExpert(context, expertId, {
      status: decision,
      reviewerNote: note ?? null,
      ...getDecisionFields(expert, request, context.now),
    });
  });

  // The update trigger repeats this; doing it here makes the decision visible to students on return.
  await syncPublicProfile(services, expertId);
}
