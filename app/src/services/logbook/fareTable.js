// The fare table in force: the driver's own for their region, or else that region's default.

import { defaultFareTable } from '@andon/core/fare/tariffs';
import { profileFrom } from './profile';

export const fareTableOf = ({ profile, fareTables }, region = profile.region) =>
  fareTables.find((table) => table.id === region) ?? defaultFareTable(region);

export async function readFareTable(reader) {
  const { profile, fareTables } = await reader.allOf(['profile', 'fareTables']);
  return fareTableOf({ profile: profileFrom(profile), fareTables });
}
