import { readRecoveryCode, resetProofOf } from '@kosher/crypto/recovery-code';
import { CodedError } from '@kosher/types/errors';
import { recoveryRoutes } from '@kosher/types/keys';
import type { Client } from '../client';

/** Sets a new password and signs in. The code itself stays on the device. */
export async function resetPassword(client: Client, input: { username: string; code: string; password: string }) {
  const code = readRecoveryCode(input.code);
  if (!code) throw new CodedError('BAD_RECOVERY_CODE');
  const { username, password } = input;
  await client.auth.enterBy(recoveryRoutes.resetPassword, { username, password, resetProof: resetProofOf(code) });
}
