function convertTimestamps(value: unknown): unknown {
  if (typeof value !== 'object' || value === null) return value;
  if ('toDate' in value && typeof value.toDate === 'function') return (value as { toDate(): Date }).toDate();
  if (Array.isArray(value)) return value.map(convertTimestamps);
  return Object.fromEntries(Object.entries(value).map(([key, field]) => [key, convertTimestamps(field)]));
}

/** Converts stored Firestore fields to a domain document: adds `id` and turns each Timestamp into a Date. */
export function decodeDocument<T>(id: string, fields: object): T {
  return convertTimestamps({ ...fields, id }) as T;
}
