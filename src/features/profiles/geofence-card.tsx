import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../i18n/formatters-context';
import type { Coordinates } from '../../platform/geolocation';
import type { PlatformAdapters } from '../../platform/platform-adapters';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { DiscreteSlider } from '../../ui/discrete-slider';
import { IconButton } from '../../ui/icon-button';
import { StatusPill } from '../../ui/status-pill';
import { Text } from '../../ui/text';
import { TextField } from '../../ui/text-field';
import { ToggleCard } from '../../ui/toggle-card';
import type { PermissionsStore } from '../permissions/permissions-store';
import { formatDistance } from './describe-profile';
import { computeDistanceMeters } from './distance';
import { GeofenceIllustration } from './geofence-illustration';
import { LocationPermissionBanner } from './location-permission-banner';
import { formatCoordinates, parseCoordinates } from './parse-coordinates';
import type { ProfileFormControl } from './profile-form';
import { useCurrentPosition } from './use-current-position';

const RADIUS_STOPS_METERS = [
  100, 150, 200, 300, 400, 500, 750, 1_000, 1_500, 2_000, 3_000, 4_000, 5_000,
];
const NEW_GEOFENCE = { coordinatesText: '', radiusMeters: 200 };
const EXAMPLE_COORDINATES = '48.8584, 2.2945';

interface GeofenceCardProps {
  control: ProfileFormControl;
  platform: Pick<PlatformAdapters, 'clipboard' | 'geolocation' | 'permissions'>;
  permissionsStore: PermissionsStore;
}

export function GeofenceCard({ control, platform, permissionsStore }: GeofenceCardProps) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const { field, fieldState } = useController({ control, name: 'geofence' });
  const { ref: textRef, value: geofence, onChange, onBlur } = field;
  // Switching the geofence off and on again restores it.
  const [inactiveGeofence, setInactiveGeofence] = useState(NEW_GEOFENCE);
  const [textAtRequest, setTextAtRequest] = useState('');
  const { coordinatesText, radiusMeters } = geofence ?? inactiveGeofence;
  const changeText = (text: string) => onChange({ coordinatesText: text, radiusMeters });
  const { position, status, requestPosition } = useCurrentPosition({
    geolocation: platform.geolocation,
    permissionsStore,
    onPosition: (coordinates) => {
      if (geofence?.coordinatesText === textAtRequest) changeText(formatCoordinates(coordinates));
    },
  });

  const fillPosition = () => {
    setTextAtRequest(coordinatesText);
    void requestPosition();
  };
  const prepareGeofence = async () => {
    if (!(await permissionsStore.requestPermission('location'))) return;
    await permissionsStore.requestPermission('backgroundLocation');
    if (coordinatesText === '') fillPosition();
  };
  const toggleGeofence = (isOn: boolean) => {
    setInactiveGeofence({ coordinatesText, radiusMeters });
    onChange(isOn ? inactiveGeofence : null);
    if (isOn) void prepareGeofence();
  };
  const pasteText = async () => {
    const text = (await platform.clipboard.readText()).trim();
    if (text !== '') changeText(text);
    onBlur();
  };

  const result = parseCoordinates(coordinatesText);
  const center = 'coordinates' in result ? result.coordinates : null;
  const errorText =
    'errorCode' in result && (fieldState.isTouched || fieldState.invalid)
      ? t(`profiles.geofence.error.${result.errorCode}`, { example: EXAMPLE_COORDINATES })
      : undefined;

  return (
    <ToggleCard
      icon="map-marker-radius-outline"
      tone="blue"
      title={t('profiles.geofence.title')}
      isOn={geofence !== null}
      onChange={toggleGeofence}
    >
      <LocationPermissionBanner permissionsStore={permissionsStore} />
      <GeofenceIllustration
        radiusMeters={radiusMeters}
        hasCenter={center !== null}
        status={center && position && <DistancePill {...{ center, position, radiusMeters }} />}
      />
      <Text variant="caption" tone="neutral">
        {t('profiles.geofence.delayHint')}
      </Text>
      <DiscreteSlider
        label={t('profiles.geofence.radius')}
        valueText={formatDistance(radiusMeters, formatters, t)}
        stops={RADIUS_STOPS_METERS}
        value={radiusMeters}
        onChange={(meters) => onChange({ coordinatesText, radiusMeters: meters })}
      />
      <Button
        label={t('profiles.geofence.useCurrent')}
        icon="crosshairs-gps"
        variant="tonal"
        isCompact
        isLoading={status === 'locating'}
        onPress={fillPosition}
      />
      {status === 'unavailable' && (
        <Banner
          tone="amber"
          message={t('profiles.geofence.positionUnavailable')}
          action={{
            label: t('permissions.openSettings'),
            onPress: () => void platform.permissions.openLocationSettings(),
          }}
        />
      )}
      <TextField
        ref={textRef}
        label={t('profiles.geofence.coordinates')}
        placeholder={EXAMPLE_COORDINATES}
        helperText={t('profiles.geofence.coordinatesHint')}
        errorText={errorText}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="done"
        value={coordinatesText}
        onChangeText={changeText}
        onBlur={onBlur}
        trailing={
          <IconButton
            icon="content-paste"
            tone="primary"
            label={t('profiles.geofence.paste')}
            onPress={() => void pasteText()}
          />
        }
      />
    </ToggleCard>
  );
}

function DistancePill(props: { center: Coordinates; position: Coordinates; radiusMeters: number }) {
  const { t } = useTranslation();
  const distanceMeters = computeDistanceMeters(props.center, props.position);
  const distance = formatDistance(distanceMeters, useFormatters(), t);
  if (distanceMeters <= props.radiusMeters) {
    return <StatusPill hasDot label={t('profiles.geofence.inside')} />;
  }
  return (
    <StatusPill hasDot tone="blue" label={t('profiles.geofence.distanceAway', { distance })} />
  );
}
