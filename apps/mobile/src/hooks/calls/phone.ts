import type { Phone } from '@kosher/sdk/calls/phone';
import { createContext } from 'react';
import { useProvided } from '../client';

export const PhoneContext = createContext<Phone | null>(null);

export const usePhone = () => useProvided(PhoneContext);
