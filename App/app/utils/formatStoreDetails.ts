import type { LocalizedText, Store } from '@avdar/domain';

export function formatStoreDetails(
  { address, hours }: Pick<Store, 'address' | 'hours'>,
  localize: (text: LocalizedText) => string,
): string {
  return [localize(address), hours].filter(Boolean).join('\n');
}
