import { type ReactElement, useMemo } from 'react';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { encode } from 'uqr';

interface QrCodeProps {
  value: string;
  label: string;
  size?: number;
}

/** Black on white with a quiet zone in both themes, as scanners require. */
export default function QrCode({
  value,
  label,
  size = 220,
}: QrCodeProps): ReactElement {
  const { moduleCount, path } = useMemo(() => {
    const code = encode(value, { ecc: 'M', border: 4 });
    const squares = code.data.flatMap((row, y) =>
      row.map((isDark, x) => (isDark ? `M${x} ${y}h1v1h-1z` : '')),
    );
    return { moduleCount: code.size, path: squares.join('') };
  }, [value]);

  return (
    <View accessible role="img" aria-label={label}>
      <Svg
        width={size}
        height={size}
        viewBox={`0 0 ${moduleCount} ${moduleCount}`}
      >
        <Rect width={moduleCount} height={moduleCount} rx={1} fill="white" />
        <Path d={path} fill="black" />
      </Svg>
    </View>
  );
}
