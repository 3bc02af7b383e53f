import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import ListRow, { type ListRowProps } from '@app/components/ListRow';
import { useScreenLink } from '@app/hooks/useScreenLink';
import type { ScreenName } from '@app/navigation';

interface ScreenLinkRowProps extends Partial<ListRowProps> {
  screen: ScreenName;
}

export default function ScreenLinkRow({
  screen,
  ...rowProps
}: ScreenLinkRowProps): ReactElement {
  const { t } = useTranslation('app');
  const link = useScreenLink(screen);
  return <ListRow title={t(`titles.${screen}`)} {...link} {...rowProps} />;
}
