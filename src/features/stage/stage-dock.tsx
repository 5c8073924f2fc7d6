export function StageDock() {
  return null;
}

export const useStageDockShown = (): boolean => false;
