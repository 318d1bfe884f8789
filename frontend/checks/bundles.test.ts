import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { beforeAll, describe, expect, test } from 'vitest';
import { METRO_WORKERS, run } from '../../scripts/run.ts';
import { APP_DIR, expo, scratchFolder } from './expo.ts';

/** What browsers and Node have, and Hermes with Expo's polyfills does not. Nothing else would catch these. */
const NOT_ON_PHONES = new RegExp(
  [
    /\bIntl\.(Segmenter|RelativeTimeFormat|PluralRules|ListFormat|DisplayNames|DurationFormat|Locale|supportedValuesOf)\b/,
    /\.(toSorted|formatRange|isWellFormed|toWellFormed|isSubsetOf|isSupersetOf|isDisjointFrom|symmetricDifference)\(/,
    /\.(keys|values|entries)\(\)\s*\.(map|filter|find|some|every|reduce|toArray|forEach)\(/,
    /\b(Object|Map)\.groupBy\b|\bArray\.fromAsync\b|\bPromise\.(withResolvers|try)\b|\bRegExp\.escape\b/,
    /(?<![\w.'"/-])(document|localStorage|sessionStorage|indexedDB|crypto|Buffer|Temporal)\.[a-zA-Z]/,
    /\bwindow\.(addEventListener|location|open)\b|\bnew (Audio|AudioContext|MediaRecorder)\(/,
  ]
    .map(({ source }) => source)
    .join('|'),
);

const out = scratchFolder();
const webTwins = readdirSync(APP_DIR, { withFileTypes: true })
  .filter((entry) => entry.isDirectory() && !/^(\.|node_modules|dist|ios|android)/.test(entry.name))
  .flatMap(({ name }) =>
    readdirSync(join(APP_DIR, name), { recursive: true }).map((file) => `/frontend/${name}/${file}`),
  )
  .filter((file) => /\.web\.tsx?$/.test(file));

function fileOf(platform: string, ending: string): string {
  const folder = join(out, '_expo/static/js', platform);
  const [name, ...others] = readdirSync(folder).filter((file) => file.endsWith(ending));
  expect(others).toEqual([]);
  return join(folder, name);
}

const modules: Record<string, string[]> = {};
const modulesOf = (platform: string) =>
  (modules[platform] ??= JSON.parse(readFileSync(fileOf(platform, '.map'), 'utf8')).sources);

/** Hermes's compiler is not built for Arm Linux. */
const HERMESC = {
  linux: process.arch === 'x64' && 'linux64-bin/hermesc',
  darwin: 'osx-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
}[process.platform];

// Optimising would add a minute and prove no more, so the bytecode is compiled apart, without it.
const PLAIN = ['--no-bytecode', '--no-minify', '--source-maps'];
beforeAll(() =>
  expo(['export', '-p', 'ios', '-p', 'android', ...PLAIN, ...METRO_WORKERS, '--output-dir', out]),
);

describe.each(['ios', 'android'])('the %s bundle', (platform) => {
  const ours = () =>
    modulesOf(platform).filter((file) => /^\/(frontend|contracts)\/(?!node_modules).*\.tsx?$/.test(file));

  test.runIf(HERMESC)(
    'compiles to bytecode, which proves its syntax and every regular expression',
    async () => {
      const hermesc = join(APP_DIR, '../node_modules/hermes-compiler/hermesc', HERMESC);
      const bytecode = join(out, `${platform}.hbc`);
      const compiled = await run([
        hermesc,
        '-emit-binary',
        '-O0',
        '-w',
        '-out',
        bytecode,
        fileOf(platform, '.js'),
      ]);
      expect(compiled).toEqual({ ok: true, output: '' });
    },
  );

  test('takes the native side of every twin', () => {
    expect(webTwins.length).toBeGreaterThan(10);
    expect(ours().filter((file) => file.includes('.web.'))).toEqual([]);
    const bare = (file: string) => file.replace(/(\.web)?\.tsx?$/, '');
    expect(webTwins.map(bare).filter((twin) => !ours().map(bare).includes(twin))).toEqual([]);
  });

  test('holds the native libraries for calls and the token, and not the web renderer', () => {
    const has = (name: string) => modulesOf(platform).some((file) => file.includes(`/node_modules/${name}/`));
    expect(
      ['react-native-webrtc', 'react-native-incall-manager', 'expo-secure-store'].filter(
        (name) => !has(name),
      ),
    ).toEqual([]);
    expect(has('react-native-background-actions')).toBe(platform === 'android');
    expect(has('react-native-web')).toBe(false);
  });

  test('uses no API that a phone lacks', () => {
    expect(ours().length).toBeGreaterThan(100);
    const found = ours().flatMap((file) => {
      const use = NOT_ON_PHONES.exec(readFileSync(join(APP_DIR, '..', file), 'utf8'));
      return use ? [`${file}: ${use[0]}`] : [];
    });
    expect(found).toEqual([]);
  });
});
