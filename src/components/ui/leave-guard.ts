import { useNavigation, usePreventRemove } from 'expo-router/react-navigation';

import { askToConfirm } from './confirm';

/** While `active`, asks before the screen goes, whether by its button, a swipe or Android's back. */
export function useLeaveGuard(active: boolean, question: Parameters<typeof askToConfirm>[0]): void {
  const navigation = useNavigation();
  usePreventRemove(active, async ({ data }) => {
    if (await askToConfirm({ danger: true, ...question })) navigation.dispatch(data.action);
  });
}
