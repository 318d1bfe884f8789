import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, expect } from 'vitest';
import { run, tool } from '../../scripts/run.ts';

export const APP_DIR = join(import.meta.dirname, '..');

export function scratchFolder(): string {
  const folder = mkdtempSync(join(tmpdir(), 'audio-dating-native-'));
  afterAll(() => rmSync(folder, { recursive: true, force: true }));
  return folder;
}

export async function expo(args: string[], cwd = APP_DIR, env: Record<string, string> = {}): Promise<void> {
  const { ok, output } = await run(tool('expo', args), {
    cwd,
    env: { NODE_ENV: 'production', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', CI: '1', ...env },
  });
  expect(ok, output).toBe(true);
}
