export type Device = 'microphone' | 'camera';

/** `refused` is mended in Settings. `missing` covers a phone that has none, and a device that will not start. */
export class DeviceFailure extends Error {
  constructor(
    readonly device: Device,
    readonly reason: 'refused' | 'missing',
  ) {
    super(`The ${device} is ${reason}.`);
  }
}
