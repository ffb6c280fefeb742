import type { OwnAccount } from '@kosher/types/users';
import { createContext } from 'react';
import { useProvided } from './client';

export const AccountContext = createContext<OwnAccount | null>(null);

/** The signed-in account. It is there in every gate and screen, with the server down too. */
export const useAccount = () => useProvided(AccountContext);
