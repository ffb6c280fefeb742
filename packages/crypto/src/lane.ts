// A lane is a one-way MLS group of two devices: one Add, then application messages only.
// Every function returns a new state and leaves its input as it was.
import { equalBytes } from '@noble/ciphers/utils.js';
import type { ClientConfig } from 'ts-mls/clientConfig.js';
import { createGroup, decodeGroupState, encodeGroupState, joinGroup, type ClientState } from 'ts-mls/clientState.js';
import { createCommit } from 'ts-mls/createCommit.js';
import { createApplicationMessage } from 'ts-mls/createMessage.js';
import { defaultKeyPackageEqualityConfig } from 'ts-mls/keyPackageEqualityConfig.js';
import { defaultLifetimeConfig } from 'ts-mls/lifetimeConfig.js';
import { decodeMlsMessage, encodeMlsMessage, type MLSMessage } from 'ts-mls/message.js';
import { defaultPaddingConfig } from 'ts-mls/paddingConfig.js';
import { processPrivateMessage } from 'ts-mls/processMessages.js';
import { emptyPskIndex } from 'ts-mls/pskIndex.js';
import { fromBase64, statement, toBase64 } from './encoding';
import { makeLeaf, packageId, type OwnKeyPackage } from './key-package';
import type { SigningKeys } from './signing';
import { suite } from './suite';

/** How many envelopes of a lane may be missing before one that still opens. */
export const LONGEST_GAP = 1_000;
const NODES_OF_TWO_MEMBERS = 3;

const admitting = (...memberKeys: string[]): ClientConfig => ({
  // With any kept generation, saved state reopens a message that was read. Zero epochs would mean every epoch.
  keyRetentionConfig: { retainKeysForGenerations: 0, retainKeysForEpochs: 1, maximumForwardRatchetSteps: LONGEST_GAP },
  lifetimeConfig: defaultLifetimeConfig,
  keyPackageEqualityConfig: defaultKeyPackageEqualityConfig,
  paddingConfig: defaultPaddingConfig,
  authService: { validateCredential: (_credential, key) => Promise.resolve(memberKeys.includes(toBase64(key))) },
});

// ts-mls decodes into views of its input and wipes spent keys in place, so it is given copies.
const copyOf = (bytes: Uint8Array) => new Uint8Array(bytes);

function load(state: Uint8Array): ClientState {
  const [group] = decodeGroupState(copyOf(state), 0) ?? [];
  if (!group) throw new Error('The lane state is damaged.');
  return { ...group, clientConfig: admitting() };
}

function decode<Format extends MLSMessage['wireformat']>(format: Format, bytes: Uint8Array) {
  const [message] = decodeMlsMessage(copyOf(bytes), 0) ?? [];
  if (message?.wireformat !== format) throw new Error(`This is not an ${format}.`);
  return message as Extract<MLSMessage, { wireformat: Format }>;
}

const groupIdOf = (laneId: string) => statement('lane', laneId);

export interface OpenedLane {
  state: Uint8Array;
  welcome: Uint8Array;
}

/** Throws unless the key package was signed by `peerKey`. */
export async function openLane(
  laneId: string,
  own: SigningKeys,
  peerKey: string,
  peerPackage: string,
): Promise<OpenedLane> {
  const { keyPackage } = decode('mls_key_package', fromBase64(peerPackage));
  const { publicPackage, privatePackage } = await makeLeaf(own);
  const state = await createGroup(groupIdOf(laneId), publicPackage, privatePackage, [], suite, admitting(peerKey));
  const { newState, welcome } = await createCommit(
    { state, cipherSuite: suite },
    { extraProposals: [{ proposalType: 'add', add: { keyPackage } }], ratchetTreeExtension: true },
  );
  if (!welcome) throw new Error('The commit added nobody.');
  return {
    state: encodeGroupState({ ...newState, historicalReceiverData: new Map() }),
    welcome: encodeMlsMessage({ version: 'mls10', wireformat: 'mls_welcome', welcome }),
  };
}

/** The id of the key package that a Welcome was made for. */
export function packageIdIn(welcome: Uint8Array): string {
  const [secrets] = decode('mls_welcome', welcome).welcome.secrets;
  if (!secrets) throw new Error('The Welcome is for nobody.');
  return packageId(secrets.newMember);
}

/** Throws unless the holder of `peerKey` opened this very lane, to this device alone. */
export async function joinLane(
  laneId: string,
  own: SigningKeys,
  peerKey: string,
  ownPackage: OwnKeyPackage,
  welcome: Uint8Array,
): Promise<Uint8Array> {
  const state = await joinGroup(
    decode('mls_welcome', welcome).welcome,
    decode('mls_key_package', fromBase64(ownPackage.published)).keyPackage,
    {
      initPrivateKey: fromBase64(ownPackage.initKey),
      hpkePrivateKey: fromBase64(ownPackage.leafKey),
      signaturePrivateKey: fromBase64(own.secretKey),
    },
    emptyPskIndex,
    suite,
    undefined,
    undefined,
    admitting(peerKey, own.publicKey),
  );
  const [opener] = state.ratchetTree;
  const sound =
    state.ratchetTree.length === NODES_OF_TWO_MEMBERS &&
    opener?.nodeType === 'leaf' &&
    toBase64(opener.leaf.signaturePublicKey) === peerKey &&
    equalBytes(state.groupContext.groupId, groupIdOf(laneId));
  if (!sound) throw new Error('This is not a lane from that sender.');
  return encodeGroupState(state);
}

/** Store the new state before the ciphertext leaves: sealing twice from one state loses the second message. */
export async function seal(state: Uint8Array, plaintext: Uint8Array) {
  const { newState, privateMessage } = await createApplicationMessage(load(state), plaintext, suite);
  return {
    state: encodeGroupState(newState),
    ciphertext: encodeMlsMessage({ version: 'mls10', wireformat: 'mls_private_message', privateMessage }),
  };
}

/** Throws on an envelope that was altered, replayed, overtaken by a later one, or sealed for another lane. */
export async function unseal(state: Uint8Array, ciphertext: Uint8Array) {
  const { privateMessage } = decode('mls_private_message', ciphertext);
  const opened =
    privateMessage.contentType === 'application' &&
    (await processPrivateMessage(load(state), privateMessage, emptyPskIndex, suite));
  if (!opened || opened.kind !== 'applicationMessage') throw new Error('Lanes carry no commits.');
  return { state: encodeGroupState(opened.newState), plaintext: opened.message };
}
