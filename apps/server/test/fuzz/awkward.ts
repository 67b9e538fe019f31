export const AWKWARD_TEXTS = [
  ...[
    '',
    ' ',
    '\0',
    'a\0b',
    '\ud800',
    'x\udc00',
    '\r\nX: y',
    '\u202e',
    '\uffff',
    '😀'.repeat(50),
    `a${'😀'.repeat(49)}`,
  ],
  ...['ﷺ'.repeat(100), 'İ'.repeat(100), "'", '"', '\\', '%', '_', '$1', ':id', '{{name}}', '=1+1', '<b>', '{', '[,]'],
  ...['__proto__', 'constructor', 'toString', 'null', 'NaN', 'x'.repeat(3000)],
];

export const AWKWARD_DECIMALS = [
  ...['0', '-0', '-1', '0.001', '0.000000000000000000000001', '1e9', '1e999999999', 'Infinity', '9'.repeat(400)],
  ...[9, 11, 13, 16].flatMap((digits) => ['9'.repeat(digits), `-${'9'.repeat(digits)}.99`]),
];

export const AWKWARD_NUMBERS = [
  0,
  -1,
  0.5,
  2 ** 15,
  2 ** 31 - 1,
  2 ** 31,
  -(2 ** 31) - 1,
  2 ** 53 - 1,
  1e21,
  1e308,
  5e-324,
];

export const AWKWARD_DATES = ['0000-01-01', '1970-01-01', '2199-12-31', '9999-12-31', '2027-02-30', '2028-02-29'];

export const AWKWARD_STRINGS = [...AWKWARD_TEXTS, ...AWKWARD_DECIMALS, ...AWKWARD_DATES];

const DEEP: unknown = JSON.parse('{"a":['.repeat(500) + ']}'.repeat(500));

export const AWKWARD_VALUES = [null, true, [], {}, [null], DEEP, ...AWKWARD_NUMBERS, ...AWKWARD_STRINGS];
