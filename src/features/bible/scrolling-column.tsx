import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { GUTTER } from '@/constants/metrics';
import { useBottomSpace } from '@/hooks/use-bottom-space';

/** What scrolls under the search box, which stays in place. */
export function ScrollingColumn({ children }: { children: ReactNode }) {
  const paddingBottom = useBottomSpace();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      style={{ marginHorizontal: -GUTTER }}
      contentContainerStyle={{ gap: 14, paddingTop: 6, paddingHorizontal: GUTTER, paddingBottom }}>
      {children}
    </ScrollView>
  );
}
