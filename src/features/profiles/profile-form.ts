import type { Control } from 'react-hook-form';
import { z } from 'zod';

import { formatCoordinates, parseCoordinates } from './parse-coordinates';
import { type Profile, profileSchema, radiusMetersSchema } from './profile';

const geofenceFieldsSchema = z
  .object({ coordinatesText: z.string(), radiusMeters: radiusMetersSchema })
  .transform(({ coordinatesText, radiusMeters }, context) => {
    const result = parseCoordinates(coordinatesText);
    if ('coordinates' in result) return { ...result.coordinates, radiusMeters };
    context.addIssue(`coordinatesText is invalid: errorCode=${result.errorCode}`);
    return z.NEVER;
  });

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
