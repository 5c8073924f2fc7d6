import MaskedView from '@react-native-masked-view/masked-view';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';

type Props = {
  /** How much of the height fades, at the top and again at the bottom. */
  share: number;
  children: ReactNode;
};

const FILL = { flex: 1 };

export function FadedEdges({ share, children }: Props) {
  return (
    <MaskedView
      style={FILL}
      maskElement={
        // Android keeps a picture of the mask until the mask is replaced.
        <LinearGradient
          key={share}
          style={FILL}
          colors={['transparent', 'black', 'black', 'transparent']}
          locations={[0, share, 1 - share, 1]}
        />
      }>
      {children}
    </MaskedView>
  );
}
