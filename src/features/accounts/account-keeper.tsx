export function AccountKeeper() {
  return null;
}
