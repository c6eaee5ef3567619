import { useState } from 'react';

import { AlertPreviewCard, type AlertPreviewProps } from './alert-preview-card';
import { type PlaceholderLabels, TemplateCard } from './template-card';
import { VibrationCard } from './vibration-card';

interface AlertStyleEditorProps extends AlertPreviewProps {
  /** Renames the insert chips, as `Caller` for `title`. */
  placeholderLabels?: PlaceholderLabels;
}

/** The icon, text and vibration of an alert, with a live preview. For a Screen's children. */
export function AlertStyleEditor({ placeholderLabels, ...previewProps }: AlertStyleEditorProps) {
  const { bandConnection, alertStyle, onChange } = previewProps;
  const [playCount, setPlayCount] = useState(0);

  return (
    <>
      <AlertPreviewCard {...previewProps} playCount={playCount} />
      <TemplateCard
        textTemplate={alertStyle.textTemplate}
        placeholderLabels={placeholderLabels}
        isTitleOnly={previewProps.sample.isRingingCall}
        onChange={(textTemplate) => onChange({ textTemplate })}
      />
      <VibrationCard
        bandConnection={bandConnection}
        vibration={alertStyle.vibration}
        repeatCount={alertStyle.repeatCount}
        onChange={onChange}
        onPlay={() => setPlayCount(playCount + 1)}
      />
    </>
  );
}
