import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  calculateMaxPoints,
  formatInteger,
  parseMoney,
  type Quote,
} from '@avdar/domain';

import Card from '@app/components/Card';
import LabeledInput from '@app/components/LabeledInput';
import ListSection from '@app/components/ListSection';
import SwitchRow from '@app/components/SwitchRow';
import { useAppDispatch, useAppSelector } from '@app/redux';

import { selectionChanged, selectSelection } from '../slice';

export default function PointsSection({
  quote: { availablePoints, subtotal },
}: {
  quote: Quote;
}): ReactElement {
  const { t } = useTranslation('checkout');
  const dispatch = useAppDispatch();
  const { pointsText } = useAppSelector(selectSelection);
  const maxPoints = calculateMaxPoints(subtotal, availablePoints);
  const setPointsText = (text: string | null): void =>
    void dispatch(selectionChanged({ pointsText: text }));

  return (
    <ListSection title={t('points.title')}>
      <SwitchRow
        icon="star-circle-outline"
        title={t('points.use')}
        subtitle={t('points.balance', {
          points: formatInteger(availablePoints),
        })}
        isOn={pointsText !== null}
        onChange={isOn => setPointsText(isOn ? String(maxPoints) : null)}
      />
      {pointsText !== null && (
        <Card>
          <LabeledInput
            label={t('points.amount')}
            hint={t('points.limit', { points: formatInteger(maxPoints) })}
            error={
              pointsText && parseMoney(pointsText) === null
                ? t('points.invalid')
                : undefined
            }
            inputMode="numeric"
            value={pointsText}
            onChangeText={setPointsText}
          />
        </Card>
      )}
    </ListSection>
  );
}
