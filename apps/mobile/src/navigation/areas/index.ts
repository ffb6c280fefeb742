import type { AppArea } from '../area';
import { accountsArea } from './accounts';
import { callsArea } from './calls';
import { chatArea } from './chat';
import { couponsArea } from './coupons';
import { keysArea } from './keys';
import { lessonsArea } from './lessons';
import { liveArea } from './live';
import { mediaArea } from './media';
import { moderationArea } from './moderation';
import { postsArea } from './posts';
import { privacyArea } from './privacy';
import { sabbathArea } from './sabbath';
import { supportArea } from './support';

/** Gates nest in this order, outermost first, and slots are filled in it. */
export const areas: AppArea[] = [
  sabbathArea,
  chatArea,
  keysArea,
  privacyArea,
  mediaArea,
  callsArea,
  liveArea,
  postsArea,
  couponsArea,
  lessonsArea,
  supportArea,
  moderationArea,
  accountsArea,
];
