import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { TFunction } from 'i18next';

import {
  calculateDeliveryFee,
  type DeliveryZone,
  formatMoney,
  PROVINCES,
} from '@avdar/domain';

import ListRow from '@app/components/ListRow';
import ListSection from '@app/components/ListSection';
import PickerSheet from '@app/components/PickerSheet';
import { useLocalize } from '@app/i18n';
import { useAppDispatch, useAppSelector } from '@app/redux';

import { regionSelected, selectRegion } from '../../slice';
import QuantityBadge from './QuantityBadge';

interface DeliverySectionProps {
  zones: DeliveryZone[];
  price: number;
  warehouseQty: number;
}

function describeFee(
  t: TFunction<'catalog'>,
  zone: DeliveryZone,
  price: number,
): string {
  if (calculateDeliveryFee(zone, price) === 0) return t('delivery.free');
  const fee = formatMoney(zone.fee);
  return zone.freeOver === null
    ? t('delivery.fee', { fee })
    : t('delivery.feeWithThreshold', {
        fee,
        freeOver: formatMoney(zone.freeOver),
      });
}

export default function DeliverySection({
  zones,
  price,
  warehouseQty,
}: DeliverySectionProps): ReactElement {
  const { t } = useTranslation('catalog');
  const localize = useLocalize();
  const dispatch = useAppDispatch();
  const region = useAppSelector(selectRegion);
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  const zone = zones.find(({ province }) => province === region);
  const options = PROVINCES.map(({ code, name }) => ({
    value: code,
    label: localize(name),
    keywords: `${name.mn} ${name.en}`,
  }));

  return (
    <>
      <ListSection title={t('delivery.title')} titleSize="large">
        <ListRow
          icon="map-marker-outline"
          title={t('delivery.region')}
          value={options.find(({ value }) => value === region)?.label}
          onPress={() => setIsPickerOpen(true)}
        />
        {zone && warehouseQty > 0 ? (
          <ListRow
            testID="delivery-stock"
            icon="truck-outline"
            title={
              zone.etaDays === 0
                ? t('delivery.sameDay')
                : t('delivery.days', { count: zone.etaDays })
            }
            subtitle={describeFee(t, zone, price)}
          >
            <QuantityBadge qty={warehouseQty} />
          </ListRow>
        ) : (
          <ListRow
            testID="delivery-stock"
            icon="truck-outline"
            title={t(
              warehouseQty > 0 ? 'delivery.noZone' : 'delivery.unavailable',
            )}
          >
            <QuantityBadge qty={warehouseQty} />
          </ListRow>
        )}
      </ListSection>
      <PickerSheet
        title={t('delivery.region')}
        isOpen={isPickerOpen}
        options={options}
        value={region}
        onSelect={code => dispatch(regionSelected(code))}
        onClose={() => setIsPickerOpen(false)}
      />
    </>
  );
}
