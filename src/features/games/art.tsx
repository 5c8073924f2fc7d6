import Svg, { G, Path } from 'react-native-svg';

import { CANVAS, type Drawing } from './drawing';

type ShapesProps = { drawing: Drawing; x?: number; y?: number; scale?: number };

/** A drawing placed inside a larger picture. */
export function Shapes({ drawing, x = 0, y = 0, scale = 1 }: ShapesProps) {
  return (
    <G transform={`translate(${x} ${y}) scale(${scale})`}>
      {drawing.map(({ path, color, width }, layer) =>
        width ? (
          <Path
            key={layer}
            d={path}
            fill="none"
            stroke={color}
            strokeWidth={width}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        ) : (
          <Path key={layer} d={path} fill={color} />
        ),
      )}
    </G>
  );
}

export function Art({ drawing, size }: { drawing: Drawing; size: number }) {
  return (
    <Svg aria-hidden width={size} height={size} viewBox={`0 0 ${CANVAS} ${CANVAS}`}>
      <Shapes drawing={drawing} />
    </Svg>
  );
}
