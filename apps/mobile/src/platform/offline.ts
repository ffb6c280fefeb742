/** A phone has all of the app's code already. */
export function prepareForOffline(_loadEveryScreen: () => Promise<unknown>): void {}
