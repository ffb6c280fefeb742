import argon2 from 'argon2';

// OWASP's baseline for argon2id.
const COST = { memoryCost: 19_456, timeCost: 2, parallelism: 1 };

// Keyboards differ in how they compose the same letters.
export const hashPassword = (password: string) => argon2.hash(password.normalize('NFKC'), COST);

/** With no hash it fails just as slowly, so that timing does not tell which usernames exist. */
export async function passwordMatches(hash: string | undefined, password: string): Promise<boolean> {
  if (hash) return argon2.verify(hash, password.normalize('NFKC'));
  await hashPassword(password);
  return false;
}
