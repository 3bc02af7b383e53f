import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import Skeleton from '@app/components/Skeleton';

import type { Grid } from '../utils/grid';
import GridRow from './GridRow';

interface GridSkeletonProps {
  grid: Grid;
  /** The height of a cell's text, below its square image. */
  captionHeight?: number;
}

export default function GridSkeleton({
  grid,
  captionHeight = 130,
}: GridSkeletonProps): ReactElement {
  const { t } = useTranslation('common');
  return (
    <View role="progressbar" aria-label={t('states.loading')}>
      {[0, 1].map(rowIndex => (
        <GridRow key={rowIndex}>
          {Array.from({ length: grid.columnCount }, (_, index) => (
            <Skeleton
              key={index}
              width={grid.cellWidth}
              height={grid.cellWidth + captionHeight}
            />
          ))}
        </GridRow>
      ))}
    </View>
  );
}
