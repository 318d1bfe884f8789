// Installs the dependencies if need be, then runs the TypeScript program named by the first argument.
import { spawnSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { checkNode, fail, runTypeScript } from './bootstrap.js';

const STAMP = 'node_modules/.installed-lock';

function installIfStale() {
  const lock = createHash('sha256').update(readFileSync('package-lock.json')).digest('hex');
  if (existsSync(STAMP) && readFileSync(STAMP, 'utf8') === lock) return;
  console.log('Installing dependencies (about a minute the first time)…');
  // `npm install` keeps what is already there, where `npm ci` would start again.
  const install =
    existsSync(STAMP) || existsSync('node_modules/.package-lock.json') ? 'install --no-save' : 'ci';
  const command = `npm ${install} --include=dev --ignore-scripts --loglevel=error`;
  if (spawnSync(command, { stdio: 'inherit', shell: true }).status !== 0) {
    fail('The dependencies could not be installed. The cause is above.');
  }
  writeFileSync(STAMP, lock);
}

checkNode();
installIfStale();
runTypeScript(process.argv.splice(2, 1)[0]);
