// ts-mls's own providers need crypto.subtle, which Hermes lacks. This is glue only, with no protocol logic.
import { chacha20poly1305 } from '@noble/ciphers/chacha.js';
import { equalBytes } from '@noble/ciphers/utils.js';
import { ed25519 } from '@noble/curves/ed25519.js';
import { expand, extract } from '@noble/hashes/hkdf.js';
import { hmac } from '@noble/hashes/hmac.js';
import { sha512 } from '@noble/hashes/sha2.js';
import { randomBytes } from '@noble/hashes/utils.js';
import { AEAD_ChaCha20Poly1305, KDF_HKDF_SHA512, KEM_MLKEM768_X25519 } from '@panva/hpke-noble';
import { CipherSuite } from 'hpke';
import type { CiphersuiteImpl } from 'ts-mls/crypto/ciphersuite.js';
import type { PrivateKey, PublicKey } from 'ts-mls/crypto/hpke.js';

export const hpke = new CipherSuite(KEM_MLKEM768_X25519, KDF_HKDF_SHA512, AEAD_ChaCha20Poly1305);

// ts-mls types its keys as CryptoKeys, but only ever hands them back to this provider.
type Pair = Promise<{ privateKey: PrivateKey; publicKey: PublicKey }>;

export const suite: CiphersuiteImpl = {
  name: 'MLS_256_XWING_CHACHA20POLY1305_SHA512_Ed25519',
  rng: { randomBytes },
  hash: {
    digest: (data) => Promise.resolve(sha512(data)),
    mac: (key, data) => Promise.resolve(hmac(sha512, key, data)),
    verifyMac: (key, mac, data) => Promise.resolve(equalBytes(mac, hmac(sha512, key, data))),
  },
  kdf: {
    size: sha512.outputLen,
    extract: (salt, material) => Promise.resolve(extract(sha512, material, salt)),
    expand: (key, info, length) => Promise.resolve(expand(sha512, key, info, length)),
  },
  signature: {
    sign: (key, message) => Promise.resolve(ed25519.sign(message, key)),
    verify: (key, message, signature) => Promise.resolve(ed25519.verify(signature, message, key, { zip215: false })),
    keygen() {
      const { secretKey, publicKey } = ed25519.keygen();
      return Promise.resolve({ signKey: secretKey, publicKey });
    },
  },
  hpke: {
    keyLength: 32,
    nonceLength: 12,
    async seal(key, plaintext, info, aad) {
      const { ciphertext, encapsulatedSecret } = await hpke.Seal(key, plaintext, { info, aad });
      return { ct: ciphertext, enc: encapsulatedSecret };
    },
    open: (key, enc, ciphertext, info, aad) => hpke.Open(key, enc, ciphertext, { info, aad }),
    async exportSecret(key, context, length, info) {
      const { encapsulatedSecret, exportedSecret } = await hpke.SendExport(key, context, length, { info });
      return { enc: encapsulatedSecret, secret: exportedSecret };
    },
    importSecret: (key, context, enc, length, info) => hpke.ReceiveExport(key, enc, context, length, { info }),
    importPrivateKey: (bytes) => hpke.DeserializePrivateKey(bytes, true) as Promise<PrivateKey>,
    importPublicKey: (bytes) => hpke.DeserializePublicKey(bytes) as Promise<PublicKey>,
    exportPrivateKey: (key) => hpke.SerializePrivateKey(key),
    exportPublicKey: (key) => hpke.SerializePublicKey(key),
    deriveKeyPair: (material) => hpke.DeriveKeyPair(material, true) as Pair,
    generateKeyPair: () => hpke.GenerateKeyPair(true) as Pair,
    encryptAead: (key, nonce, aad, plaintext) => Promise.resolve(chacha20poly1305(key, nonce, aad).encrypt(plaintext)),
    decryptAead: (key, nonce, aad, sealed) => Promise.resolve(chacha20poly1305(key, nonce, aad).decrypt(sealed)),
  },
};
