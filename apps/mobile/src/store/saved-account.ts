import { ownAccount } from '@kosher/types/users';
import { z } from 'zod';
import { savedValue } from './saved';

/** The last reply of `/me`, so that the app opens with the server down. */
export const savedAccount = savedValue('account', z.object({ version: z.literal(1), account: ownAccount }));
