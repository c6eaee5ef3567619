import type * as BugsnagExpo from '@bugsnag/expo';
import { Directory, File, Paths } from 'expo-file-system';

import type { BugsnagLibrary } from './android-diagnostics';

export const bugsnagLibrary: BugsnagLibrary = {
  startClient(config) {
    // eslint-disable-next-line @typescript-eslint/no-require-imports -- Evaluated only on opt-in.
    const { default: Bugsnag } = require('@bugsnag/expo') as typeof BugsnagExpo;
    return Bugsnag.start(config);
  },

  // Bugsnag retries the files in this directory, and has no API to cancel them.
  deleteQueuedReports() {
    const queueDirectory = new Directory(Paths.cache, 'bugsnag', 'event');
    if (!queueDirectory.exists) return;
    for (const entry of queueDirectory.list()) if (entry instanceof File) entry.delete();
  },
};
