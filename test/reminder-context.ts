import type { AppHarness } from '../dev/app-harness';
import { buildReminder } from '../dev/samples/sample-reminders';
import { createPairedContext } from './create-test-context';

/** A paired band and one saved reminder. The clock starts on Tuesday 2027-01-12 at 10:24. */
export async function createReminderContext(
  fields: Parameters<typeof buildReminder>[0] = {},
  options: Parameters<typeof createPairedContext>[0] = {},
) {
  const context = await createPairedContext(options);
  context.services.reminderStore.saveReminder(buildReminder(fields));
  await context.advanceClock();
  return context;
}

/** Each alert that the band has shown, as `2027-01-12T10:00Z Stand-up`. */
export function listShownAlerts({ band }: AppHarness) {
  return band.state.receivedAlerts.map(
    ({ receivedAtMs, title }) => `${new Date(receivedAtMs).toISOString().slice(0, 16)}Z ${title}`,
  );
}
