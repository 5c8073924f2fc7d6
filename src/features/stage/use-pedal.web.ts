import { useKeys } from '@/hooks/use-keys';

export const usePedal = (active: boolean, onPress: (key: string) => boolean) =>
  useKeys(active, { onDown: onPress });
