import * as z from 'zod';

import * as domain from '@avdar/domain';

type JsonSchema = z.core.JSONSchema.JSONSchema;
type Direction = 'input' | 'output';

const FORMAT_NAMES: Record<string, string> = { 'date-time': 'timestamp' };
const PAGE_PATTERN = /^\{items: (\w+)\[\], nextCursor: string \| null\}$/;
// A smaller type is easier to read when repeated.
const MIN_BASE_FIELD_COUNT = 5;

function countFields({ properties = {} }: JsonSchema): number {
  return Object.keys(properties).length;
}

function convertSchema(schema: z.ZodType, io: Direction): JsonSchema {
  return {
    ...z.toJSONSchema(schema, { io, unrepresentable: 'any' }),
    $schema: undefined,
  };
}

const PHONE_JSON = JSON.stringify(convertSchema(domain.phoneSchema, 'input'));

/** Maps the JSON Schema of each object and enum that the domain package exports to its name: `orderSchema` is `Order`. */
function indexTypeNames(io: Direction): Map<string, string> {
  return new Map(
    Object.entries(domain).flatMap(([name, schema]) =>
      schema instanceof z.ZodObject ||
      schema instanceof z.ZodEnum ||
      schema instanceof z.ZodDiscriminatedUnion
        ? [
            [
              JSON.stringify(convertSchema(schema, io)),
              name
                .replace(/Schema$/, '')
                .replace(/^./, letter => letter.toUpperCase()),
            ] as const,
          ]
        : [],
    ),
  );
}

/** Formats request or response schemas in the notation of docs/api.md, and collects the named types that they use. */
export class TypeFormatter {
  readonly definitions = new Map<string, string>();
  private readonly typeNames: Map<string, string>;
  private readonly baseSchemas: JsonSchema[];

  constructor(private readonly io: Direction) {
    this.typeNames = indexTypeNames(io);
    this.baseSchemas = [...this.typeNames.keys()]
      .map((json): JsonSchema => JSON.parse(json))
      .filter(schema => countFields(schema) >= MIN_BASE_FIELD_COUNT)
      .sort((first, second) => countFields(second) - countFields(first));
  }

  formatSchema(schema: z.ZodType): string {
    return this.formatType(convertSchema(schema, this.io));
  }

  private formatType(schema: JsonSchema): string {
    const json = JSON.stringify(schema);
    if (json === PHONE_JSON) return 'phone';
    const name = this.typeNames.get(json);
    const definition = this.formatDefinition(schema);
    if (name) this.definitions.set(name, definition);
    return name ?? definition;
  }

  private formatDefinition(schema: JsonSchema): string {
    const variants = schema.anyOf ?? schema.oneOf;
    if (variants)
      return variants.map(variant => this.formatType(variant)).join(' | ');
    const literals = 'const' in schema ? [schema.const] : schema.enum;
    if (literals)
      return literals.map(literal => JSON.stringify(literal)).join(' | ');
    if (schema.format) return FORMAT_NAMES[schema.format] ?? schema.format;
    if (schema.type === 'object') return this.formatObject(schema);
    if (schema.type === 'array') return this.formatArray(schema);
    const pattern = schema.pattern ? ` /${schema.pattern}/` : '';
    return (
      [schema.type].flat().join(' | ') + this.formatBounds(schema) + pattern
    );
  }

  private formatArray(schema: JsonSchema): string {
    const items = schema.items as JsonSchema;
    const itemType = this.formatType(items);
    const isInlineUnion = !items.properties && itemType.includes(' | ');
    return `${isInlineUnion ? `(${itemType})` : itemType}[]${this.formatBounds(schema)}`;
  }

  private formatObject({
    properties,
    additionalProperties,
    required = [],
  }: JsonSchema): string {
    if (!properties)
      return `Record<string, ${this.formatType(additionalProperties as JsonSchema)}>`;
    const base = this.findBaseSchema(properties);
    const fields = Object.entries(properties as Record<string, JsonSchema>)
      .slice(base ? countFields(base) : 0)
      .map(([name, field]) => {
        const defaultValue =
          'default' in field ? ` = ${JSON.stringify(field.default)}` : '';
        return `${name}${required.includes(name) ? '' : '?'}: ${this.formatType(field)}${defaultValue}`;
      });
    const text = `{${fields.join(', ')}}`;
    return base
      ? `${this.formatType(base)} & ${text}`
      : text.replace(PAGE_PATTERN, 'Page<$1>');
  }

  /** Finds the largest named object whose fields begin `properties`. */
  private findBaseSchema(properties: object): JsonSchema | undefined {
    const json = JSON.stringify(properties);
    return this.baseSchemas.find(base =>
      json.startsWith(JSON.stringify(base.properties).replace(/\}$/, ',')),
    );
  }

  private formatBounds(schema: JsonSchema): string {
    const [min, max] = [
      schema.minimum ?? schema.minLength ?? schema.minItems,
      schema.maximum ?? schema.maxLength ?? schema.maxItems,
    ].map(bound =>
      bound === undefined || Math.abs(bound) === Number.MAX_SAFE_INTEGER
        ? ''
        : String(bound),
    );
    return this.io === 'input' && (min || max) ? `(${min}..${max})` : '';
  }
}
