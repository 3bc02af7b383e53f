interface Bank {
  scheme: string;
  name: string;
  description: string;
}

/** The apps that QPay lists on an invoice. */
export const BANKS: Bank[] = (
  [
    ['qpaywallet', 'qPay wallet', 'qPay хэтэвч'],
    ['khanbank', 'Khan bank', 'Хаан банк'],
    ['statebankmongolia', 'State bank 3.0', 'Төрийн банк 3.0'],
    ['xacbank', 'Xac bank', 'Хас банк'],
    ['tdbbank', 'Trade and Development bank', 'Худалдаа хөгжлийн банк'],
    ['socialpay-payment', 'Social Pay', 'Голомт банк'],
    ['most', 'Most money', 'МОСТ мони'],
    ['nibank', 'National investment bank', 'Үндэсний хөрөнгө оруулалтын банк'],
    ['ckbank', 'Chinggis khaan bank', 'Чингис Хаан банк'],
    ['capitronbank', 'Capitron bank', 'Капитрон банк'],
    ['bogdbank', 'Bogd bank', 'Богд банк'],
    ['transbank', 'Trans bank', 'Тээвэр хөгжлийн банк'],
    ['mbank', 'M bank', 'М банк'],
    ['ard', 'Ard App', 'Ард Апп'],
    ['toki', 'Toki App', 'Toki App'],
    ['arig', 'Arig bank', 'Ариг банк'],
    ['monpay', 'Monpay', 'Мон Пэй'],
    ['hipay', 'Hipay', 'Hipay'],
    ['tdbwallet', 'Happy Pay', 'Happy Pay'],
    ['sono', 'Sono', 'Sono'],
    ['payon', 'PayOn', 'PayOn'],
    ['tino', 'Tino', 'Tino'],
    ['pass', 'Pass.mn', 'Pass.mn'],
  ] as const
).map(([scheme, name, description]) => ({ scheme, name, description }));
