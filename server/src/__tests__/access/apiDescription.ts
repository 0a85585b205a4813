import document from '../../../openapi.json';

const ID_FIELD_NAME = /^ids?$|Ids?$/;

function resolveSchema(schema) {
  return schema?.$ref
    ? document.components.schemas[schema.$ref.split('/').at(-1)]
    : schema;
}

/** Returns the dotted path of each field in `reference` whose format or name is that of an id. */
function listIdFields(reference, path = []) {
  const schema = resolveSchema(reference) ?? {};
  if (schema.format === 'uuid' || ID_FIELD_NAME.test(path.at(-1))) {
    return [path.join('.')];
  }
  const {items, anyOf = [], oneOf = [], allOf = [], properties = {}} = schema;
  const fields = [
    ...[items ?? [], anyOf, oneOf, allOf]
      .flat()
      .flatMap(option => listIdFields(option, path)),
    ...Object.entries(properties).flatMap(([name, property]) =>
      listIdFields(property, [...path, name]),
    ),
  ];
  return [...new Set(fields)];
}

export const OPERATIONS = Object.entries(document.paths).flatMap(
  ([path, operations]) =>
    Object.entries(operations).map(([method, operation]) => ({
      operationId: operation.operationId,
      method,
      path,
      inputFields: [
        ...(operation.parameters ?? []).map(({name}) => name),
        ...listIdFields(
          operation.requestBody?.content['application/json']?.schema,
        ),
      ],
    })),
);

const {changes} = document.components.schemas.SyncRequest.properties;

/** The id fields of each entity that `/sync` accepts. */
export const ID_FIELDS_BY_ENTITY = Object.fromEntries(
  changes.items.properties.change.anyOf
    .filter(({properties}) => properties.records)
    .map(({properties: {entity, records}}) => [
      entity.enum[0],
      listIdFields(records),
    ]),
);
