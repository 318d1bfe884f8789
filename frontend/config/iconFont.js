const { createHash } = require('node:crypto');
const { existsSync, mkdirSync, readdirSync, readFileSync, writeFileSync } = require('node:fs');
const { join } = require('node:path');
const subsetFont = require('subset-font');

const VENDOR = '@expo/vector-icons/build/vendor/react-native-vector-icons';
const SOURCES = ['components', 'hooks', 'navigation', 'screens', 'services'];

/** Every icon whose name stands in quotes somewhere in the app. */
function usedGlyphs(root) {
  const glyphs = require(`${VENDOR}/glyphmaps/Ionicons.json`);
  const words = SOURCES.flatMap((folder) =>
    readdirSync(join(root, folder), { recursive: true })
      .filter((file) => /\.tsx?$/.test(file))
      .flatMap(
        (file) => readFileSync(join(root, folder, file), 'utf8').match(/(?<=['"])[a-z-]+(?=['"])/g) ?? [],
      ),
  );
  const names = [...new Set(words)].filter((word) => Object.hasOwn(glyphs, word)).sort();
  return String.fromCodePoint(...names.map((name) => glyphs[name]));
}

/** Writes a font of only the icons in use, a twentieth of the whole set, and answers its path. */
module.exports = async function writeIconFont(root) {
  const text = usedGlyphs(root);
  const folder = join(root, 'node_modules', 'icon-font');
  const file = join(folder, `icons-${createHash('sha256').update(text).digest('hex').slice(0, 8)}.woff2`);
  if (existsSync(file)) return file;
  const whole = readFileSync(require.resolve(`${VENDOR}/Fonts/Ionicons.ttf`));
  mkdirSync(folder, { recursive: true });
  writeFileSync(file, await subsetFont(whole, text, { targetFormat: 'woff2' }));
  return file;
};
