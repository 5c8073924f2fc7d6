import { useDeferredValue } from 'react';

/** True for a component's first render, so that it can leave what is out of sight for the next. */
export const useIsFirstFrame = () => useDeferredValue(false, true);
