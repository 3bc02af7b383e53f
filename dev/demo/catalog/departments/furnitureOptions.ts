import type { CategoryTemplate } from '../template';

type SharedOptions = Pick<
  CategoryTemplate,
  'brands' | 'colors' | 'warrantyMonths'
>;

export const WOODEN_FURNITURE: SharedOptions = {
  brands: {
    'Avdar Home': '(Tuul|Orkhon|Selenge|Khangai|Altai) ?##',
    Ashley: '(Darcy|Altari|Bolanburg|Realyn) ####',
    JYSK: '(Gedved|Vedde|Markskel|Egense) 36###',
    Hanssem: '(Sam|Euro|Milan|Bach) ##0?',
    BRW: '(Nepo|Kaspian|Holten) S###',
  },
  colors: ['oak', 'walnut', 'white', 'black', 'green'],
  warrantyMonths: 24,
};

export const UPHOLSTERED_FURNITURE: SharedOptions = {
  ...WOODEN_FURNITURE,
  colors: ['grey', 'beige', 'green', 'navy', 'yellow', 'brown'],
};

export const WOODS = [
  'Шахмал хавтан|Particleboard',
  'MDF',
  'Цул мод|Solid wood',
];
export const FABRICS = ['Даавуу|Fabric', 'Хилэн|Velvet', 'Арьс|Leather'];
