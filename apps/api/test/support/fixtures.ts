import { readFileSync } from 'node:fs';

export const fixturePath = (name: string) => new URL(`../fixtures/${name}`, import.meta.url).pathname;
export const fixture = (name: string) => readFileSync(fixturePath(name));

/** The geotagged fixtures carry this text in their metadata. */
export const POSITION = '+31.7767+035.2345';
