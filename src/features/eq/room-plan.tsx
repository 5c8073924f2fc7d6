import { useTranslation } from 'react-i18next';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { Card } from '@/components/ui/card';
import { useColors } from '@/hooks/use-colors';

const PEW_TOPS = [50, 68, 86, 104, 122];
const SIDES = ['', 'translate(300 0) scale(-1 1)'];

/** A church from above, with the place to stand. */
export function RoomPlan() {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <Card accessible role="img" aria-label={t('eq.plan')} padding={10}>
      <Svg width="100%" height={136} viewBox="0 0 300 136">
        <Rect x={74} y={2} width={152} height={26} rx={10} fill={colors.inset} />
        <Path
          d="M150 8v15M145 13h10"
          stroke={colors.tertiary}
          strokeWidth={2}
          strokeLinecap="round"
        />
        {SIDES.map((mirror) => (
          <G key={mirror} transform={mirror || undefined}>
            {PEW_TOPS.map((top) => (
              <Rect key={top} x={20} y={top} width={116} height={8} rx={4} fill={colors.inset} />
            ))}
            <Path d="M44 20L20 134H210Z" fill={colors.accentSoft} />
            <Rect x={33} y={2} width={22} height={28} rx={6} fill={colors.secondary} />
            <Circle cx={44} cy={20} r={5.5} fill={colors.card} />
            <Circle cx={44} cy={9} r={2.5} fill={colors.card} />
          </G>
        ))}
        <Circle cx={114} cy={90} r={24} fill={colors.accentOutline} />
        <Circle cx={114} cy={90} r={16} fill={colors.accent} />
        <Rect
          x={109}
          y={81}
          width={10}
          height={18}
          rx={2.5}
          fill="none"
          stroke={colors.onAccent}
          strokeWidth={2}
        />
      </Svg>
    </Card>
  );
}
