import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

const TILE_WIDTH = 16;
const TILE_HEIGHT = 14;
const TILE_PATH = 'v-12h12v8h-4v-4h-4v8h12';

interface OrnamentProps {
  width: number;
  height?: number;
  color: string;
}

/** A band of alkhan khee, the meander that borders a painted chest. It holds whole tiles only. */
export default function Ornament({
  width,
  height = TILE_HEIGHT,
  color,
}: OrnamentProps): ReactElement {
  const tileCount = Math.max(
    1,
    Math.floor((width * TILE_HEIGHT) / height / TILE_WIDTH),
  );
  return (
    <View aria-hidden>
      <Svg
        width={width}
        height={height}
        viewBox={`0 0 ${tileCount * TILE_WIDTH - 2} ${TILE_HEIGHT}`}
        preserveAspectRatio="none"
      >
        <Path
          d={`M1 13${TILE_PATH.repeat(tileCount)}`}
          fill="none"
          stroke={color}
          strokeWidth={1.6}
          strokeLinecap="square"
        />
      </Svg>
    </View>
  );
}
