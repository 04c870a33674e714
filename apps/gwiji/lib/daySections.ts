import { getDayKey } from '@gwiji/domain';

export interface DaySection<T> {
  key: string;
  day: Date;
  data: T[];
}

/** Splits `items`, which are sorted by time, into one SectionList section per East Africa day. */
export function groupIntoDaySections<T>(items: T[], getTime: (item: T) => Date): DaySection<T>[] {
  const sections: DaySection<T>[] = [];
  for (const item of items) {
    const day = getTime(item);
    const key = getDayKey(day);
    const lastSection = sections.at(-1);
    if (lastSection?.key === key) lastSection.data.push(item);
    else sections.push({ key, day, data: [item] });
  }
  return sections;
}
