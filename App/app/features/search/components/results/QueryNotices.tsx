import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import Notice from '@app/components/Notice';

import type { ResultPage } from '../../api';

export default function QueryNotices({
  page,
}: {
  page: ResultPage;
}): ReactElement | null {
  const { t } = useTranslation('search');
  if (page.totalCount === 0) return null;
  return (
    <>
      {!!page.correctedQuery && (
        <Notice
          icon="text-box-search-outline"
          message={t('notices.corrected', { text: page.correctedQuery })}
        />
      )}
      {page.droppedWords.length > 0 && (
        <Notice
          tone="warning"
          message={t('notices.dropped', { text: page.droppedWords.join(', ') })}
        />
      )}
    </>
  );
}
