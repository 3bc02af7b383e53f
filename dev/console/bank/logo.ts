import { BANKS } from '../../fakes/qpay';

const GOLDEN_ANGLE_DEGREES = 137.5;

/** A monogram in place of the bank's own logo, so that nothing loads from an outside host. */
export function renderBankLogo(scheme: string): string {
  const index = BANKS.findIndex(bank => bank.scheme === scheme);
  const hue = Math.round(index * GOLDEN_ANGLE_DEGREES + 15) % 360;
  return `<svg xmlns="http://www.w3.org/2000/svg" width="96" height="96" viewBox="0 0 48 48">
    <rect width="48" height="48" fill="hsl(${hue}, 60%, 36%)"/>
    <text x="24" y="32" text-anchor="middle" font-family="sans-serif" font-size="23" font-weight="700" fill="#fff">${BANKS[index]?.name.charAt(0) ?? ''}</text>
  </svg>`;
}
