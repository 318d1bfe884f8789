#!/usr/bin/env node
import { fileURLToPath } from 'node:url';
import { checkNode, fail, manifest, runTypeScript } from './bootstrap.js';

const HELP = `Usage: audio-dating [--help | --version]

Runs the Audio Dating server, with its web app and the moderators' console, until Ctrl-C.
Settings are environment variables:

  PORT          the port to listen on (4000)
  HOST          the address to listen on (127.0.0.1, or 0.0.0.0 in production)
  DATA_DIR      where the database and media are kept (./.data)
  MONGODB_URI   a MongoDB replica set to use instead of the built-in one
  DEMO=off      leaves out the sample members
  NODE_ENV=production
                for real members; needs PUBLIC_URL, TOKEN_SECRET, SMTP_URL and STAFF_EMAILS

Every setting: ${fileURLToPath(new URL('../docs/settings.md', import.meta.url))}`;

const given = process.argv.slice(2).join(' ');
if (given === '--help' || given === '-h') console.log(HELP);
else if (given === '--version' || given === '-v') console.log(manifest.version);
else if (given) fail(`Unknown argument: ${given}. Run audio-dating --help.`);
else {
  checkNode();
  runTypeScript('backend/main.ts');
}
