import { parse } from 'papaparse';
import { createI18n } from '../i18n';
import { createPreferenceStore } from '../preferences';
import { formatStatementCsv } from './statementCsv';

const { t } = createI18n(createPreferenceStore());

const PAYMENT = {
  id: 'pay_1',
  type: 'payment',
  source: 'question',
  studentName: 'Neema Kimaro',
  grossTzs: 5_000,
  feeTzs: 750,
  amountTzs: 4_250,
  settledAt: new Date('2026-12-31T21:30:00Z'),
};
const WITHDRAWAL = {
  id: 'out_1',
  type: 'withdrawal',
  destination: { network: 'mpesa', maskedAccount: '••• 456', holderName: 'AMINA MWAKYUSA' },
  amountTzs: -19_300,
  settledAt: new Date('2027-01-04T07:00:00Z'),
};

function getNameCell(studentName) {
  const csv = formatStatementCsv({ openingBalanceTzs: 0, txns: [{ ...PAYMENT, studentName }] }, t);
  return parse(csv, { header: true }).data[1].Name;
}

describe('formatStatementCsv', () => {
  it('leads from the opening to the closing balance', () => {
    expect(
      formatStatementCsv({ openingBalanceTzs: 20_000, txns: [PAYMENT, WITHDRAWAL] }, t).split('\r\n'),
    ).toEqual([
      '\uFEFFTime (EAT),Type,Name,Details,Reference,Gross (TSh),Fee (TSh),Amount (TSh),Balance (TSh)',
      ',Opening balance,,,,,,,20000',
      '2027-01-01 00:30:00,Payment,Neema Kimaro,Paid question,pay_1,5000,-750,4250,24250',
      '2027-01-04 10:00:00,Withdrawal,AMINA MWAKYUSA,M-Pesa •••\u00A0456,out_1,,,-19300,4950',
      ',Closing balance,,,,,,,4950',
    ]);
  });

  it.each(['=1+1', '+1', '-1', '@SUM(A1)', ' =1+1', '=1+1\nNeema'])(
    'keeps the name %j text',
    (studentName) => {
      expect(getNameCell(studentName)).toBe(`'${studentName}`);
    },
  );

  it('keeps commas and quotes inside one cell', () => {
    expect(getNameCell('Kimaro, "Neema",=1+1')).toBe('Kimaro, "Neema",=1+1');
  });
});
