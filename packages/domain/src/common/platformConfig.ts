import { z } from 'zod';
import { BASIS_POINTS_PER_UNIT } from './money';

const withdrawalFeeBandSchema = z.object({
  minAmountTzs: z.int().nonnegative(),
  feeTzs: z.int().nonnegative(),
});
export type WithdrawalFeeBand = z.output<typeof withdrawalFeeBandSchema>;

/** An operator types these values into the Firestore console, so the server checks them before money moves. */
export const platformFeesSchema = z.object({
  feeBasisPoints: z.int().min(0).max(BASIS_POINTS_PER_UNIT),
  withdrawalFeeBands: z.array(withdrawalFeeBandSchema),
});
export type PlatformFees = z.output<typeof platformFeesSchema>;

/** The `config/platform` document. */
export interface PlatformConfig extends PlatformFees {
  supportPhone: string | null;
  supportEmail: string | null;
  termsUrl: string | null;
  privacyUrl: string | null;
}

/** Values of the fields that `config/platform` omits. */
export const DEFAULT_PLATFORM_CONFIG: PlatformConfig = {
  feeBasisPoints: 1_500,
  withdrawalFeeBands: [],
  supportPhone: null,
  supportEmail: null,
  termsUrl: null,
  privacyUrl: null,
};
