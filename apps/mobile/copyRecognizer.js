const { copyFileSync, mkdirSync, statSync } = require('node:fs');
const path = require('node:path');

const FOLDER = path.join(__dirname, 'public/ocr');
const FILES = [
  'tesseract.js/dist/worker.min.js',
  'tesseract.js-core/tesseract-core-simd-lstm.wasm.js',
  '@tesseract.js-data/eng/4.0.0_best_int/eng.traineddata.gz',
];

/** Puts the text recogniser's engine and language data where the site and the web view ship from. */
module.exports = function copyRecognizer() {
  mkdirSync(FOLDER, { recursive: true });
  for (const file of FILES) {
    const source = require.resolve(file);
    // Android's packager unpacks and renames a `.gz`. The engine knows gzip by its first bytes.
    const copy = path.join(FOLDER, path.basename(file, '.gz'));
    const isCurrent = statSync(copy, { throwIfNoEntry: false })?.size === statSync(source).size;
    if (!isCurrent) copyFileSync(source, copy);
  }
};
