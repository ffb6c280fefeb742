import { describe } from 'vitest';
import { testMalformedInput } from './malformed';
import { testMatrix } from './matrix';
import { setStage } from './stage';

// The two share a server. The matrix goes first, since bad input may change who is whose friend.
const stage = await setStage();
describe('access', () => testMatrix(stage));
describe('malformed input', () => testMalformedInput(stage));
