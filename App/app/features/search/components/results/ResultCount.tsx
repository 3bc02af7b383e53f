import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { formatInteger } from '@avdar/domain';

import Skeleton from '@app/components/Skeleton';
import Text from '@app/components/Text';
import { useFormatItemCount } from '@app/features/catalog/hooks/useFormatItemCount';

import type { ResultPage } from '../../api';

export default function ResultCount({
  page,
}: {
  page: ResultPage | undefined;
}): ReactElement {
  const { t } = useTranslation('search');
  const formatItemCount = useFormatItemCount();
  if (!page) return <Skeleton width={90} height={20} />;

  const partialCount = page.totalCount - page.fullMatchCount;
  return (
    <Text role="status" variant="callout" color="secondaryText">
      {[
        page.fullMatchCount > 0 && formatItemCount(page.fullMatchCount),
        partialCount > 0 &&
          t('notices.partialCount', {
            count: partialCount,
            formattedCount: formatInteger(partialCount),
          }),
      ]
        .filter(Boolean)
        .join(' · ')}
    </Text>
  );
}
