export function createFakeTextFileSharing() {
  return {};
}
