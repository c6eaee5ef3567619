import { defineVectorTests } from './load-vectors';
import { DECODER_OPERATIONS } from './zepp-os-decoder-operations';
import { ENCODER_OPERATIONS } from './zepp-os-encoder-operations';
import { FILE_OPERATIONS } from './zepp-os-file-operations';
import { TRANSPORT_OPERATIONS } from './zepp-os-transport-operations';

defineVectorTests('zepp-os', {
  operations: {
    ...TRANSPORT_OPERATIONS,
    ...ENCODER_OPERATIONS,
    ...DECODER_OPERATIONS,
    ...FILE_OPERATIONS,
  },
  skippedOperations: ['encodeCalendarEvent', 'encodeCalendarDeletion', 'encodeSetting'],
  skippedVectorNames: ['version 5 trailer', 'calendar capabilities and list'],
});
