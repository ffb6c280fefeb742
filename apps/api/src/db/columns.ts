import { customType, timestamp, uuid } from 'drizzle-orm/pg-core';
import { v7 } from 'uuid';

/** Ids rise with time, so they index compactly and break ties between equal timestamps in order. */
export const newId = (): string => v7();

export const primaryId = () => uuid().primaryKey().$defaultFn(newId);

/** It has no default: time comes from the context's clock. */
export const moment = () => timestamp({ withTimezone: true, precision: 3 });

export const bytes = customType<{ data: Uint8Array }>({ dataType: () => 'bytea' });
