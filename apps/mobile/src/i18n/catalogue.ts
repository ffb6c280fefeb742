import { accounts, accountsFailures, bellKinds } from './strings/accounts';
import { calls, callsFailures } from './strings/calls';
import { chat, chatFailures } from './strings/chat';
import { common, commonFailures } from './strings/common';
import { coupons, couponsFailures } from './strings/coupons';
import { keys, keysFailures } from './strings/keys';
import { lessons, lessonsFailures } from './strings/lessons';
import { live, liveFailures } from './strings/live';
import { media, mediaFailures } from './strings/media';
import { moderation, moderationFailures } from './strings/moderation';
import { posts, postsFailures } from './strings/posts';
import { privacy, privacyFailures } from './strings/privacy';
import { sabbath, sabbathFailures } from './strings/sabbath';
import { support, supportFailures } from './strings/support';

export const catalogue = {
  common,
  accounts,
  bellKinds,
  keys,
  chat,
  media,
  moderation,
  posts,
  coupons,
  live,
  sabbath,
  calls,
  support,
  privacy,
  lessons,
  errors: {
    ...commonFailures,
    ...accountsFailures,
    ...keysFailures,
    ...chatFailures,
    ...mediaFailures,
    ...moderationFailures,
    ...postsFailures,
    ...couponsFailures,
    ...liveFailures,
    ...sabbathFailures,
    ...callsFailures,
    ...supportFailures,
    ...privacyFailures,
    ...lessonsFailures,
  },
};
