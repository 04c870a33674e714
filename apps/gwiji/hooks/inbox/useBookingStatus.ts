import { getBookingStatus, SECOND_MS, type BookingStatus } from '@gwiji/domain';
import { useExpert } from '../app/useSession';
import { useServerTime } from '../common/useCurrentTime';
import { usePublicProfile } from '../profile/useExpertData';

/** Returns whether students can buy from the expert now; null while the opening hours are unknown. */
export function useBookingStatus(): BookingStatus | null {
  const { status, bookingsPaused } = useExpert();
  // The public profile holds every slot in one document, whereas `slots` costs up to 42 reads per launch.
  const slots = usePublicProfile().document?.slots;
  const now = useServerTime(15 * SECOND_MS);
  if (status !== 'verified') return { kind: 'closed' };
  return slots ? getBookingStatus(bookingsPaused, slots, now) : null;
}
