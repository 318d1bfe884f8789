import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Audio Dating',
  slug: 'audio-dating',
  scheme: 'audiodating',
  web: { bundler: 'metro', output: 'single' },
  experiments: { baseUrl: '/app' },
  extra: { serverUrl: process.env.SERVER_URL ?? 'http://localhost:3000' },
};

export default config;
