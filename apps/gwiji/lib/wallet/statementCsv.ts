import { toEastAfricaTime, type WalletTxn } from '@gwiji/domain';
import type { TFunction } from 'i18next';
import { unparse } from 'papaparse';
import type { Statement } from '../api/statements';
import { describeTxn, formatDestination } from './descriptions';

/** Without it, Excel decodes the file in the system's legacy encoding. */
const BYTE_ORDER_MARK = '\uFEFF';

/** The library's default pattern misses a formula that has a leading space or contains a line break. */
const FORMULA_START = /^[\s=+\-@]/;

interface StatementLine {
  type: string;
  balanceTzs: number;
  time?: string;
  name?: string;
  details?: string;
  reference?: string;
  grossTzs?: number;
  feeTzs?: number;
  amountTzs?: number;
}

function getDetailCells(txn: WalletTxn, t: TFunction): Partial<StatementLine> {
  switch (txn.type) {
    case 'payment':
    case 'refund':
      return {
        name: txn.studentName,
        details: describeTxn(txn, t).detail,
        grossTzs: txn.grossTzs,
        feeTzs: -txn.feeTzs,
      };
    case 'withdrawal':
    case 'fee':
      return { name: txn.destination.holderName, details: formatDestination(txn.destination, t) };
    case 'topUp':
      return {};
  }
}

/** Amounts are signed plain integers, so a spreadsheet can sum them: gross plus fee equals the amount. */
export function formatStatementCsv({ openingBalanceTzs, txns }: Statement, t: TFunction): string {
  const currency = t('common.currency');
  const headings: Record<keyof StatementLine, string> = {
    time: t('wallet.statement.time'),
    type: t('wallet.statement.type'),
    name: t('wallet.statement.name'),
    details: t('wallet.statement.details'),
    reference: t('wallet.receipt.reference'),
    grossTzs: `${t('wallet.amounts.gross')} (${currency})`,
    feeTzs: `${t('wallet.amounts.fee')} (${currency})`,
    amountTzs: `${t('wallet.amounts.amount')} (${currency})`,
    balanceTzs: `${t('wallet.balance')} (${currency})`,
  };

  let balanceTzs = openingBalanceTzs;
  const lines: StatementLine[] = [{ type: t('wallet.statement.openingBalance'), balanceTzs }];
  for (const txn of txns) {
    balanceTzs += txn.amountTzs;
    lines.push({
      ...getDetailCells(txn, t),
      time: toEastAfricaTime(txn.settledAt).format('YYYY-MM-DD HH:mm:ss'),
      type: t(`wallet.types.${txn.type}`),
      reference: txn.id,
      amountTzs: txn.amountTzs,
      balanceTzs,
    });
  }
  lines.push({ type: t('wallet.statement.closingBalance'), balanceTzs });

  const options = { columns: Object.keys(headings), header: false, escapeFormulae: FORMULA_START };
  return BYTE_ORDER_MARK + unparse([headings, ...lines], options);
}
