// npm runs this before it packs the project, also for an install from git, and a package ships the built apps.
// It runs it after a plain install in the checkout too, where building can wait for `npm start`.
import { runTypeScript } from './bootstrap.js';

const { npm_command: command, INIT_CWD: askedFrom = '' } = process.env;
const installingCheckout = !['pack', 'publish'].includes(command) && askedFrom.startsWith(process.cwd());
if (!installingCheckout) runTypeScript('scripts/build.ts');
