import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { IncomingStream } from '../../voice/IncomingStream.ts';
import { OutgoingStream } from '../../voice/OutgoingStream.ts';
import { translateReport } from '../../voice/rtcp.ts';
import { translateAudio } from '../../voice/rtp.ts';
import { deviceName, hex, payloadOf, redPayload, reportBlock, rtp, word } from './packets.ts';

const CHROME = { opus: 111, red: 63 };
const MAPPING = { heardSsrc: 10, speakerSsrc: 20, reporterSsrc: 30, timestampShift: -1 };
const header = (sequence: number, timestamp = sequence * 960, ssrc = 7) => ({
  payloadType: 111,
  marker: false,
  sequence: sequence & 0xffff,
  timestamp,
  ssrc,
});

describe('audio', () => {
  test('a listener without RED gets the newest frame as plain Opus', () => {
    const audio = translateAudio(rtp({ payloadType: 63 }, redPayload(111)), CHROME, {
      opus: 109,
      red: null,
    })!;
    expect([audio.payloadType, payloadOf(audio.packet)]).toEqual([109, hex('bbbbbb')]);
  });

  test('contributors, header extensions and padding are cut off', () => {
    const packet = rtp({}, hex('11111111 bede0001 22222222 f8fffe 000003'));
    packet[0] = 0b1011_0001;
    expect(payloadOf(translateAudio(packet, CHROME, CHROME)!.packet)).toEqual(hex('f8fffe'));
  });

  test.each([
    ['a block of another codec', redPayload(0)],
    ['a block longer than the packet', hex('ef0f00ff 6f aaaa')],
    ['no newest frame', hex('ef0f0002')],
  ])('RED with %s is dropped', (_, payload) => {
    expect(translateAudio(rtp({ payloadType: 63 }, payload), CHROME, CHROME)).toBeNull();
  });

  test('any bytes are dropped or passed on no longer, and never throw', () => {
    const packets = fc.tuple(
      fc.nat(255),
      fc.constantFrom(63, 111, 200, 201),
      fc.uint8Array({ minLength: 11, maxLength: 80 }),
    );
    const property = fc.property(packets, ([flags, type, rest]) => {
      const bytes = [flags, type, ...rest];
      const passed =
        type < 200
          ? translateAudio(Buffer.from(bytes), CHROME, CHROME)?.packet
          : translateReport(Buffer.from(bytes), MAPPING);
      return !passed || (passed.length > 12 && passed.length <= bytes.length);
    });
    fc.assert(property, { seed: 1, numRuns: 5000 });
  });
});

describe('reports', () => {
  test('a sender report keeps only the block about the partner, under the partner’s own numbers', () => {
    const info = (timestamp: number) => `0000000100000002 ${word(timestamp)} 00000003 00000004`;
    const packet = hex(
      `82c80012 ${word(7)} ${info(0)} ${reportBlock(99)} ${reportBlock(10)} ${deviceName(7)}`,
    );
    expect(translateReport(packet, MAPPING)).toEqual(
      hex(`81c8000c ${word(30)} ${info(2 ** 32 - 1)} ${reportBlock(20)}`),
    );
  });

  test.each([
    ['a device name', deviceName(7)],
    ['an empty receiver report', `80c90001 ${word(7)} ${deviceName(7)}`],
    ['a report cut short', `82c90007 ${word(7)} ${reportBlock(10)}`],
  ])('%s is dropped', (_, packet) => expect(translateReport(hex(packet), MAPPING)).toBeNull());
});

describe('what a listener is sent', () => {
  function listen() {
    const stream = new OutgoingStream();
    const pass = (packet, now: number) => (stream.renumber(packet, now) ? packet : null);
    const first = pass(header(65_534), 0);
    const since = (packet) => [
      (packet.sequence - first.sequence) & 0xffff,
      (packet.timestamp - first.timestamp) >>> 0,
    ];
    return { stream, pass, since };
  }

  test('loss and reordering stay visible, across the wrap', () => {
    const { pass, since } = listen();
    expect(since(pass(header(65_538), 80))).toEqual([4, 4 * 960]);
    expect(since(pass(header(65_536), 81))).toEqual([2, 2 * 960]);
  });

  test('another speaker continues the sequence, and the timestamps follow the clock', () => {
    const { stream, pass, since } = listen();
    stream.interrupt();
    expect(since(pass(header(500, 12_345, 8), 1000))).toEqual([1, 48_000]);
    expect(pass(header(499, 11_385, 8), 1001)).toBeNull();
    expect(since(pass(header(501, 13_305, 8), 1020))).toEqual([2, 48_960]);
  });

  test('a wild jump is not passed on', () => {
    const { pass, since } = listen();
    expect(since(pass(header(20_000), 20))).toEqual([1, 960]);
  });
});

describe('what is noticed about a speaker', () => {
  function watch() {
    const events = [];
    const stream = new IncomingStream('line', ({ lineId, ...event }) => events.push(event));
    let sequence = 65_000;
    const speak = (packets: number, loseEvery = Infinity) => {
      for (let count = 1; count <= packets; count += 1, sequence += 1) {
        if (count % loseEvery !== 0) stream.take(header(sequence), sequence * 20);
      }
    };
    return { events, stream, speak };
  }

  test('quiet is timed from the last packet, however late it is noticed', () => {
    const { events, stream } = watch();
    stream.take(header(1), 1000);
    stream.checkQuiet(2999);
    stream.checkQuiet(4321);
    stream.checkQuiet(9000);
    stream.take(header(400), 9000);
    expect(events).toEqual([{ type: 'heard' }, { type: 'quiet', quietMs: 3321 }, { type: 'heard' }]);
  });

  test('loss that redundancy hides is not weak; heavier loss is, until it clears', () => {
    const { events, speak } = watch();
    speak(500, 8);
    expect(events).toEqual([{ type: 'heard' }]);
    speak(300, 3);
    speak(300, 7);
    expect(events.slice(1)).toEqual([{ type: 'quality', weak: true }]);
    speak(300);
    expect(events.slice(2)).toEqual([{ type: 'quality', weak: false }]);
  });

  test('a second stream on one line is refused', () => {
    const { stream } = watch();
    expect([stream.take(header(1), 0), stream.take(header(2, 0, 8), 20)]).toEqual([true, false]);
  });
});
