import { createPairedContext } from '../../../test/create-test-context';
import { ALERT_ICON_IDS } from '../../band/alert-icons';
import { getIconSupport, selectPreviewIcon } from './icon-support';

const APP_ICON = { iconId: 'app', packageId: 'com.example.chat', fallbackIconId: 'message' };

test.each([
  ...ALERT_ICON_IDS.map((iconId) => ({ ...APP_ICON, iconId })),
  { ...APP_ICON, fallbackIconId: 'mail' },
  { ...APP_ICON, packageId: 'com.whatsapp' },
])('a Mi Band 5 shows the previewed icon for %j', async (icon) => {
  const context = await createPairedContext({ modelId: 'mi-band-5' });
  const support = getIconSupport(context.services.bandConnection, false);

  context.services.alertQueue.enqueueAlert({ kind: 'message', title: 'Maya', ...icon });
  await context.advanceClock(1_000);

  expect(context.band.state.receivedAlerts).toMatchObject([selectPreviewIcon(support, icon)]);
});

test('the preview for a band with custom icons has the launcher icon', async () => {
  const { services } = await createPairedContext({ modelId: 'smart-band-7' });
  const support = getIconSupport(services.bandConnection, false);

  expect(selectPreviewIcon(support, APP_ICON)).toEqual({ packageId: 'com.example.chat' });
});
