import { MAX_KEY_LENGTH, WAREHOUSE_ID } from '@avdar/domain';

import { parseBoolean, parseProvince } from '../cells/choices';
import {
  createCoordinateParser,
  createIntegerParser,
  MAX_AMOUNT,
} from '../cells/numbers';
import { allowBlank, CellError, requireValue } from '../cells/parser';
import {
  createListParser,
  parseId,
  parseSpecKey,
  parseText,
} from '../cells/text';
import type { Importer } from '../importer';
import type { TargetTable } from '../writer/statements';
import { upsertRows } from '../writer/upsertRows';

const MAX_SYNONYM_COUNT = 100;
const MAX_SORT_ORDER = 1_000_000;

/** For a file whose columns are those of its table. */
function createTableImporter({
  columns,
  amountColumns,
  ...table
}: TargetTable & Pick<Importer, 'columns' | 'amountColumns'>): Importer {
  return {
    keyColumns: table.keyColumns,
    columns,
    amountColumns,
    applyTable: ({ rows }, context) => upsertRows(table, rows, context),
  };
}

function parseStoreId(text: string): string {
  if (text.toLowerCase() === WAREHOUSE_ID)
    throw new CellError('is reserved for the warehouse, which always exists');
  return parseId(text);
}

function parseSearchTerm(text: string): string {
  return parseText(text.toLowerCase(), MAX_KEY_LENGTH);
}

export const storeImporter = createTableImporter({
  name: 'stores',
  keyColumns: ['id'],
  requiredColumns: ['name_mn', 'province'],
  columns: {
    id: requireValue(parseStoreId),
    name_mn: requireValue(parseText),
    name_en: parseText,
    province: requireValue(parseProvince),
    address_mn: parseText,
    address_en: parseText,
    lat: allowBlank(createCoordinateParser(90), null),
    lng: allowBlank(createCoordinateParser(180), null),
    hours: parseText,
    active: allowBlank(parseBoolean),
  },
});

export const deliveryZoneImporter = createTableImporter({
  name: 'delivery_zones',
  keyColumns: ['province'],
  requiredColumns: ['fee', 'eta_days'],
  amountColumns: ['fee', 'free_over'],
  columns: {
    province: requireValue(parseProvince),
    fee: requireValue(createIntegerParser(0, MAX_AMOUNT)),
    free_over: allowBlank(createIntegerParser(0, MAX_AMOUNT), null),
    eta_days: requireValue(
      createIntegerParser(0, 365, /(?:days?|хоног|өдөр)$/i),
    ),
  },
});

export const specDefinitionImporter = createTableImporter({
  name: 'spec_definitions',
  keyColumns: ['key'],
  requiredColumns: ['label_mn'],
  columns: {
    key: requireValue(parseSpecKey),
    label_mn: requireValue(parseText),
    label_en: parseText,
    unit_mn: parseText,
    unit_en: parseText,
    filterable: allowBlank(parseBoolean),
    sort_order: allowBlank(createIntegerParser(0, MAX_SORT_ORDER)),
  },
});

export const specValueImporter = createTableImporter({
  name: 'spec_values',
  keyColumns: ['key', 'value_mn'],
  columns: {
    key: requireValue(parseSpecKey),
    value_mn: requireValue(parseText),
    value_en: requireValue(parseText),
  },
});

export const synonymImporter = createTableImporter({
  name: 'search_synonyms',
  keyColumns: ['term'],
  columns: {
    term: requireValue(parseSearchTerm),
    synonyms: createListParser(parseSearchTerm, MAX_SYNONYM_COUNT),
  },
});
