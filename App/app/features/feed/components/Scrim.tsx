import { memo, type ReactElement, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

// Eased, so that the upper edge leaves no visible line. From 0.55, white text has 4.5:1 on a white picture.
const OPACITIES = [0, 0.04, 0.15, 0.34, 0.55, 0.64, 0.68, 0.7];

/** Darkens the bottom of a picture, beneath the author and the caption. */
function Scrim({ height }: { height: number }): ReactElement {
  const gradientId = useId();
  return (
    <View aria-hidden style={[styles.scrim, { height }]}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            {OPACITIES.map((opacity, index) => (
              <Stop
                key={opacity}
                offset={index / (OPACITIES.length - 1)}
                stopColor="black"
                stopOpacity={opacity}
              />
            ))}
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

export default memo(Scrim);

const styles = StyleSheet.create({
  scrim: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    pointerEvents: 'none',
  },
});
