export const DISCIPLINES = [
  'medicine',
  'law',
  'engineering',
  'research',
  'mathematics',
  'sciences',
  'computing',
  'business',
  'accounting',
  'agriculture',
  'education',
  'socialSciences',
  'careerCoaching',
  'languages',
  'testPreparation',
] as const;
export type Discipline = (typeof DISCIPLINES)[number];

const REGULATED_DISCIPLINES: Discipline[] = ['medicine', 'law'];

export function getRegulatedDisciplines(disciplines: Discipline[]): Discipline[] {
  return disciplines.filter((discipline) => REGULATED_DISCIPLINES.includes(discipline));
}

/**
 * Returns the disciplines that an in-person check must cover. An expert who sets `regulated` without
 * medicine or law does not say which discipline is regulated, so the check covers all of them.
 */
export function getInPersonDisciplines(profile: {
  regulated: boolean;
  disciplines: Discipline[];
}): Discipline[] {
  const regulatedDisciplines = getRegulatedDisciplines(profile.disciplines);
  if (regulatedDisciplines.length > 0) return regulatedDisciplines;
  return profile.regulated ? profile.disciplines : [];
}
