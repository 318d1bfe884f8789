export interface Settings {
  mode: 'local' | 'production';
  host: string;
  /** Zero picks a free port. */
  port: number;
  /** Whether only this machine can connect, which the fixed sign-in code and demo sign-in require. */
  loopbackOnly: boolean;
  publicUrl: string | null;
  /** Where other servers on the same database reach this one. */
  peerUrl: string | null;
  dataDir: string;
  mongodbUri: string | null;
  /** Zero picks a free port. */
  mediaPort: number;
  mediaPublicAddress: string | null;
  tokenSecret: string;
  smtpUrl: string | null;
  mailFrom: string;
  contactEmail: string;
  staffEmails: string[];
  s3: {
    bucket: string;
    endpoint: string | null;
    region: string;
    accessKeyId: string;
    secretAccessKey: string;
  } | null;
  /** A time zone in which everyone shares one Happy Hour, or null for one per city's time zone. */
  sharedRegion: string | null;
  happyHourAlwaysOpen: boolean;
  demo: boolean;
  dateSeconds: number;
  revealSeconds: number;
  passkeyApps: { appleAppId: string | null; androidPackage: string | null; androidCertSha256: string[] };
}

export function loadSettings(env: NodeJS.ProcessEnv): Settings {
  throw new Error('SEAM ops');
}
