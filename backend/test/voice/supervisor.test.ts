import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { setImmediate } from 'node:timers/promises';
import { describe, expect, test } from 'vitest';
import { until } from '../../headless/until.ts';
import { BadOffer } from '../../voice/forwarder.ts';
import { more, startRig } from './rig.ts';

describe.concurrent('the forwarder’s process', () => {
  test('closes a line ahead of a crowd of dials that came first', async ({ onTestFinished }) => {
    const rig = await startRig();
    onTestFinished(rig.stop);
    const leaver = await rig.open();
    const offers = Array.from({ length: 30 }, () => rig.newLine().offerSdp);

    let answered = 0;
    const dials = offers.map((offer) => rig.forwarder.dial(offer).then(() => answered++));
    await setImmediate();
    await rig.forwarder.close(leaver.id);
    expect(answered).toBeLessThan(offers.length / 2);
    await Promise.all(dials);
    expect(await rig.forwarder.stats()).toMatchObject({ lines: offers.length });
  });

  test('is started again on the same port after a crash, and every line is told closed', async ({
    onTestFinished,
  }) => {
    const rig = await startRig();
    onTestFinished(rig.stop);
    const lines = await rig.pair();
    const { pid, port } = await rig.forwarder.stats();
    process.kill(pid, 'SIGKILL');
    await Promise.all(lines.map(({ id }) => rig.event(id, 'closed')));
    await until(() => rig.forwarder.isUp(), 'the restart');
    expect(await rig.forwarder.stats()).toMatchObject({ port, lines: 0 });

    const [one, other] = await rig.pair();
    one.talk();
    await more(other, 'packetsReceived');
  });

  test('is ended if it hangs, and only then does a close resolve', async ({ onTestFinished }) => {
    const rig = await startRig();
    onTestFinished(rig.stop);
    const line = await rig.open();
    const { pid } = await rig.forwarder.stats();
    process.kill(pid, 'SIGSTOP');
    const dialling = rig.forwarder.dial(line.offerSdp).catch((error) => error);
    await rig.forwarder.close(line.id);
    expect(() => process.kill(pid, 0)).toThrow('ESRCH');
    expect(rig.forwarder.isUp()).toBe(false);
    expect(await dialling).toSatisfy((error) => error instanceof Error && !(error instanceof BadOffer));
  });

  test('leaves it to the server to stop it when their process group is signalled', async ({
    onTestFinished,
  }) => {
    const rig = await startRig();
    onTestFinished(rig.stop);
    const { pid } = await rig.forwarder.stats();
    for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.kill(pid, signal);
    await rig.open();
    expect((await rig.forwarder.stats()).pid).toBe(pid);
  });

  test('lets go of its port when its server is killed', async () => {
    const script = `
      const { startRig } = await import(${JSON.stringify(new URL('./rig.ts', import.meta.url))});
      process.send((await (await startRig()).forwarder.stats()).port);`;
    const server = spawn(process.execPath, ['--import', 'tsx', '--input-type=module', '--eval', script], {
      stdio: ['ignore', 'inherit', 'inherit', 'ipc'],
    });
    const [port] = await once(server, 'message');
    const refusal = await startRig({ port }).catch((error) => error.message);
    server.kill('SIGKILL');
    expect(refusal).toBe(`UDP port ${port} is already in use, so set MEDIA_PORT to another.`);

    const next = await until(() => startRig({ port }).catch(() => null), 'the port');
    await next.stop();
  });
});
