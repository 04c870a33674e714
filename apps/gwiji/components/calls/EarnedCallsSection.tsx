export function EarnedCallsSection() {
  return null;
}
