import { createHash, generateKeyPairSync, randomBytes, sign } from 'node:crypto';
import { isoCBOR } from '@simplewebauthn/server/helpers';

const sha256 = (data: string | Buffer) => createHash('sha256').update(data).digest();
const [PRESENT, VERIFIED, HAS_KEY] = [0x01, 0x04, 0x40];

/** One passkey in software, answering as WebAuthn specifies. Like a synced passkey, it never counts its uses. */
export class Authenticator {
  private readonly keys = generateKeyPairSync('ec', { namedCurve: 'P-256' });

  constructor(
    public origin: string,
    readonly id = randomBytes(16),
  ) {}

  private answer(
    type: string,
    challenge: string,
    respond: (clientData: Buffer) => Record<string, Uint8Array>,
  ) {
    const clientDataJSON = Buffer.from(JSON.stringify({ type, challenge, origin: this.origin }));
    const parts = Object.entries({ clientDataJSON, ...respond(clientDataJSON) });
    const response = Object.fromEntries(
      parts.map(([name, bytes]) => [name, Buffer.from(bytes).toString('base64url')]),
    );
    const id = this.id.toString('base64url');
    return { credential: { id, rawId: id, type: 'public-key', response, clientExtensionResults: {} } };
  }

  create({ challenge, rp }: { challenge: string; rp: { id: string } }) {
    const { x, y } = this.keys.publicKey.export({ format: 'jwk' });
    const point = (part?: string) => new Uint8Array(Buffer.from(part!, 'base64url'));
    const publicKey = isoCBOR.encode(
      new Map<number, number | Uint8Array>([
        [1, 2],
        [3, -7],
        [-1, 1],
        [-2, point(x)],
        [-3, point(y)],
      ]),
    );
    const header = Buffer.from([PRESENT | VERIFIED | HAS_KEY, ...Buffer.alloc(4 + 16), 0, this.id.length]);
    const authData = new Uint8Array(Buffer.concat([sha256(rp.id), header, this.id, publicKey]));
    return this.answer('webauthn.create', challenge, () => ({
      attestationObject: isoCBOR.encode(
        new Map(Object.entries({ fmt: 'none', attStmt: new Map(), authData })),
      ),
    }));
  }

  get({ challenge, rpId }: { challenge: string; rpId: string }, { unlocked = true } = {}) {
    const authenticatorData = Buffer.concat([
      sha256(rpId),
      Buffer.from([PRESENT | (unlocked ? VERIFIED : 0), 0, 0, 0, 0]),
    ]);
    return this.answer('webauthn.get', challenge, (clientData) => ({
      authenticatorData,
      signature: sign('sha256', Buffer.concat([authenticatorData, sha256(clientData)]), this.keys.privateKey),
    }));
  }
}
