import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_CART_LINES, MAX_LINE_QTY } from '@avdar/domain';

import Notice from '@app/components/Notice';
import { useLocalize } from '@app/i18n';
import { useAppDispatch } from '@app/redux';

import { repeatRejectedEdit } from '../editThunks';
import { rejectionDismissed } from '../slice';
import type { Rejection } from '../sync/schemas';

export default function RejectionNotice({
  rejection,
}: {
  rejection: Rejection;
}): ReactElement {
  const { t } = useTranslation('cart');
  const localize = useLocalize();
  const dispatch = useAppDispatch();
  const { code, line, operation } = rejection;
  const repeatAction = {
    label:
      operation.type === 'remove'
        ? t('line.removeAnyway')
        : t('line.changeTo', { qty: operation.qty }),
    onPress: () => dispatch(repeatRejectedEdit(rejection)),
  };

  return (
    <Notice
      tone="warning"
      title={localize(line.name)}
      message={t(`rejections.${code}`, {
        defaultValue: t('rejections.other'),
        maxLines: MAX_CART_LINES,
        maxQty: MAX_LINE_QTY,
      })}
      action={code === 'CART_LINE_CHANGED' ? repeatAction : undefined}
      onDismiss={() => dispatch(rejectionDismissed(line.productId))}
    />
  );
}
