export function sumField(records, field = 'amountTzs') {
  return records.reduce((sum, record) => sum + record[field], 0);
}
