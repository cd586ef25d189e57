const globals = require('globals');

const message = 'This works in Node and in a browser, but a phone (Hermes with Expo) may lack it.';
const words = (text) => text.trim().split(/\s+/);

/** Hermes has the language of 2020 without threads or `eval`; React Native and Expo add these. */
const ON_PHONES = new Set([
  ...Object.keys(globals.es2020).filter((name) => !/Atomics|SharedArrayBuffer|eval/.test(name)),
  ...words(`AbortController AbortSignal AggregateError DOMException Intl TextDecoder TextEncoder URL
    URLSearchParams WeakRef atob btoa cancelAnimationFrame clearInterval clearTimeout console
    performance queueMicrotask requestAnimationFrame require setInterval setTimeout structuredClone`),
]);

/** All that these objects have. */
const MEMBERS = {
  Array: 'from isArray of prototype',
  Intl: 'Collator DateTimeFormat NumberFormat',
  JSON: 'parse stringify',
  Map: 'prototype',
  Promise: 'all allSettled any race reject resolve',
  RegExp: 'prototype',
  Symbol: 'asyncIterator for iterator toPrimitive toStringTag',
  Uint8Array: 'BYTES_PER_ELEMENT from of',
  performance: 'mark measure now',
};

/** Methods that no object has. */
const METHODS = `toSorted toReversed toSpliced isWellFormed toWellFormed toBase64 toHex setFromBase64
  setFromHex transferToFixedLength throwIfAborted getOrInsert getOrInsertComputed sumPrecise f16round
  isSubsetOf isSupersetOf isDisjointFrom symmetricDifference formatRange formatRangeToParts toArray`;

const call = (names, at = 'callee') => `[${at}.property.name=/^(${words(names).join('|')})$/]`;

const SYNTAX = [
  // Helpers on an iterator, such as `map.keys().filter(…)`.
  `CallExpression${call('map filter find some every reduce forEach flatMap take drop')}` +
    `${call('keys values matchAll', 'callee.object.callee')}` +
    ':not([callee.object.callee.object.name="Object"])',
  // Set algebra. Zod and drizzle have methods of these names too.
  `CallExpression${call('union intersection difference')}` +
    ':not([callee.object.name="z"], [callee.object.type="CallExpression"])',
  // Expo's decoder knows only UTF-8.
  'NewExpression[callee.name="TextDecoder"][arguments.0]:not([arguments.0.value=/^utf-?8$/i])',
  'Literal[regex.flags=/v/]',
];

/** ESLint rules that keep src/ to what a phone can run, since no test runs on Hermes. */
module.exports = {
  'no-restricted-globals': [
    'error',
    ...Object.keys({ ...globals.builtin, ...globals.browser, ...globals.node })
      .filter((name) => !ON_PHONES.has(name))
      .map((name) => ({ name, message })),
  ],
  'no-restricted-properties': [
    'error',
    { object: 'Object', property: 'groupBy', message },
    { object: 'signal', property: 'reason', message },
    ...words(METHODS).map((property) => ({ property, message })),
    ...Object.entries(MEMBERS).map(([object, allowed]) => ({
      object,
      allowProperties: words(allowed),
      message,
    })),
  ],
  'no-restricted-syntax': ['error', ...SYNTAX.map((selector) => ({ selector, message }))],
};
