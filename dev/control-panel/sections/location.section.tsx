import { useState } from 'react';

import { computeDistanceMeters } from '../../../src/features/profiles/distance';
import {
  formatCoordinates,
  parseCoordinates,
} from '../../../src/features/profiles/parse-coordinates';
import { getProfileAppearance } from '../../../src/features/profiles/profile-appearance';
import type { Coordinates } from '../../../src/platform/geolocation';
import { Banner } from '../../../src/ui/banner';
import { Card } from '../../../src/ui/card';
import { RowGroup, ToggleRow } from '../../../src/ui/row';
import { TextField } from '../../../src/ui/text-field';
import { INITIAL_POSITION } from '../../fake-platform/fake-geolocation';
import type { PanelProps, PanelSection } from '../panel-section';

/** About 11 km, which is outside the largest geofence. */
const EXIT_OFFSET_DEGREES = 0.1;

function getExitPosition({ latitude, longitude }: Coordinates): Coordinates {
  const offsetDegrees = latitude > 0 ? -EXIT_OFFSET_DEGREES : EXIT_OFFSET_DEGREES;
  return { latitude: latitude + offsetDegrees, longitude };
}

function LocationSection({ harness }: PanelProps) {
  const { geolocation } = harness.platform;
  const { position } = geolocation;
  const [positionText, setPositionText] = useState('');
  const { profiles } = harness.services.profileStore;
  const isTextInvalid = positionText !== '' && 'errorCode' in parseCoordinates(positionText);
  const changePositionText = (text: string) => {
    const result = parseCoordinates(text);
    setPositionText(text);
    if ('coordinates' in result) geolocation.setPosition(result.coordinates);
  };

  return (
    <>
      <RowGroup>
        <ToggleRow
          icon="map-marker-outline"
          title="Location"
          subtitle={`${position ? formatCoordinates(position) : 'Position unknown'} · Registered geofences: ${geolocation.geofences.length}`}
          isOn={position !== null}
          onChange={(isOn) => geolocation.setPosition(isOn ? INITIAL_POSITION : null)}
        />
        {profiles.map(({ id, name, iconId, geofence }) => {
          if (!geofence || !position) return null;
          const distanceMeters = computeDistanceMeters(position, geofence);
          return (
            <ToggleRow
              key={id}
              {...getProfileAppearance({ iconId })}
              title={`At ${name}`}
              subtitle={`${Math.round(distanceMeters)} m from its centre, radius ${geofence.radiusMeters} m`}
              isOn={distanceMeters <= geofence.radiusMeters}
              onChange={(isInside) =>
                geolocation.setPosition(isInside ? geofence : getExitPosition(geofence))
              }
            />
          );
        })}
      </RowGroup>
      {!profiles.some(({ geofence }) => geofence) && (
        <Banner message="Give a profile a place in the app, then enter and leave it here." />
      )}
      <Card>
        <TextField
          label="Move the phone to"
          placeholder={formatCoordinates(INITIAL_POSITION)}
          value={positionText}
          onChangeText={changePositionText}
          errorText={isTextInvalid ? 'Enter a latitude and a longitude.' : undefined}
        />
      </Card>
    </>
  );
}

export const section: PanelSection = {
  title: 'Location',
  icon: 'map-marker-outline',
  sortIndex: 60,
  Component: LocationSection,
};
