import type { AvailabilitySlot } from '../availability';
import type { Locale } from '../common';
import type { GroupListing } from '../groups';
import type { NotificationSettings } from '../notifications';
import type { Discipline } from './disciplines';
import type { Rates } from './rates';

export type ExpertStatus = 'draft' | 'submitted' | 'inPerson' | 'verified' | 'rejected';

export interface InPersonCheck {
  scheduledAt: Date;
  address: string;
}

export interface Expert extends Rates, NotificationSettings {
  id: string;
  authUserId: string;
  displayName: string;
  photoUrl: string | null;
  bio: string;
  disciplines: Discipline[];
  regulated: boolean;
  identityDocumentUrl: string | null;
  status: ExpertStatus;
  reviewerNote: string | null;
  /** Incremented by each submission; a review names the revision that it judged. */
  profileRevision: number;
  inPersonCheck: InPersonCheck | null;
  /** Disciplines whose in-person check the expert has passed. */
  checkedDisciplines: Discipline[];
  bookingsPaused: boolean;
  /** The expert's identity at a partner service. It grants nothing. */
  partnerId?: string | null;
  locale: Locale;
  createdAt: Date;
  submittedAt: Date | null;
  /** The latest approval. It stays set during a later review or rejection. */
  verifiedAt: Date | null;
  /** The latest rejection. It stays set during a later review, until an approval. */
  rejectedAt: Date | null;
}

/** The fields of `Expert` that its owner writes directly. */
export type ExpertSettings = Pick<Expert, keyof Rates | 'bio' | 'photoUrl' | 'bookingsPaused' | 'locale'>;

export interface Credential {
  id: string;
  expertId: string;
  title: string;
  institution: string;
  year: number;
  documentUrl: string;
}

/** What students see. The document exists only while the expert is verified. */
export interface PublicProfile
  extends Rates, Pick<Expert, 'id' | 'displayName' | 'photoUrl' | 'bio' | 'disciplines' | 'bookingsPaused'> {
  verified: true;
  credentials: Pick<Credential, 'title' | 'institution' | 'year'>[];
  slots: AvailabilitySlot[];
  /** The groups that are not archived. */
  groups: GroupListing[];
}
