import {
  type AlertText,
  formatAlert,
  limitAlertText,
  type TemplateValues,
} from '../alerts/format-alert';

/** A ringing band shows only an alert's title, so the whole template fills the title. */
export function formatCallAlert(textTemplate: string, values: TemplateValues): AlertText {
  // After a leading separator, formatAlert puts all of `textTemplate` in the body.
  const { body: filledTemplate } = formatAlert(
    `{app}: ${textTemplate.trim() || '{title}'}`,
    values,
  );
  return limitAlertText({ title: filledTemplate || values.app, body: '' });
}
