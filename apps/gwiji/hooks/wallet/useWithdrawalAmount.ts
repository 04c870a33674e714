import {
  calculateWithdrawal,
  formatInteger,
  getWithdrawalErrorCode,
  parseAmountTzs,
  type ErrorCode,
  type WithdrawalFeeBand,
} from '@gwiji/domain';
import { useState } from 'react';
import { formatAmountEdit } from '../../lib/wallet/amountInput';

/** Every valid amount passes through these while it is typed, so they are shown only after a submit. */
const INCOMPLETE_INPUT_CODES: (ErrorCode | null)[] = [
  'amountRequired',
  'amountAmbiguousSeparator',
  'withdrawalBelowMinimum',
];

export function useWithdrawalAmount(availableTzs: number, feeBands: WithdrawalFeeBand[]) {
  const [text, setText] = useState('');
  const [submittedText, setSubmittedText] = useState<string | null>(null);

  const parsedAmount = parseAmountTzs(text);
  const amounts = calculateWithdrawal(parsedAmount.ok ? parsedAmount.value : 0, feeBands);
  const errorCode = parsedAmount.ok ? getWithdrawalErrorCode(amounts, availableTzs) : parsedAmount.errorCode;

  return {
    text,
    /** Null unless the amount can be withdrawn. */
    amounts: errorCode ? null : amounts,
    errorCode: text === submittedText || !INCOMPLETE_INPUT_CODES.includes(errorCode) ? errorCode : null,
    changeText: (nextText: string) => setText(formatAmountEdit(text, nextText)),
    selectAmount: (amountTzs: number) => setText(formatInteger(amountTzs)),
    markSubmitted: () => setSubmittedText(text),
  };
}

export type WithdrawalAmount = ReturnType<typeof useWithdrawalAmount>;
