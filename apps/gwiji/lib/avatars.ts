import type { ColorName } from '../constants/theme';

const AVATAR_COLORS = ['avatarViolet', 'success', 'info', 'accentText'] as const;

/** Returns the first letters of the first and last name, without titles such as `Dr.`. */
export function getNameInitials(name: string): string {
  const words = name.trim().split(/\s+/);
  const [firstWord = '', ...otherWords] = words.filter(
    (word, index) => !word.endsWith('.') || index === words.length - 1,
  );
  return [firstWord, otherWords.at(-1) ?? '']
    .map((word) => Array.from(word)[0])
    .join('')
    .toUpperCase();
}

/** Returns the same colour for the same name on every screen. */
export function getNameColor(name: string): ColorName {
  const checksum = Array.from(name).reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return AVATAR_COLORS[checksum % AVATAR_COLORS.length] ?? 'info';
}
