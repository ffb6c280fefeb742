import { accountHoldings, complianceHoldings } from './accounts';
import { callHoldings } from './calls';
import { chatHoldings } from './chats';
import { fileHoldings } from './files';
import { keyHoldings } from './keys';
import { liveHoldings } from './live';
import { publishedHoldings } from './published';
import { supervisionHoldings } from './supervision';

/**
 * Everything that the database holds. It drives export, erasure, retention, backup and the definition document.
 * A table stands after those that it refers to.
 */
export const inventory = [
  ...accountHoldings,
  ...fileHoldings,
  ...keyHoldings,
  ...chatHoldings,
  ...callHoldings,
  ...liveHoldings,
  ...publishedHoldings,
  ...supervisionHoldings,
  ...complianceHoldings,
];
