import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { REPORT_REASONS, type ReportReason } from '@avdar/domain';

import IconButton from '@app/components/IconButton';
import ListRow from '@app/components/ListRow';
import ListSection from '@app/components/ListSection';
import { useToast } from '@app/components/OverlayProvider';
import Sheet from '@app/components/Sheet';
import { useRequireSignIn } from '@app/features/session';
import { useErrorToast } from '@app/hooks/useErrorToast';

import { useReportPostMutation } from '../api';

export default function ReportButton({
  postId,
}: {
  postId: string;
}): ReactElement {
  const { t } = useTranslation('feed');
  const requireSignIn = useRequireSignIn();
  const showToast = useToast();
  const showError = useErrorToast();
  const [reportPost] = useReportPostMutation();
  const [isOpen, setIsOpen] = useState(false);

  async function sendReport(reason: ReportReason): Promise<void> {
    setIsOpen(false);
    const { error } = await reportPost({ postId, reason });
    if (error) showError(error);
    else showToast({ message: t('report.done'), icon: 'check-circle-outline' });
  }

  return (
    <>
      <IconButton
        variant="overlay"
        icon="flag-outline"
        size={22}
        label={t('report.action')}
        onPress={() => requireSignIn(() => setIsOpen(true))}
      />
      <Sheet
        title={t('report.title')}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
      >
        <ListSection footnote={t('report.footnote')}>
          {REPORT_REASONS.map(reason => (
            <ListRow
              key={reason}
              title={t(`report.reasons.${reason}`)}
              onPress={() => sendReport(reason)}
            />
          ))}
        </ListSection>
      </Sheet>
    </>
  );
}
