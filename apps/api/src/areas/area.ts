import type { Job, Sweep } from '../jobs/job';
import type { Subscription } from '../lib/events';
import type { Endpoint } from '../routes/endpoint';
import type { SocketDuties } from '../socket/handler';

/** Every way into one part of the product. */
export interface Area extends SocketDuties {
  endpoints?: Endpoint[];
  jobs?: Job[];
  sweeps?: Sweep[];
  subscriptions?: Subscription[];
}
