// Runs before any dependency is installed, and on any Node, so it is plain JavaScript with no imports of ours.
import { spawnSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

const inRoot = (path) => new URL(`../${path}`, import.meta.url);

function fail(message) {
  console.error(message);
  process.exit(1);
}

function checkNode() {
  const needed = JSON.parse(readFileSync(inRoot('package.json'), 'utf8')).engines.node.replace('>=', '');
  if (process.versions.node.localeCompare(needed, 'en', { numeric: true }) < 0) {
    fail(`Audio Dating needs Node ${needed} or newer, and this is Node ${process.versions.node}.`);
  }
}

function installIfStale() {
  const stamp = inRoot('node_modules/.installed-lock');
  const lock = createHash('sha256')
    .update(readFileSync(inRoot('package-lock.json')))
    .digest('hex');
  if (existsSync(stamp) && readFileSync(stamp, 'utf8') === lock) return;
  console.log('Installing dependencies…');
  // `npm install` keeps what is already there, where `npm ci` would start again.
  const install = existsSync(inRoot('node_modules')) ? 'install --no-save' : 'ci';
  const options = { cwd: fileURLToPath(inRoot('')), stdio: 'inherit', shell: true };
  if (spawnSync(`npm ${install} --include=dev --loglevel=error`, options).status !== 0) {
    fail('The dependencies could not be installed. The cause is above.');
  }
  writeFileSync(stamp, lock);
}

checkNode();
installIfStale();
const [script] = process.argv.splice(2, 1);
import('tsx/esm/api').then(({ register }) => {
  register();
  return import(inRoot(script));
});
