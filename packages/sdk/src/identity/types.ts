import type { ListedDevice } from '@kosher/crypto/device-list';
import type { OpenedLane } from '@kosher/crypto/lane';
import type { ErrorCode } from '@kosher/types/errors';
import type { OwnDevice } from '@kosher/types/keys';
import type { Unsubscribe, Watchable } from '../observable';

export type IdentityState =
  | { status: 'loading' }
  /** This device has no keys and cannot learn whether the account has, or its store cannot be read. */
  | { status: 'unavailable'; cause: ErrorCode }
  /** The account has no keys, so this device is making the first ones. */
  | { status: 'settingUp' }
  /** The account has keys and this device has not: it needs the recovery code or an approval. */
  | { status: 'needsKeys' }
  /** This device was taken off the list. It may join again, as a new device. */
  | { status: 'revoked' }
  /** Chats already work, and the user has yet to say that the recovery code is saved. */
  | { status: 'showCode'; deviceId: string; code: string }
  | { status: 'ready'; deviceId: string };

/** This device's id once it can send and receive. It is a new one after joining again, and old lanes are then void. */
export const activeDeviceId = (state: IdentityState) => ('deviceId' in state ? state.deviceId : null);

export interface IdentityNotices {
  /** A request to start a new identity. It is `mine` on the device that asked; any other should offer to cancel it. */
  freshStart: { readyAt: string; mine: boolean } | null;
  /** The names of devices that joined since the user last looked. */
  newDevices: string[];
  /** An interrupted restore needs the code again, since the vault's keys are never stored. */
  history: 'complete' | 'restoring' | 'interrupted';
}

/** The account's encrypted local store. Values are JSON, and every key used here starts with `keys/`. */
export interface IdentityStore {
  /** Null or undefined if there is none. It must throw if there is one that it cannot read. */
  get(key: string): Promise<unknown>;
  /** Writes all or nothing. Null deletes. */
  commit(changes: Record<string, unknown>): Promise<void>;
}

export interface Recipients {
  listVersion: number;
  /** Includes the vault while it is on, and this device when the account is its own. */
  devices: (ListedDevice & { vault: boolean })[];
}

export interface Invitation {
  laneId: string;
  /** Null once the sender's account is deleted. */
  senderId: string | null;
  senderDeviceId: string;
  welcome: Uint8Array;
}

export interface SenderDevice {
  key: string;
  /** When it left its account's list, in milliseconds. Only mail from before then counts. */
  removedAt: number | null;
}

/** Held in memory for the length of a restore. */
export interface VaultReader {
  deviceId: string;
  joinLane(invitation: Invitation): Promise<Uint8Array>;
}

/** What the chats do when keys move. */
export interface HistoryHooks {
  /** Reads a vault into the local store. It may run again over the same messages. */
  restoreVault(vault: VaultReader): Promise<void>;
  /** Uploads the history, encrypted, or gives null if there is none. `ticket` holds all that reading it needs. */
  exportHistory(): Promise<{ mediaId: string; ticket: string } | null>;
  /** Reads an archive into the local store. It may run again over the same messages. */
  importHistory(ticket: string): Promise<void>;
}

export interface ContactSafety {
  userId: string;
  /** 60 digits. */
  number: string;
  /** `changed`: was verified, then started a new identity. Nothing is sent until the user accepts that. */
  trust: 'unverified' | 'verified' | 'changed';
  /** When this device saw them start a new identity, in milliseconds, until the user accepts it. */
  changedAt: number | null;
}

/** For screens. Arguments and results are plain data, so that another tab can make these calls. */
export interface IdentityActions {
  /** Brings this device up to date with the server, and binds its session. Await it on each connection, before mail. */
  sync(): Promise<void>;
  confirmCodeSaved(): Promise<void>;
  /** Resolves once the device is listed. History follows in the background. */
  joinWithCode(code: string): Promise<void>;
  /** On a listed device: reads the vault of this code again, or the vault of an earlier identity. */
  restoreHistory(code: string): Promise<void>;
  /** On the new device. The state turns `ready` when another device has approved. */
  requestApproval(): Promise<{ secret: string; expiresAt: string }>;
  /** On a listed device: the name of the device that shows this secret. */
  findApplicant(secret: string): Promise<{ name: string }>;
  approveDevice(secret: string): Promise<void>;
  listDevices(): Promise<{ devices: (OwnDevice & { current: boolean })[]; keepsHistory: boolean }>;
  revokeDevice(deviceId: string): Promise<void>;
  dismissNotices(): Promise<void>;
  /** The state turns `showCode`, with the new code. */
  replaceCode(password: string): Promise<void>;
  setKeepsHistory(keepsHistory: boolean): Promise<void>;
  /** Starts a new identity at once, or sets `notices.freshStart` while other devices may cancel it. */
  requestFreshStart(password: string): Promise<void>;
  completeFreshStart(): Promise<void>;
  cancelFreshStart(): Promise<void>;
  /** Refreshes the contact's list when online. Null if they have no keys yet. */
  safetyOf(userId: string): Promise<ContactSafety | null>;
  /** `number` is the one that the user compared. It fails if that is no longer the number. */
  setVerified(userId: string, number: string, verified: boolean): Promise<void>;
  acceptKeyChange(userId: string): Promise<void>;
}

export interface Identity {
  readonly state: Watchable<IdentityState>;
  readonly notices: Watchable<IdentityNotices>;
  readonly actions: IdentityActions;
  /** Reads the store. A listed device is ready with no network; any other asks the server. It never throws. */
  start(): Promise<void>;
  /** Resolves once background work has ended, after which the store is not touched. */
  stop(): Promise<void>;
  /** Before a sign-out that wipes the store: takes this device off the list. It never throws. */
  leave(): Promise<void>;

  /**
   * Whom to seal for, from the pinned list. It fetches on first contact, and with `refresh`.
   * Throws NO_KEYS_YET, KEY_CHANGE_UNACCEPTED or FORGED_DEVICE_LIST.
   */
  recipientsOf(userId: string, options?: { refresh?: boolean }): Promise<Recipients>;
  /** A device that is or ever was on the sender's list, fetching if it is unknown. Throws FORGED_DEVICE_LIST if none. */
  senderDevice(senderId: string | null, deviceId: string): Promise<SenderDevice>;
  /** Claims one of the device's key packages. Throws NOT_FOUND if the device has just been revoked. */
  openLane(laneId: string, device: ListedDevice): Promise<OpenedLane>;
  /** Commit `changes` together with the state: they delete the one-time key package that was used. */
  joinLane(invitation: Invitation): Promise<{ state: Uint8Array; changes: Record<string, null> }>;
  /** A contact started a new identity, or the user verified them or accepted that. */
  onSafetyChange(listener: (userId: string) => void): Unsubscribe;
}

export interface IdentityOptions {
  userId: string;
  /** Shown in the account's list of devices, such as "Chrome, Windows". */
  deviceName: string;
  store: IdentityStore;
  history: HistoryHooks;
  /** For background failures that are not a lost connection. */
  onError?: (error: unknown) => void;
}
