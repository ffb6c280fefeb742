import { consentRoutes } from '@kosher/types/consents';
import { profileRoutes } from '@kosher/types/profile';
import { noticeFor } from '../legal/notice';
import { acceptNotice, consentHistory, setConsent } from '../services/consents.service';
import { readAccount, updateProfile } from '../services/profile.service';
import { endpoint } from './endpoint';

export const profileEndpoints = [
  endpoint(profileRoutes.read, ({ ctx, actor }) => readAccount(ctx, actor.userId)),
  endpoint(profileRoutes.update, ({ ctx, actor }, change) => updateProfile(ctx, actor.userId, change)),
  endpoint(consentRoutes.notice, ({ ctx }) => noticeFor(ctx.config)),
  endpoint(consentRoutes.acceptNotice, ({ ctx, actor }, { noticeVersion }) =>
    acceptNotice(ctx, actor.userId, noticeVersion),
  ),
  endpoint(consentRoutes.history, ({ ctx, actor }) => consentHistory(ctx, actor.userId)),
  endpoint(consentRoutes.set, ({ ctx, actor }, { kind, granted }) => setConsent(ctx, actor.userId, kind, granted)),
];
