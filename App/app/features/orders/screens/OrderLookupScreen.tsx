import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { zodResolver } from '@hookform/resolvers/zod';
import { useIsFocused } from '@react-navigation/native';
import { skipToken } from '@reduxjs/toolkit/query';

import { orderLookupSchema } from '@avdar/domain';

import { getErrorCode } from '@app/api';
import Button from '@app/components/Button';
import ListSection from '@app/components/ListSection';
import Notice from '@app/components/Notice';
import RequestErrorNotice from '@app/components/RequestErrorNotice';
import Screen from '@app/components/Screen';
import TextField from '@app/components/TextField';
import { PhoneField } from '@app/features/account';

import { useLazyLookUpOrderQuery, useLookUpOrderQuery } from '../api';
import OrderDetails from '../components/OrderDetails';

const POLLING_INTERVAL_MS = 10_000;

export default function OrderLookupScreen(): ReactElement {
  const { t } = useTranslation('orders');
  const [
    lookUpOrder,
    { currentData: order, originalArgs, error, isFetching, reset },
  ] = useLazyLookUpOrderQuery();
  // This device receives no events of the order. Failed lookups are rate-limited, so only a found one is polled.
  const { refetch } = useLookUpOrderQuery(
    (order && originalArgs) ?? skipToken,
    {
      pollingInterval: useIsFocused() ? POLLING_INTERVAL_MS : 0,
    },
  );
  const { control, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(orderLookupSchema),
    defaultValues: { phone: '', number: '' },
  });
  const submitLookup = (): void =>
    void handleSubmit(values => lookUpOrder(values))();

  if (order) {
    return (
      <Screen
        onRefresh={refetch}
        footer={
          <Button
            variant="secondary"
            label={t('lookup.another')}
            onPress={reset}
          />
        }
      >
        <OrderDetails order={order} />
      </Screen>
    );
  }

  return (
    <Screen>
      <ListSection isPadded footnote={t('lookup.hint')}>
        <PhoneField
          control={control}
          name="phone"
          label={t('lookup.phone')}
          enterKeyHint="next"
          onSubmitEditing={() => setFocus('number')}
        />
        <TextField
          control={control}
          name="number"
          label={t('number')}
          placeholder="0000-0000-0000"
          inputMode="numeric"
          errorMessage={t('lookup.invalidNumber')}
          onSubmitEditing={submitLookup}
        />
      </ListSection>
      {getErrorCode(error) === 'NOT_FOUND' ? (
        <Notice tone="danger" message={t('lookup.notFound')} />
      ) : (
        <RequestErrorNotice error={error} />
      )}
      <Button
        label={t('lookup.submit')}
        isLoading={isFetching}
        onPress={submitLookup}
      />
    </Screen>
  );
}
