import type { ReactElement } from 'react';
import {
  type Control,
  type FieldPath,
  type FieldValues,
  useController,
  useWatch,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  CAPITAL_PROVINCE_CODE,
  type DeliveryAddress,
  findDistrict,
  findProvince,
  type LocalizedText,
  MAX_ADDRESS_DETAIL_LENGTH,
  PROVINCES,
} from '@avdar/domain';

import PickerField from '@app/components/PickerField';
import type { PickerOption } from '@app/components/PickerSheet';
import TextField from '@app/components/TextField';
import { PhoneField } from '@app/features/account';
import { useLocalize } from '@app/i18n';

export const EMPTY_ADDRESS: DeliveryAddress = {
  province: '',
  district: '',
  khoroo: '',
  detail: '',
  phone: '',
};

/** Provincial capitals that people know by a name other than their sum's. */
const TOWN_NAMES: Record<string, LocalizedText> = {
  'MN-035 Баян-Өндөр': { mn: 'Эрдэнэт хот', en: 'Erdenet city' },
  'MN-043 Жаргалант': { mn: 'Ховд хот', en: 'Khovd city' },
  'MN-061 Хэрлэн': { mn: 'Чойбалсан хот', en: 'Choibalsan city' },
  'MN-065 Есөнбулаг': { mn: 'Алтай хот', en: 'Altai city' },
  'MN-073 Эрдэнэбулган': { mn: 'Цэцэрлэг хот', en: 'Tsetserleg city' },
};

interface AddressFieldsProps<Values extends FieldValues, Output> {
  /** Defaults to the control of the enclosing `FormProvider`. */
  control?: Control<Values, unknown, Output>;
  /** The path of the `DeliveryAddress` in the form's values, unless its fields are at the top level. */
  name?: FieldPath<Values>;
}

/** The fields of `deliveryAddressSchema`, which the form's resolver validates. */
export default function AddressFields<
  Values extends FieldValues,
  Output = Values,
>({ control, name }: AddressFieldsProps<Values, Output>): ReactElement {
  const { t } = useTranslation('addresses');
  const localize = useLocalize();
  const bindField = (
    field: keyof DeliveryAddress,
  ): { control: typeof control; name: FieldPath<Values> } => ({
    control,
    name: (name ? `${name}.${field}` : field) as FieldPath<Values>,
  });
  const provinceCode: string = useWatch(bindField('province')) ?? '';
  const districtField = useController(bindField('district')).field;
  const khorooField = useController(bindField('khoroo')).field;

  const province = findProvince(provinceCode);
  const isRural =
    province !== undefined && province.code !== CAPITAL_PROVINCE_CODE;
  const khorooCount =
    findDistrict(provinceCode, districtField.value ?? '')?.khorooCount ?? 0;

  const createOption = (value: string, text: LocalizedText): PickerOption => {
    const town = TOWN_NAMES[`${provinceCode} ${value}`];
    return {
      value,
      label: localize(text),
      description: town && localize(town),
      keywords: [text.mn, text.en, town?.mn, town?.en].join(' '),
    };
  };

  return (
    <>
      <PickerField
        {...bindField('province')}
        label={t('fields.province')}
        errorMessage={t('invalid.province')}
        options={PROVINCES.map(option =>
          createOption(option.code, option.name),
        )}
        onChange={() => {
          districtField.onChange('');
          khorooField.onChange('');
        }}
      />
      <PickerField
        {...bindField('district')}
        label={t(isRural ? 'fields.sum' : 'fields.district')}
        errorMessage={t('invalid.district')}
        disabled={!province}
        options={
          province?.districts.map(district =>
            createOption(district.mn, district),
          ) ?? []
        }
        onChange={() => khorooField.onChange('')}
      />
      {isRural ? (
        <TextField
          {...bindField('khoroo')}
          label={t('fields.bag')}
          errorMessage={t('invalid.bag')}
        />
      ) : (
        <PickerField
          {...bindField('khoroo')}
          label={t('fields.khoroo')}
          errorMessage={t('invalid.khoroo')}
          disabled={khorooCount === 0}
          options={Array.from({ length: khorooCount }, (_, index) => ({
            value: String(index + 1),
            label: t('khorooName', { number: index + 1 }),
          }))}
        />
      )}
      <TextField
        {...bindField('detail')}
        label={t('fields.detail')}
        hint={t('detailHint')}
        errorMessage={t('invalid.detail', {
          maxLength: MAX_ADDRESS_DETAIL_LENGTH,
        })}
        autoComplete="street-address"
      />
      <PhoneField {...bindField('phone')} label={t('fields.phone')} />
    </>
  );
}
