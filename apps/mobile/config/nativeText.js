// Native code names its words by the app's own keys: "outside:recordBit" in Swift, and
// @string/outside_recordBit on Android. Prebuild writes each platform's tables from the locale files.
const { existsSync, readdirSync, readFileSync } = require('node:fs');
const path = require('node:path');

const LOCALES = path.join(path.dirname(require.resolve('../package.json')), 'src/i18n/locales');
const SWIFT_KEY = /"([a-z]+:\w[\w.]*)"/g;
const SWIFT_PHRASE = /"(native:phrase\.\w+)"/g;

/** @typedef {Record<string, Record<string, string>>} Tables Each language's words, by name. */

/** @type {(key: string, language: string) => unknown} */
function lookUp(key, language) {
  const [area, name = ''] = key.split(':');
  const file = path.join(LOCALES, language, `${area}.json`);
  if (!existsSync(file)) return undefined;
  return name
    .split('.')
    .reduce((node, part) => node?.[part], JSON.parse(readFileSync(file, 'utf8')));
}

/** What a language lacks stays English. @type {(key: string, language?: string) => string} */
function textOf(key, language = 'en') {
  const text = lookUp(key, language) ?? lookUp(key, 'en');
  if (typeof text !== 'string') throw new Error(`"${key}" is not in src/i18n/locales/en.`);
  return text;
}

/** @type {(keysByName: Record<string, string>, shape?: (text: string) => string) => Tables} */
const tablesOf = (keysByName, shape = (text) => text) =>
  Object.fromEntries(
    readdirSync(LOCALES, { withFileTypes: true })
      .filter((entry) => entry.isDirectory())
      .map(({ name: language }) => [
        language,
        Object.fromEntries(
          Object.entries(keysByName).map(([name, key]) => [name, shape(textOf(key, language))]),
        ),
      ]),
  );

/** @type {(swift: string, pattern: RegExp) => string[]} */
const keysIn = (swift, pattern) => [...swift.matchAll(pattern)].map(([, key = '']) => key);

/** @type {(swift: string) => Tables} */
const swiftTables = (swift) =>
  tablesOf(
    Object.fromEntries(keysIn(swift.replace(SWIFT_PHRASE, ''), SWIFT_KEY).map((key) => [key, key])),
  );

const forSiri = (/** @type {string} */ text) => text.replace('{{app}}', '${applicationName}');

/** Siri looks a phrase up by its English wording. @type {(swift: string) => Tables} */
const phraseTables = (swift) =>
  tablesOf(
    Object.fromEntries(keysIn(swift, SWIFT_PHRASE).map((key) => [forSiri(textOf(key)), key])),
    forSiri,
  );

/** The compiler wants that wording in the source. @type {(swift: string) => string} */
const withPhrasesSpelled = (swift) =>
  swift.replace(SWIFT_PHRASE, (_, key) =>
    JSON.stringify(textOf(key)).replace('{{app}}', '\\(.applicationName)'),
  );

/** A table in Apple's `.strings` format. @type {(table: Record<string, string>) => string} */
const stringsFile = (table) =>
  Object.entries(table)
    .map(([name, text]) => `${JSON.stringify(name)} = ${JSON.stringify(text)};\n`)
    .join('');

module.exports = { phraseTables, stringsFile, swiftTables, tablesOf, textOf, withPhrasesSpelled };
