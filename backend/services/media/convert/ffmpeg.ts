import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';

interface Core {
  FS: { writeFile(path: string, bytes: Uint8Array): void; readFile(path: string): Uint8Array };
  exec(...args: string[]): number;
}

interface Wasm {
  Module: new (bytes: Uint8Array) => object;
  Instance: new (module: object, imports: object) => { exports: object };
}

type CreateCore = (options: {
  instantiateWasm(imports: object, receive: (instance: object) => void): object;
}) => Promise<Core>;

const require = createRequire(import.meta.url);
const { Module, Instance } = (globalThis as unknown as { WebAssembly: Wasm }).WebAssembly;
let compiled: object | undefined;

/**
 * Runs ffmpeg on bytes, in WebAssembly, where it has no disk or network. Null if it fails.
 * Each run has a fresh instance, since a used one crashes, but the module is compiled once.
 */
export async function ffmpeg(input: Uint8Array, from: string[], to: string[]): Promise<Uint8Array | null> {
  // The build expects to be in a browser's worker.
  Object.assign(globalThis, { self: { location: { href: '' } } });
  const module = (compiled ??= new Module(readFileSync(require.resolve('@ffmpeg/core/wasm'))));
  const core = await (require('@ffmpeg/core') as CreateCore)({
    instantiateWasm(imports, receive) {
      const instance = new Instance(module, imports);
      receive(instance);
      return instance.exports;
    },
  });
  core.FS.writeFile('in', input);
  try {
    const status = core.exec('-loglevel', 'quiet', ...from, '-i', 'in', ...to, 'out');
    return status === 0 ? core.FS.readFile('out') : null;
  } catch {
    return null;
  }
}
