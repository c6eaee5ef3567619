import { DECODER_OPERATIONS } from './huami-decoder-operations';
import { ENCODER_OPERATIONS } from './huami-encoder-operations';
import { PROCEDURE_OPERATIONS } from './huami-procedure-operations';
import { defineVectorTests } from './load-vectors';

defineVectorTests('huami', {
  operations: { ...DECODER_OPERATIONS, ...ENCODER_OPERATIONS, ...PROCEDURE_OPERATIONS },
  skippedOperations: [
    'encodeReminder',
    'encodeReminderDeletion',
    'encodeCalendarEvent',
    'encodeCannedReply',
  ],
  // Installing a key would unpair the official app, so the app never does it.
  shouldSkipVector: ({ input }) => input.shouldInstallKey === true,
});
