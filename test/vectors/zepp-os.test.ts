import { defineVectorTests } from './load-vectors';
import { DECODER_OPERATIONS, UNUSED_EVENT_TYPES } from './zepp-os-decoder-operations';
import { ENCODER_OPERATIONS, UNUSED_REQUESTS } from './zepp-os-encoder-operations';
import { FILE_OPERATIONS } from './zepp-os-file-operations';
import { TRANSPORT_OPERATIONS } from './zepp-os-transport-operations';

const CALENDAR_ENDPOINT = 0x07;

// It appends fields to a notification. Smart Band 7 reports version 3.
const EXTENDED_NOTIFICATION_VERSION = 5;

function hasOnlyUnusedFeatures({ operation, input, expected }) {
  switch (operation) {
    case 'encodeNotification':
      return input.serviceVersion >= EXTENDED_NOTIFICATION_VERSION;
    case 'encodeRequests':
      return input.requests.every((request) => UNUSED_REQUESTS.includes(request));
    case 'decodeMessages':
      return (
        input.endpoint === CALENDAR_ENDPOINT ||
        expected.events.every(({ type }) => UNUSED_EVENT_TYPES.includes(type))
      );
    default:
      return false;
  }
}

defineVectorTests('zepp-os', {
  operations: {
    ...TRANSPORT_OPERATIONS,
    ...ENCODER_OPERATIONS,
    ...DECODER_OPERATIONS,
    ...FILE_OPERATIONS,
  },
  skippedOperations: ['encodeCalendarEvent', 'encodeCalendarDeletion', 'encodeSetting'],
  shouldSkipVector: hasOnlyUnusedFeatures,
});
