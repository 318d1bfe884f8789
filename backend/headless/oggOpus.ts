const PAGE_HEADER_BYTES = 27;
/** An Ogg Opus file opens with an identification packet and a comment packet. */
const HEADER_PACKETS = 2;

/** The Opus frames of an Ogg file that we made ourselves (RFC 7845), ready to send on a line. */
export function opusFramesOf(ogg: Buffer): Buffer[] {
  const packets: Buffer[] = [];
  let segments: Buffer[] = [];
  for (let at = 0; at < ogg.length;) {
    const tableAt = at + PAGE_HEADER_BYTES;
    at = tableAt + ogg.readUInt8(tableAt - 1);
    for (const size of ogg.subarray(tableAt, at)) {
      segments.push(ogg.subarray(at, (at += size)));
      if (size === 255) continue;
      packets.push(Buffer.concat(segments));
      segments = [];
    }
  }
  return packets.slice(HEADER_PACKETS);
}
