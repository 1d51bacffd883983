// Test values are derived from the record schemas, so a schema change without a matching change
// in firestore.rules fails a test.
import { recordSchemas } from '@tsumoru/schema';
import fc from 'fast-check';

/** One code point and two UTF-16 units. */
const ASTRAL_CHARACTER = '𠮷';

export function getJsonSchema(collection) {
  return recordSchemas[collection].toJSONSchema();
}

function createTextArbitrary({ pattern, minLength = 0, maxLength }) {
  if (pattern) return fc.stringMatching(new RegExp(pattern), { size: 'max' });
  return fc.oneof(
    fc.constantFrom('a'.repeat(minLength), ASTRAL_CHARACTER.repeat(maxLength)),
    fc.string({ unit: 'binary', minLength, maxLength }),
  );
}

function createNumberArbitrary({ type, minimum: min = Number.MIN_VALUE, maximum: max }) {
  const bounds = min === 0 ? [0, -0, max] : [min, max];
  const createInRange = type === 'integer' ? fc.integer : fc.double;
  return fc.oneof(fc.constantFrom(...bounds), createInRange({ min, max }));
}

function createObjectArbitrary({ properties, required }) {
  const fields = Object.fromEntries(
    Object.entries(properties).map(([name, schema]) => [name, createArbitrary(schema)]),
  );
  return fc.oneof(fc.record(fields), fc.record(fields, { requiredKeys: required }));
}

/** Generates values that satisfy a JSON schema. Half of the texts and numbers are at a bound. */
export function createArbitrary(schema) {
  if (schema.const) return fc.constant(schema.const);
  if (schema.enum) return fc.constantFrom(...schema.enum);
  switch (schema.type) {
    case 'boolean':
      return fc.boolean();
    case 'string':
      return createTextArbitrary(schema);
    case 'integer':
    case 'number':
      return createNumberArbitrary(schema);
    case 'array':
      return fc.array(createArbitrary(schema.items), {
        minLength: schema.minItems,
        maxLength: schema.maxItems,
      });
    case 'object':
      return createObjectArbitrary(schema);
    default:
      throw new Error(`Unsupported schema type "${schema.type}"`);
  }
}

function listInvalidTexts({ maxLength, minLength }, validText) {
  if (maxLength === undefined) return [1, '', `${validText}!`, 'a'.repeat(65)];
  return [['a'], 'a'.repeat(2 * maxLength + 1), ...(minLength ? [''] : [])];
}

function listInvalidNumbers({ type, minimum, exclusiveMinimum, maximum }) {
  const wrongTypes = type === 'integer' ? ['1', minimum + 0.5] : ['1', NaN];
  return [...wrongTypes, exclusiveMinimum ?? minimum - 1, maximum + 1];
}

function listInvalidArrays({ items, maxItems }, [validItem]) {
  const invalidItems = listInvalidValues(items, validItem);
  return ['a', [], Array(maxItems + 1).fill(validItem), ...invalidItems.map((item) => [item])];
}

function listInvalidObjects({ properties }, validObject) {
  const invalidFields = Object.entries(properties).flatMap(([name, schema]) =>
    listInvalidValues(schema, validObject[name]).map((value) => ({ [name]: value })),
  );
  return [{ unknownField: 1 }, ...invalidFields].map((fields) => ({ ...validObject, ...fields }));
}

/** Values of the wrong type, and the nearest values outside the bounds that the rules allow. */
export function listInvalidValues(schema, validValue) {
  switch (schema.type) {
    case 'boolean':
      return ['true'];
    case 'string':
      return listInvalidTexts(schema, validValue);
    case 'integer':
    case 'number':
      return listInvalidNumbers(schema);
    case 'array':
      return listInvalidArrays(schema, validValue);
    case 'object':
      return listInvalidObjects(schema, validValue);
    default:
      throw new Error(`Unsupported schema type "${schema.type}"`);
  }
}
