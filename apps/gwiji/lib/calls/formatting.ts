import { formatFeeRate, type Call } from '@gwiji/domain';
import type { TFunction } from 'i18next';
import { formatMediaDuration } from '../media/formatting';

/** Formats 107 as `01:47`, so a running timer keeps its width. */
export function formatTimer(totalSeconds: number): string {
  return formatMediaDuration(totalSeconds).padStart(5, '0');
}

/** Lists the fee rates of a call's payments, which differ if the rate changed before an extension. */
export function formatCallFeeRates({ payments }: Call): string {
  return [...new Set(payments.map(({ feeBasisPoints }) => formatFeeRate(feeBasisPoints)))].join(', ');
}

/** Returns the outcome of a finished call, or the progress of an open one. */
export function describeCallState({ outcome, state }: Call, t: TFunction): string {
  if (outcome) return t(`calls.outcomes.${outcome}`);
  return t(state === 'scheduled' ? 'calls.states.scheduled' : 'calls.states.inProgress');
}
