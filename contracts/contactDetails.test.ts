import { expect, test } from 'vitest';
import { findContactDetail } from './contactDetails.ts';
import { HOBBIES } from './hobbyCatalogue.ts';
import { QUESTIONS } from './promptCatalogue.ts';

test.each([
  ['phone', 'Call me on 07700 900123', '07700 900123'],
  ['phone', 'text +1 (202) 555-0142 any time', '+1 (202) 555-0142'],
  ['phone', '2025550142', '2025550142'],
  ['phone', 'ring 202.555.0142.', '202.555.0142'],
  ['phone', '0 7 7 0 0 9 0 0 1 2 3', '0 7 7 0 0 9 0 0 1 2 3'],
  ['phone', '07700 900000', '07700 900000'],
  ['phone', 'رقمي ٠٧٧٠٠٩٠٠١٢٣', '٠٧٧٠٠٩٠٠١٢٣'],
  ['phone', 'फ़ोन ०७७००९००१२३', '०७७००९००१२३'],
  ['phone', '电话０７７００９００１２３', '07700900123'],
  ['email', 'Write to Sam.Lee@Example.com!', 'Sam.Lee@Example.com'],
  ['email', 'sam (at) example (dot) com', 'sam (at) example (dot) com'],
  ['email', 'sam at example dot org', 'sam at example dot org'],
  ['email', 'samlee at gmail', 'samlee at gmail'],
  ['link', 'see https://example.test/me', 'https://example.test/me'],
  ['link', 'My blog is www.example.blog', 'www.example.blog'],
  ['link', 'example.com has my photos', 'example.com'],
  ['link', 'example.me/sam', 'example.me/sam'],
  ['handle', 'I am @sam_lee.', '@sam_lee'],
  ['handle', 'IG: samlee', 'IG: samlee'],
  ['handle', 'my snap is sam_92', 'snap is sam_92'],
  ['handle', 'sam92 on Telegram', 'sam92 on Telegram'],
  ['handle', 'My Discord username is samlee', 'Discord username is samlee'],
  ['handle', 'Add me on WhatsApp', 'Add me on WhatsApp'],
])('finds a %s in "%s"', (kind, written, text) => {
  expect(findContactDetail(written)).toEqual({ kind, text });
});

test.each([
  'I lived in Lagos 2015-2019, then Leeds (2019–2024).',
  'World Cups of 1998 2002 2006',
  'Born on 12.03.1990, moved on 2020-01-15',
  'I walk 10 000 steps and dream of 1 000 000, or 25000000.',
  'I know pi to 3.14159265',
  'Sundays 10.30-12.30 are for choir',
  'I ran 42.195 km in 3:59:59',
  'Coffee @ home, dinner @7pm or @19:30',
  'I love good wine.Love is patient.It is kind.So am I',
  'Dr. Who, St. Louis, e.g. the U.S.A.',
  'I write Node.js and C#, 24/7, and/or sleep',
  'I deleted Instagram and feel better',
  'My Instagram is mostly dogs',
  'Instagram: overrated, like brunch',
  'I never snap at people. A good signal: kindness',
  'I quit Facebook.Best decision ever',
  'I am good at polka dot crafts',
  '家人和诚实对我最重要。',
  'العائلة أولاً، دائماً.',
])('lets "%s" pass', (written) => {
  expect(findContactDetail(written)).toBeUndefined();
});

test('nothing in the catalogues brings a warning', () => {
  const lines = [...HOBBIES.map(({ name }) => name), ...QUESTIONS.map(({ text }) => text)];
  expect(lines.filter(findContactDetail)).toEqual([]);
});
