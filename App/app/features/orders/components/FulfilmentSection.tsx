import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { formatPhone, type OrderSummary } from '@avdar/domain';

import ListRow from '@app/components/ListRow';
import ListSection from '@app/components/ListSection';
import { useFormatAddress } from '@app/features/addresses';
import { useLanguage, useLocalize } from '@app/i18n';
import { formatLongDate } from '@app/utils/dates';
import { formatStoreDetails } from '@app/utils/formatStoreDetails';

import { getOrderMethod } from '../getOrderMethod';

export default function FulfilmentSection({
  order,
}: {
  order: OrderSummary;
}): ReactElement {
  const { t } = useTranslation('orders');
  const language = useLanguage();
  const localize = useLocalize();
  const formatAddress = useFormatAddress();
  const {
    addressSnapshot,
    estimatedDeliveryDate,
    guestName,
    guestPhone,
    status,
    store,
  } = order;

  return (
    <ListSection title={t(`methods.${getOrderMethod(order)}`)}>
      {estimatedDeliveryDate &&
        status !== 'delivered' &&
        status !== 'cancelled' && (
          <ListRow
            icon="truck-delivery-outline"
            title={formatLongDate(estimatedDeliveryDate, language)}
            subtitle={t('estimatedDelivery')}
          />
        )}
      {addressSnapshot && (
        <ListRow
          icon="map-marker-outline"
          title={formatAddress(addressSnapshot)}
          subtitle={formatPhone(addressSnapshot.phone)}
        />
      )}
      {store && (
        <ListRow
          icon="storefront-outline"
          title={localize(store.name)}
          subtitle={formatStoreDetails(store, localize)}
        />
      )}
      {guestName && guestPhone && (
        <ListRow
          icon="account-outline"
          title={guestName}
          subtitle={formatPhone(guestPhone)}
        />
      )}
    </ListSection>
  );
}
