import { buildApi } from '../../../../tools/lib/build.mjs';
import { databaseTemplate } from './data-folder';

export default async function setup() {
  await buildApi();
  await databaseTemplate();
}
