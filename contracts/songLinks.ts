import type { Song } from './profile.ts';

/** A link may be at one of these domains or beneath it. */
const MUSIC_SERVICES: Record<string, readonly string[]> = {
  Spotify: ['open.spotify.com', 'spotify.link'],
  'Apple Music': ['music.apple.com'],
  YouTube: ['youtube.com', 'youtu.be'],
  SoundCloud: ['soundcloud.com'],
  Bandcamp: ['bandcamp.com'],
  Tidal: ['tidal.com'],
  Deezer: ['deezer.com'],
  'Amazon Music': ['com', 'co.uk', 'de', 'fr', 'in', 'co.jp', 'com.br'].map((end) => `music.amazon.${end}`),
  JioSaavn: ['jiosaavn.com'],
  Anghami: ['anghami.com'],
  Audiomack: ['audiomack.com'],
  Boomplay: ['boomplay.com'],
};

/** The name of the music service at this address, if it is at one. */
export function musicServiceAt(url: URL): string | undefined {
  // YouTube's /redirect page forwards to any site.
  if (url.username || url.password || url.port || url.pathname.startsWith('/redirect')) return undefined;
  return Object.entries(MUSIC_SERVICES).find(([, domains]) =>
    domains.some((domain) => `.${url.hostname}`.endsWith(`.${domain}`)),
  )?.[0];
}

/** Where tapping a song leads: its link, or else a search for it. */
export function songAddress({ title, artist, link }: Song): string {
  return link ?? `https://music.youtube.com/search?q=${encodeURIComponent(`${title} ${artist}`)}`;
}
