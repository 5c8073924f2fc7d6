export function SyncRunner() {
  return null;
}
