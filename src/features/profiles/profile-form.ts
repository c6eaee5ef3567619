import type { Control } from 'react-hook-form';
import { z } from 'zod';

import { formatCoordinates, parseCoordinates } from './parse-coordinates';
import { type Profile, profileSchema } from './profile';

/** The record's schema rejects these. The field derives its message from `parseCoordinates`. */
const INVALID_COORDINATES = { latitude: NaN, longitude: NaN };

const geofenceFieldsSchema = z
  .object({ coordinatesText: z.string(), radiusMeters: z.number() })
  .transform(({ coordinatesText, radiusMeters }) => {
    const result = parseCoordinates(coordinatesText);
    const coordinates = 'coordinates' in result ? result.coordinates : INVALID_COORDINATES;
    return { ...coordinates, radiusMeters };
  })
  .pipe(profileSchema.shape.geofence.unwrap());

/** The record's schema, with a unique name and with the coordinates as typed text. */
export function createProfileFormSchema(isNameAvailable: (name: string) => boolean) {
  return profileSchema.extend({
    name: profileSchema.shape.name.refine(isNameAvailable, 'name must be unique'),
    geofence: geofenceFieldsSchema.nullable(),
  });
}

type ProfileFormValues = z.input<ReturnType<typeof createProfileFormSchema>>;

export type ProfileFormControl = Control<ProfileFormValues, unknown, Profile>;

export function toFormValues({ geofence, ...fields }: Profile): ProfileFormValues {
  return {
    ...fields,
    geofence: geofence && {
      coordinatesText: formatCoordinates(geofence),
      radiusMeters: geofence.radiusMeters,
    },
  };
}
