export function UpgradeOutlet() {
  return null;
}
