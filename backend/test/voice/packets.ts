import { RTP_HEADER_BYTES, writeHeader, type RtpHeader } from '../../voice/rtp.ts';

export const hex = (text: string) => Buffer.from(text.replaceAll(' ', ''), 'hex');
export const word = (value: number) => value.toString(16).padStart(8, '0');

export function rtp(header: Partial<RtpHeader>, payload = hex('f8fffe')) {
  const packet = Buffer.concat([Buffer.alloc(RTP_HEADER_BYTES), payload]);
  writeHeader(packet, { payloadType: 111, marker: false, sequence: 1, timestamp: 0, ssrc: 7, ...header });
  return packet;
}

export const payloadOf = (packet: Buffer) => packet.subarray(RTP_HEADER_BYTES);

/** The two-byte frame `aaaa` repeated from 20 ms earlier, then the new frame `bbbbbb`. */
export const redPayload = (opus: number) =>
  Buffer.concat([Buffer.of(0x80 | opus), hex('0f0002'), Buffer.of(opus), hex('aaaa bbbbbb')]);

/** A quarter of the stream was lost. */
export const reportBlock = (ssrc: number) => `${word(ssrc)} 40000005 00000100 00000009 00000000 00000000`;

/** The source description that follows every browser's report, with the device's name `phone`. */
export const deviceName = (ssrc: number) => `81ca0003 ${word(ssrc)} 0105 70686f6e65 00`;
