import { useRouter } from 'expo-router';
import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../i18n/formatters-context';
import type { Translate } from '../../i18n/localization';
import { Row } from '../../ui/row';
import { Text } from '../../ui/text';
import { type Theme, ThemeContext, type Tone, useTheme } from '../../ui/theme';
import type { ProfileStore } from '../profiles/profile-store';
import { GESTURE_APPEARANCES } from './action-appearances';
import { explainResult, summarizeResult } from './action-result';
import type { BindingStore } from './binding-store';
import { describeAction } from './describe-action';
import type { Gesture } from './gesture';
import type { GestureStore } from './gesture-store';

export interface GestureRowStores {
  bindingStore: BindingStore;
  gestureStore: GestureStore;
  profileStore: ProfileStore;
}

interface GestureRowProps extends GestureRowStores {
  gesture: Gesture;
  isHighlighted: boolean;
}

function describeUnboundGesture({ gesture, bindingStore }: GestureRowProps, t: Translate): string {
  const { countsPlayKey } = bindingStore;
  if (gesture === 'musicNext') return t('buttonActions.types.nextTrack.title');
  if (gesture === 'musicPrevious') return t('buttonActions.types.previousTrack.title');
  if (gesture === 'singlePress' && countsPlayKey) return t('buttonActions.row.sameAsPlay');
  if (gesture !== 'musicPlay') return t('buttonActions.row.unbound');
  return countsPlayKey && bindingStore.getActiveAction('singlePress')
    ? t('buttonActions.row.sameAsSinglePress')
    : t('buttonActions.types.playPause.title');
}

/** Returns why the gesture's saved action cannot run, or null if nothing prevents it. */
function describeRestriction({ gesture, bindingStore }: GestureRowProps, t: Translate) {
  const binding = bindingStore.getBinding(gesture);
  if (!bindingStore.canReceiveGesture(gesture)) return t('buttonActions.row.unavailable');
  if (bindingStore.isGestureOverridden(gesture)) return t('buttonActions.row.sameAsPlay');
  const isExcluded = binding && !bindingStore.isActionAllowed(binding.action.type);
  return isExcluded ? t('buttonActions.row.needsDirect') : null;
}

function getStatus(props: GestureRowProps, t: Translate): { label: string; tone: Tone } | null {
  const binding = props.bindingStore.getBinding(props.gesture);
  if (binding && !binding.isEnabled) return { label: t('buttonActions.row.off'), tone: 'neutral' };
  const run = props.gestureStore.getLastRun(props.gesture);
  if (!run) return null;
  const { result } = run;
  if (!result) return { label: t('buttonActions.row.running'), tone: 'blue' };
  return { label: summarizeResult(result, t), tone: result.failureCause ? 'red' : 'primary' };
}

/** Swaps the surface and the primary container, so that a badge stays visible on the highlight. */
function createHighlightTheme(theme: Theme): Theme {
  const { colors, tones } = theme;
  return {
    ...theme,
    colors: { ...colors, surface: tones.primary.container },
    tones: { ...tones, primary: { ...tones.primary, container: colors.surface } },
  };
}

export const GestureRow = observer(function GestureRow(props: GestureRowProps) {
  const { gesture, bindingStore, profileStore } = props;
  const { t } = useTranslation();
  const formatters = useFormatters();
  const router = useRouter();
  const theme = useTheme();
  const binding = bindingStore.getBinding(gesture);
  const isAvailable = bindingStore.canReceiveGesture(gesture);
  const { icon, tone } = GESTURE_APPEARANCES[gesture];
  const status = getStatus(props, t);
  const description = binding
    ? describeAction(binding.action, { t, formatters, profileStore })
    : describeUnboundGesture(props, t);
  const lastResult = props.gestureStore.getLastRun(gesture)?.result;
  const subtitle = (
    <>
      <Text variant="caption" tone="neutral" numberOfLines={3}>
        {describeRestriction(props, t) ?? description}
      </Text>
      {lastResult?.failureCause && (
        <Text variant="caption" tone="red">
          {explainResult(lastResult, t)}
        </Text>
      )}
    </>
  );

  return (
    <ThemeContext value={props.isHighlighted ? createHighlightTheme(theme) : theme}>
      <Row
        icon={icon}
        tone={isAvailable ? tone : 'neutral'}
        title={t(`buttonActions.gestures.${gesture}`)}
        subtitle={subtitle}
        status={status}
        isDisabled={!isAvailable}
        onPress={() => router.push(`/button-actions/${gesture}`)}
      />
    </ThemeContext>
  );
});
