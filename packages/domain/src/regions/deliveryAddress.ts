import * as z from 'zod';

import { phoneSchema, requiredTextSchema, textSchema } from '../common';
import { findDistrict, findProvince } from './provinces';

export const MAX_ADDRESS_DETAIL_LENGTH = 300;
// Excludes "13-р хороолол", a housing estate whose number is not its khoroo's.
const KHOROO_PATTERN = /^\D*(\d+)(?!.*(?:лол|lol))\D*$/i;

/**
 * The parsed `province` is its code and `district` its Mongolian name.
 * `khoroo` is a number in Ulaanbaatar and optional free text elsewhere.
 */
export const deliveryAddressSchema = z
  .object({
    province: textSchema.max(100),
    district: textSchema.max(100),
    khoroo: textSchema.trim().max(100).default(''),
    detail: requiredTextSchema.max(MAX_ADDRESS_DETAIL_LENGTH),
    phone: phoneSchema,
  })
  .superRefine((address, context) => {
    const rejectField = (field: keyof typeof address, message: string): void =>
      context.addIssue({ code: 'custom', path: [field], message });

    const province = findProvince(address.province);
    if (!province) return rejectField('province', 'unknown province');
    address.province = province.code;

    const district = findDistrict(province.code, address.district);
    if (!district) {
      return rejectField('district', `unknown district of ${province.code}`);
    }
    address.district = district.mn;

    if (district.khorooCount === undefined) return;
    const khorooNumber = Number(KHOROO_PATTERN.exec(address.khoroo)?.[1]);
    if (khorooNumber >= 1 && khorooNumber <= district.khorooCount) {
      address.khoroo = String(khorooNumber);
    } else {
      rejectField('khoroo', `expected 1 to ${district.khorooCount}`);
    }
  });
export type DeliveryAddress = z.infer<typeof deliveryAddressSchema>;
