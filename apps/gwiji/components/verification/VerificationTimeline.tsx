import { getInPersonDisciplines, type Expert } from '@gwiji/domain';
import { useTranslation } from 'react-i18next';
import type { ColorName } from '../../constants/theme';
import { useDateFormatter } from '../../hooks/common/useDateFormatter';
import { IconCircle } from '../common/IconCircle';
import { ListRow } from '../common/ListRow';
import { RowGroup } from '../common/SurfaceCard';
import type { IconName } from '../common/ThemedIcon';

type StepState = 'done' | 'current' | 'upcoming' | 'failed';

const STEP_COLORS: Record<StepState, ColorName> = {
  done: 'success',
  current: 'accentText',
  upcoming: 'textSecondary',
  failed: 'danger',
};

const STEP_STATES: Record<
  Expert['status'],
  Record<'submission' | 'review' | 'inPerson' | 'approval', StepState>
> = {
  draft: { submission: 'current', review: 'upcoming', inPerson: 'upcoming', approval: 'upcoming' },
  submitted: { submission: 'done', review: 'current', inPerson: 'upcoming', approval: 'upcoming' },
  inPerson: { submission: 'done', review: 'done', inPerson: 'current', approval: 'upcoming' },
  verified: { submission: 'done', review: 'done', inPerson: 'done', approval: 'done' },
  rejected: { submission: 'done', review: 'failed', inPerson: 'upcoming', approval: 'upcoming' },
};

function TimelineStep({
  state,
  icon,
  title,
  detail,
}: {
  state: StepState;
  icon: IconName;
  title: string;
  detail: string;
}) {
  return (
    <ListRow
      title={title}
      detail={detail}
      leading={<IconCircle icon={state === 'done' ? 'check' : icon} color={STEP_COLORS[state]} size={36} />}
    />
  );
}

export function VerificationTimeline({ expert }: { expert: Expert }) {
  const { t } = useTranslation();
  const { formatDayAndTime } = useDateFormatter();
  const { status, submittedAt, inPersonCheck, checkedDisciplines } = expert;
  const states = STEP_STATES[status];
  const needsInPersonCheck = getInPersonDisciplines(expert).some(
    (discipline) => !checkedDisciplines.includes(discipline),
  );

  return (
    <RowGroup>
      <TimelineStep
        state={states.submission}
        icon="pencil-outline"
        title={submittedAt ? t('verification.timeline.submitted') : t('verification.timeline.submit')}
        detail={submittedAt ? formatDayAndTime(submittedAt) : t('verification.timeline.submitDetail')}
      />
      {!inPersonCheck && (
        <TimelineStep
          state={states.review}
          icon={status === 'rejected' ? 'close' : 'file-search-outline'}
          title={t('verification.timeline.review')}
          detail={
            status === 'rejected'
              ? t('verification.timeline.reviewFailed')
              : t('verification.timeline.reviewDetail')
          }
        />
      )}
      {(inPersonCheck || needsInPersonCheck) && (
        <TimelineStep
          state={states.inPerson}
          icon="map-marker-outline"
          title={t('verification.timeline.inPerson')}
          detail={
            inPersonCheck
              ? `${formatDayAndTime(inPersonCheck.scheduledAt)}\n${inPersonCheck.address}`
              : t('verification.timeline.inPersonDetail')
          }
        />
      )}
      <TimelineStep
        state={states.approval}
        icon="check-decagram-outline"
        title={t('verification.statuses.verified.label')}
        detail={t('verification.timeline.approvalDetail')}
      />
    </RowGroup>
  );
}
