import { webPrimitives } from '@kosher/crypto/attachment';

export const primitivesFor = () => Promise.resolve(webPrimitives);
