import { getMonthRange, listMonthKeys } from './months';

describe('getMonthRange', () => {
  it('runs from midnight to midnight in East Africa', () => {
    expect(getMonthRange('2026-12')).toEqual({
      start: new Date('2026-11-30T21:00:00Z'),
      end: new Date('2026-12-31T21:00:00Z'),
    });
  });
});

describe('listMonthKeys', () => {
  it('includes the months of both ends, newest first', () => {
    expect(listMonthKeys(new Date('2026-11-30T12:00:00Z'), new Date('2026-12-31T21:00:00Z'))).toEqual([
      '2027-01',
      '2026-12',
      '2026-11',
    ]);
  });
});
