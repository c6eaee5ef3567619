import type { BandConnection } from '../band/band-connection';
import { getUtf8Length, truncateToBytes } from '../band/text-truncation';
import type { Database } from '../storage/database';
import type { AlertText } from './format-alert';

/** Converts alert text to what the paired band can draw. */
export class BandTextStore {
  constructor(
    readonly database: Database,
    private readonly connection: BandConnection,
  ) {}

  /** The text as it is written to the band. */
  encodeText(text: AlertText): AlertText {
    const maxTextBytes = this.connection.model?.maxTextBytes ?? Infinity;
    const title = truncateToBytes(text.title, maxTextBytes);
    return { title, body: truncateToBytes(text.body, maxTextBytes - getUtf8Length(title)) };
  }

  /** The text as the owner will read it on the band. */
  previewText(text: AlertText): AlertText {
    return this.encodeText(text);
  }
}
