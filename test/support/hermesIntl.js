// Hermes has only these parts of Intl, so every test runs without the rest.
const IN_HERMES = [
  'Collator',
  'DateTimeFormat',
  'NumberFormat',
  'getCanonicalLocales',
];

for (const part of Object.getOwnPropertyNames(Intl)) {
  if (!IN_HERMES.includes(part)) {
    delete Intl[part];
  }
}
