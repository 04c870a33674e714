export function CallWatcher() {
  return null;
}
