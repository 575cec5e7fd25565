// Cuts the fonts and the table of icons down to what the app shows: subset-fonts.js FOLDER
const { mkdirSync, readdirSync, readFileSync, writeFileSync } = require('node:fs');
const { basename, dirname, join } = require('node:path');
const subsetFont = require('subset-font');

const ICONS = '@expo/vector-icons/build/vendor/react-native-vector-icons';
const WEIGHTS = ['400Regular', '600SemiBold', '700Bold'];
const FEATURES = ['kern', 'mark', 'mkmk', 'ccmp', 'tnum'];

/** The system's font draws whatever else turns up in a name. */
const TEXT_RANGES = [
  [0x20, 0x17f], // Latin, with Europe's accents
  [0x300, 0x304], // tone marks
  [0x323, 0x323], // the dot below
  [0x2010, 0x2026], // dashes, quotes, the ellipsis
  [0x20a0, 0x20bf], // currencies
];
const YORUBA_IGBO_HAUSA = 'ẸẹỌọṢṣỊịỤụṄṅḾḿǸǹƁɓƊɗƘƙƳƴʼ';
const SIGNS = '→−≤≥';

function letters() {
  const codes = TEXT_RANGES.flatMap(([first, last]) =>
    Array.from({ length: last - first + 1 }, (_, offset) => first + offset),
  );
  return String.fromCodePoint(...codes) + YORUBA_IGBO_HAUSA + SIGNS;
}

/** So an icon's name must stand whole in the source, in quotes. */
function iconsInUse() {
  const glyphs = require(`${ICONS}/glyphmaps/Ionicons.json`);
  const source = join(dirname(process.argv[1]), '../src');
  const quoted = readdirSync(source, { recursive: true })
    .filter((file) => /\.tsx?$/.test(file))
    .flatMap((file) => readFileSync(join(source, file), 'utf8').split(/['"]/));
  const names = quoted.filter((text) => Object.hasOwn(glyphs, text));
  return Object.fromEntries(names.map((name) => [name, glyphs[name]]));
}

const folder = process.argv[2];

async function writeSubset(font, characters) {
  const whole = readFileSync(require.resolve(font));
  for (const [extension, targetFormat] of Object.entries({ ttf: 'sfnt', woff2: 'woff2' })) {
    const options = { targetFormat, keepFeatures: FEATURES, noHinting: true };
    writeFileSync(
      join(folder, `${basename(font, '.ttf')}.${extension}`),
      await subsetFont(whole, characters, options),
    );
  }
}

const icons = iconsInUse();
mkdirSync(folder, { recursive: true });
writeFileSync(join(folder, 'Ionicons.json'), JSON.stringify(icons));
writeSubset(`${ICONS}/Fonts/Ionicons.ttf`, String.fromCodePoint(...Object.values(icons)));
for (const weight of WEIGHTS)
  writeSubset(`@expo-google-fonts/inter/${weight}/Inter_${weight}.ttf`, letters());
