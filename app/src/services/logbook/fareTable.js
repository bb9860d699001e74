// The fare table in force: the driver's own for their region, or else that region's default.

import { defaultFareTable } from '@andon/core/fare/tariffs';
import { readProfile } from './profile';

export async function readFareTable(reader) {
  const { region } = await readProfile(reader);
  return (await reader.get('fareTables', region)) ?? defaultFareTable(region);
}
