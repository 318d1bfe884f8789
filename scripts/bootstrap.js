// Runs before any dependency is installed, and on a Node that is too old, so it is plain JavaScript.
import { readFileSync } from 'node:fs';

export const manifest = JSON.parse(readFileSync(new URL('../package.json', import.meta.url), 'utf8'));

export function fail(message) {
  console.error(message);
  process.exit(1);
}

export function checkNode() {
  const needed = manifest.engines.node.replace('>=', '');
  if (process.versions.node.localeCompare(needed, 'en', { numeric: true }) < 0) {
    fail(`Audio Dating needs Node ${needed} or newer, and this is Node ${process.versions.node}.`);
  }
}

export async function runTypeScript(path) {
  const { register } = await import('tsx/esm/api');
  // The folder that the command is run from may hold another project's tsconfig.json.
  register({ tsconfig: false });
  await import(`../${path}`);
}
