import { PixelRatio } from 'react-native';

import { calculateProductGrid } from './grid';

test.each([
  [288, 1, 2],
  [358, 1.3, 2],
  [288, 1.3, 1],
  [1200, 1, 6],
  [1200, 2, 3],
])(
  'a width of %d at font scale %d has %d columns',
  (width, fontScale, expectedCount) => {
    jest.spyOn(PixelRatio, 'getFontScale').mockReturnValue(fontScale);
    expect(calculateProductGrid(width).columnCount).toBe(expectedCount);
  },
);
