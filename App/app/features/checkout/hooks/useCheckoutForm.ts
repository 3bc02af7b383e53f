import { useEffect, useRef, useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { zodResolver } from '@hookform/resolvers/zod';
import * as z from 'zod';

import {
  deliveryAddressSchema,
  formatPhone,
  guestContactSchema,
} from '@avdar/domain';

import { EMPTY_ADDRESS } from '@app/features/addresses';
import { useCurrentUser } from '@app/features/session';
import { useAppSelector, useAppStore } from '@app/redux';

import { type CheckoutDraft, draftChanged, selectDraft } from '../slice';

/** Its output has only the fields that the order needs. */
export type CheckoutForm = UseFormReturn<
  CheckoutDraft,
  unknown,
  Partial<CheckoutDraft>
>;

export function useCheckoutForm(
  isNewAddress: boolean,
  defaultProvince: string,
): CheckoutForm {
  const store = useAppStore();
  const user = useCurrentUser();
  const schema = z.object({
    ...(isNewAddress && { address: deliveryAddressSchema }),
    ...(!user && guestContactSchema.shape),
  }) as unknown as z.ZodType<Partial<CheckoutDraft>, CheckoutDraft>;

  const [emptyDraft] = useState((): CheckoutDraft => ({
    address: {
      ...EMPTY_ADDRESS,
      province: defaultProvince,
      phone: user ? formatPhone(user.phone) : '',
    },
    guestName: '',
    guestPhone: '',
  }));
  const draft = selectDraft(store.getState()) ?? emptyDraft;
  // A draft that began before a sign-in lacks the customer's number.
  const phone = draft.address.phone || emptyDraft.address.phone;
  const form: CheckoutForm = useForm({
    resolver: zodResolver(schema),
    defaultValues: { ...draft, address: { ...draft.address, phone } },
  });

  const { getFieldState, getValues, reset, setValue, subscribe } = form;
  // An earlier order's confirmation can clear the draft after this form has opened.
  const hasDraft = useAppSelector(state => selectDraft(state) !== null);
  const hadDraftRef = useRef(hasDraft);
  useEffect(() => {
    if (hadDraftRef.current && !hasDraft) reset(emptyDraft);
    hadDraftRef.current = hasDraft;
  }, [emptyDraft, hasDraft, reset]);

  useEffect(() => {
    let previousPhone = getValues('address.phone');
    return subscribe({
      formState: { values: true },
      callback({ values: { address, guestName, guestPhone } }) {
        // Copied, because the form mutates its values and the store freezes them.
        store.dispatch(
          draftChanged({ address: { ...address }, guestName, guestPhone }),
        );

        // A guest is usually the recipient, so their number follows the address's until they edit it.
        const shouldCopyPhone =
          guestPhone === previousPhone && address.phone !== previousPhone;
        previousPhone = address.phone;
        if (shouldCopyPhone)
          setValue('guestPhone', address.phone, {
            shouldValidate: getFieldState('guestPhone').invalid,
          });
      },
    });
  }, [getFieldState, getValues, setValue, store, subscribe]);

  return form;
}
