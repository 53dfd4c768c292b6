/** X25519 with a commitment, confirmed by a six-digit code, then AES-256-GCM. */
import { x25519 } from '@noble/curves/ed25519';
import { Buffer } from 'buffer';
import { AppError } from '@/lib/errors';
import { encodeUtf8 } from '@/lib/text';
import type { Cryptography } from '@/services/cryptography';
import type { MessageChannel } from './message-channel';

export type Role = 'sender' | 'receiver';

const KEY_BYTES = 32;
const ASSOCIATED_DATA = encodeUtf8('sundry-transfer-1');

export interface SecureChannel {
  /** Equal on both phones only when no third device sits between them. */
  code: string;
  sendMessage(message: Uint8Array): Promise<void>;
  receiveMessage(): Promise<Uint8Array>;
}

function createNonce(counter: number): Uint8Array {
  const nonce = Buffer.alloc(12);
  nonce.writeUInt32BE(counter, 8);
  return nonce;
}

export async function openSecureChannel(
  cryptography: Cryptography,
  channel: MessageChannel,
  role: Role,
): Promise<SecureChannel> {
  const computeDigest = (bytes: Uint8Array, hmacKey?: Uint8Array): Buffer => {
    const hasher = cryptography.createHasher('sha256', hmacKey);
    hasher.update(bytes);
    return Buffer.from(hasher.digest());
  };
  const privateKey = cryptography.generateRandomBytes(KEY_BYTES);
  const publicKey = x25519.getPublicKey(privateKey);

  // The sender commits to its key before it sees the receiver's, so neither key can be chosen to force a code.
  let peerKey: Uint8Array;
  if (role === 'sender') {
    await channel.sendMessage(computeDigest(publicKey));
    peerKey = await channel.receiveMessage();
    await channel.sendMessage(publicKey);
  } else {
    const commitment = await channel.receiveMessage();
    await channel.sendMessage(publicKey);
    peerKey = await channel.receiveMessage();
    if (!computeDigest(peerKey).equals(Buffer.from(commitment))) {
      throw new AppError('corrupt');
    }
  }

  const sharedSecret = x25519.getSharedSecret(privateKey, peerKey);
  const transcript =
    role === 'sender' ? [publicKey, peerKey] : [peerKey, publicKey];
  const deriveKey = (purpose: Role | 'code'): Buffer =>
    computeDigest(
      Buffer.concat([...transcript, encodeUtf8(purpose)]),
      sharedSecret,
    );
  const sendKey = deriveKey(role);
  const receiveKey = deriveKey(role === 'sender' ? 'receiver' : 'sender');
  let sentCount = 0;
  let receivedCount = 0;
  return {
    code: String(deriveKey('code').readUInt32BE(0) % 1_000_000).padStart(
      6,
      '0',
    ),
    sendMessage: message =>
      channel.sendMessage(
        cryptography.encryptGcm(
          sendKey,
          createNonce(sentCount++),
          message,
          ASSOCIATED_DATA,
        ),
      ),
    async receiveMessage() {
      const sealed = await channel.receiveMessage();
      const message = cryptography.decryptGcm(
        receiveKey,
        createNonce(receivedCount++),
        sealed,
        ASSOCIATED_DATA,
      );
      if (!message) {
        throw new AppError('corrupt');
      }
      return message;
    },
  };
}
