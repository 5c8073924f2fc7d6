import type { ReactNode } from 'react';

export function FadedEdges({ share, children }: { share: number; children: ReactNode }) {
  const edge = 100 * share;
  const maskImage = share
    ? `linear-gradient(transparent, black ${edge}%, black ${100 - edge}%, transparent)`
    : undefined;
  return (
    <div style={{ display: 'flex', flexDirection: 'column', flex: 1, minHeight: 0, maskImage }}>
      {children}
    </div>
  );
}
