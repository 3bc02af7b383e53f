import { useTranslation } from 'react-i18next';

import {
  CAPITAL_PROVINCE_CODE,
  type DeliveryAddress,
  findDistrict,
  findProvince,
} from '@avdar/domain';

import { useLocalize } from '@app/i18n';

/** Returns a function that writes an address on one line, the largest unit first. */
export function useFormatAddress(): (
  address: Omit<DeliveryAddress, 'phone'>,
) => string {
  const { t } = useTranslation('addresses');
  const localize = useLocalize();

  return address => {
    const province = findProvince(address.province);
    const district = findDistrict(address.province, address.district);
    return [
      t(
        address.province === CAPITAL_PROVINCE_CODE
          ? 'capitalLocality'
          : 'ruralLocality',
        {
          province: province ? localize(province.name) : address.province,
          district: district ? localize(district) : address.district,
        },
      ),
      district?.khorooCount && address.khoroo
        ? t('khorooName', { number: address.khoroo })
        : address.khoroo,
      address.detail,
    ]
      .filter(Boolean)
      .join(', ');
  };
}
