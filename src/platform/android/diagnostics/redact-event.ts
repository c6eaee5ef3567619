import type { Event } from '@bugsnag/expo';

import type { BandMetadata } from '../../diagnostics';
import { filterIdentifier } from './filter-identifier';

const BUNDLE_FILE_NAME = 'index.android.bundle';

/** `toJSON` is the only way to list the metadata sections, and the library's types omit it. */
type SerializableEvent = Event & { toJSON(): { metaData: object } };

/** Leaves the error classes, the positions in the bundle, the app's version and `bandMetadata`. */
export function redactEvent(event: Event, { model, firmwareVersion }: BandMetadata): void {
  for (const error of event.errors) {
    error.errorClass = filterIdentifier(error.errorClass) ?? 'Error';
    error.errorMessage = '';
    // The stack parser also turns the lines of a multi-line message into frames.
    error.stacktrace = error.stacktrace
      .filter((frame: { file?: string }) => frame.file?.endsWith(BUNDLE_FILE_NAME))
      .map(({ method, lineNumber, columnNumber }) => ({
        file: BUNDLE_FILE_NAME,
        method: filterIdentifier(method) ?? 'anonymous',
        lineNumber,
        columnNumber,
      }));
  }
  event.app = { version: event.app.version, releaseStage: event.app.releaseStage };
  event.device = {};
  event.request = {};
  event.breadcrumbs = [];
  event.context = undefined;
  event.setUser();
  const { metaData } = (event as SerializableEvent).toJSON();
  for (const sectionName of Object.keys(metaData)) event.clearMetadata(sectionName);
  event.addMetadata('band', { model, firmwareVersion });
}
