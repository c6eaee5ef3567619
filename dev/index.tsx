import '@expo/metro-runtime';

import { startControlPanel } from './control-panel/start-control-panel';
import { loadIconFont } from './icon-font';
import { startPhone } from './start-phone';

// The top window shows the control panel, and an iframe of the same page runs the app.
async function startDevEntry(): Promise<void> {
  const parameters = new URLSearchParams(location.search);
  await loadIconFont();
  if (window.parent !== window || parameters.get('panel') === 'off') await startPhone(parameters);
  else startControlPanel();
}

startDevEntry().catch((error: unknown) => {
  window.startupError = String(error);
  console.error(error);
});
