import { keyRoutes, recoveryRoutes } from '@kosher/types/keys';
import { publishList, readLists } from '../services/device-lists.service';
import { bindSession, readKeyStatus, readOrphanKey, requireDevice } from '../services/devices.service';
import { claimPackage, stockPackages } from '../services/key-packages.service';
import { dropArchive, sendParcel } from '../services/parcels.service';
import { changePassword, resetPassword } from '../services/password.service';
import {
  cancelFreshStart,
  listApplicants,
  listVaults,
  requestApproval,
  requestFreshStart,
} from '../services/recovery.service';
import { handOver } from './auth';
import { endpoint } from './endpoint';

export const keyEndpoints = [
  endpoint(keyRoutes.status, ({ ctx, actor }) => readKeyStatus(ctx, actor)),
  endpoint(keyRoutes.lists, ({ ctx }, { id, after }) => readLists(ctx, id, after)),
  endpoint(keyRoutes.publishList, ({ ctx, actor }, change) => publishList(ctx, actor, change)),
  endpoint(keyRoutes.bind, ({ ctx, actor }, { id, signature }) => bindSession(ctx, actor, id, signature)),
  endpoint(keyRoutes.stock, ({ ctx, actor }, { packages }) => stockPackages(ctx, actor, packages)),
  endpoint(keyRoutes.claim, ({ ctx, actor }, { id, lastResort }) => claimPackage(ctx, actor, id, lastResort)),
  endpoint(keyRoutes.orphanKey, ({ ctx }, { id }) => readOrphanKey(ctx, id)),
  endpoint(keyRoutes.sendParcel, ({ ctx, actor }, parcel) => sendParcel(ctx, actor, parcel)),
  endpoint(keyRoutes.dropParcel, async ({ ctx, actor }) => dropArchive(ctx, (await requireDevice(ctx, actor)).id)),
];

export const recoveryEndpoints = [
  endpoint(recoveryRoutes.vaults, ({ ctx, actor }) => listVaults(ctx, actor.userId)),
  endpoint(recoveryRoutes.requestApproval, ({ ctx, actor }, applicant) => requestApproval(ctx, actor, applicant)),
  endpoint(recoveryRoutes.applicants, ({ ctx, actor }) => listApplicants(ctx, actor)),
  endpoint(recoveryRoutes.requestFreshStart, ({ ctx, actor }, { password }) => requestFreshStart(ctx, actor, password)),
  endpoint(recoveryRoutes.cancelFreshStart, ({ ctx, actor }) => cancelFreshStart(ctx, actor)),
  endpoint(recoveryRoutes.resetPassword, async (call, input) =>
    handOver(call, input, await resetPassword(call.ctx, input, call.request.ip ?? '')),
  ),
  endpoint(recoveryRoutes.changePassword, ({ ctx, actor }, { current, password }) =>
    changePassword(ctx, actor, current, password),
  ),
];
