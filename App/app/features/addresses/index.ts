export { useCreateAddressMutation, useGetAddressesQuery } from './api';
export {
  default as AddressFields,
  EMPTY_ADDRESS,
} from './components/AddressFields';
export { useFormatAddress } from './hooks/useFormatAddress';
