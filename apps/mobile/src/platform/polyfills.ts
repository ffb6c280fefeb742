import { getRandomValues, randomUUID } from 'expo-crypto';

// Hermes has no Web Crypto, and the ciphers draw their randomness from it.
Object.assign(globalThis, { crypto: { getRandomValues, randomUUID } });
