import openApi from '../../openapi.json' with { type: 'json' };

const WRONG_TYPE_VALUES = [undefined, null, true, -1, 1.5, 1e308, 'x', [], {}];

const UNUSUAL_TEXTS = [
  '',
  '   ',
  'garlic\0',
  'garlic \ud83d',
  '🧄🧅',
  '\u200b\u200b',
  '\u0301\u0301',
  '大蒜',
  'constructor',
  '__proto__',
  'toString',
  '(*[\\',
  "$& %s '",
];

const UNUSUAL_TIMEZONES = [
  'Mars/Olympus',
  'Pacific/Kiritimati',
  'Etc/GMT+12',
  'utc',
  '+23:59',
  '-2359',
  'GMT+05:30',
];

const VALUES_BY_FORMAT = {
  date: [
    '2027-02-30',
    '0000-01-01',
    '2000-01-01',
    '2999-12-31',
    '9999-12-31',
    '2027-1-1',
  ],
  'date-time': [
    '2027-02-30T12:00:00Z',
    '2027-01-01T23:59:60Z',
    '2027-01-01T12:00:00',
    '2027-01-01T12:00Z',
    '2027-01-01T12:00:00+99:99',
    '2027-01-01T12:00:00.123456789012Z',
    '0000-01-01T00:00:00Z',
    '2000-01-01T00:00:00+23:59',
    '2999-12-31T23:59:59-23:59',
  ],
  uuid: [
    '00000000-0000-0000-0000-000000000000',
    'ABCDEF00-0000-4000-8000-000000000000',
  ],
  email: ['maya@example.com\r\nx', 'maya@example.com, sam@example.com'],
};

/** Follows a reference, and selects the non-null branch of a nullable schema. */
function resolveSchema(schema) {
  if (schema.$ref) {
    return openApi.components.schemas[schema.$ref.split('/').at(-1)];
  }
  return schema.anyOf ? resolveSchema(schema.anyOf[0]) : schema;
}

/** Lists the field at `path` and its descendants. The first element represents an array. */
function listFields(unresolvedSchema, path) {
  const schema = resolveSchema(unresolvedSchema);
  const children = schema.items ? [schema.items] : (schema.properties ?? {});
  return [
    { path, schema },
    ...Object.entries(children).flatMap(([key, child]) =>
      listFields(child, [...path, key]),
    ),
  ];
}

function listOperationFields({ parameters = [], requestBody }) {
  return [
    ...parameters.flatMap(({ schema, name, in: location }) =>
      listFields(schema, [location, name]),
    ),
    ...(requestBody
      ? listFields(requestBody.content['application/json'].schema, ['body'])
      : []),
  ];
}

/** Lists each route of `openapi.json` that takes input, as "METHOD /path", with its fields. */
export function listInputRoutes() {
  return Object.entries(openApi.paths)
    .flatMap(([path, operations]) =>
      Object.keys(operations).map(method => ({
        route: `${method.toUpperCase()} ${path}`,
        fields: listOperationFields(operations[method]),
      })),
    )
    .filter(({ fields }) => fields.length > 0);
}

/** Lists the path of each GET route that has no path parameter. */
export function listReadPaths() {
  return Object.keys(openApi.paths).filter(
    path => 'get' in openApi.paths[path] && !path.includes('{'),
  );
}

/** Lists values that the server may accept or refuse. */
export function listUnusualValues({ path, schema }) {
  return [
    ...WRONG_TYPE_VALUES,
    ...(schema.type === 'string' && !schema.enum ? UNUSUAL_TEXTS : []),
    ...(schema.enum ? ['constructor'] : []),
    ...(VALUES_BY_FORMAT[schema.format] ?? []),
    ...(path.at(-1) === 'timezone' ? UNUSUAL_TIMEZONES : []),
    // NFC normalization expands this character to three.
    ...(schema.maxLength ? ['\ufb2c'.repeat(schema.maxLength)] : []),
  ];
}

/** Lists the first value past each limit that `schema` states. */
export function listOutOfRangeValues({ schema }, validValue) {
  const { minimum, maximum, minLength, maxLength, maxItems } = schema;
  return [
    ...(minimum === undefined ? [] : [minimum - 1]),
    ...(maximum === undefined ? [] : [maximum + 1]),
    ...(minLength ? ['a'.repeat(minLength - 1)] : []),
    ...(maxLength ? [validValue.padStart(maxLength + 1, 'a')] : []),
    ...(maxItems ? [Array(maxItems + 1).fill(validValue[0])] : []),
  ];
}

/** Copies `validRequest` once for each value of each field, with only that field changed. */
export function buildVariants(validRequest, fields, listValues) {
  return fields.flatMap(field => {
    const key = field.path.at(-1);
    const getParent = request =>
      field.path.slice(0, -1).reduce((node, name) => node[name], request);
    return listValues(field, getParent(validRequest)[key]).map(value => {
      const request = structuredClone(validRequest);
      getParent(request)[key] = value;
      const preview = JSON.stringify(value)?.slice(0, 40);
      return { request, change: `${field.path.join('.')} = ${preview}` };
    });
  });
}
