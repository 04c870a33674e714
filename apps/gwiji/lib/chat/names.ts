/** Skips abbreviated titles and initials, such as `Prof.` and `J.`. */
export function getFirstName(fullName: string): string {
  return fullName.split(/\s+/).find((word) => word && !word.endsWith('.')) ?? fullName;
}
