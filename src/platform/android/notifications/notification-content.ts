/** The config plugin copies assets/notification-icon.png to the drawable of this name. */
export const NOTIFICATION_APPEARANCE = { smallIcon: 'notification_icon', color: '#086A55' };

/** notify-kit passes titles, bodies and action labels through `Html.fromHtml`. */
export function escapeHtml(text: string): string {
  return text
    .replaceAll('&', '&amp;')
    .replaceAll('<', '&lt;')
    .replaceAll('>', '&gt;')
    .replaceAll('\n', '<br>');
}
