import type { BandConnection } from '../band/band-connection';
import { mapCustomFontToEmoji } from '../band/emoji-font';
import { MAX_BODY_LENGTH, MAX_TITLE_LENGTH } from '../band/outbound-alert';
import { getUtf8Length, truncateToBytes, truncateToLength } from '../band/text-truncation';
import type { Database } from '../storage/database';
import type { RecordCollection } from '../storage/record-collection';
import {
  BAND_TEXT_SETTINGS,
  type BandTextSettings,
  createDefaultTextSettings,
} from './band-text-settings';
import { type BandFont, convertToFont } from './convert-to-font';
import type { AlertText } from './format-alert';
import { reorderRightToLeft } from './reorder-right-to-left';
import { TEXT_SCRIPTS } from './text-scripts';

const COMPLETE_FONT: BandFont = { scripts: TEXT_SCRIPTS, emojiSupport: 'builtIn' };

interface BandText extends AlertText {
  appName?: string;
}

/** Converts alert text to what the paired band can draw. */
export class BandTextStore {
  private readonly settingsByModel: RecordCollection<BandTextSettings>;

  constructor(
    database: Database,
    private readonly connection: BandConnection,
  ) {
    this.settingsByModel = database.openCollection(BAND_TEXT_SETTINGS);
  }

  /** Null while no band is paired. */
  get settings(): BandTextSettings | null {
    const { model } = this.connection;
    return model && (this.settingsByModel.get(model.id) ?? createDefaultTextSettings(model));
  }

  get font(): BandFont {
    const { settings, connection } = this;
    if (!settings) return COMPLETE_FONT;
    if (settings.hasEmojiFont && connection.hasCapability('emojiFont')) {
      // The custom font overwrites Hangul glyphs with emoji.
      const scripts = settings.drawableScripts.filter((script) => script !== 'korean');
      return { scripts, emojiSupport: 'customFont' };
    }
    const emojiSupport = connection.hasCapability('emoji') ? 'builtIn' : 'none';
    return { scripts: settings.drawableScripts, emojiSupport };
  }

  /** In relay mode the official app applies the byte limit and the text direction. */
  get isRelayed(): boolean {
    return this.connection.band?.mode === 'relay';
  }

  updateSettings(changes: Partial<Omit<BandTextSettings, 'modelId'>>): void {
    if (this.settings) this.settingsByModel.put({ ...this.settings, ...changes });
  }

  /** The text as it is written to the band. */
  encodeText(text: BandText): BandText {
    // Truncation comes first, because reordering moves the start of a line to its end.
    const { title, body } = this.fitText(text);
    const encodedText: BandText = {
      title: this.applyDirection(title),
      body: this.applyDirection(body, this.settings?.rightToLeftLineLength),
    };
    const appName = truncateToLength(
      convertToFont(text.appName ?? '', this.font),
      MAX_TITLE_LENGTH,
    );
    if (appName !== '') encodedText.appName = this.applyDirection(appName);
    return encodedText;
  }

  /** The text as the owner will read it on the band. */
  previewText(text: AlertText): AlertText {
    const { title, body } = this.fitText(text);
    if (this.font.emojiSupport !== 'customFont') return { title, body };
    return { title: mapCustomFontToEmoji(title), body: mapCustomFontToEmoji(body) };
  }

  isBodyTruncated(text: AlertText): boolean {
    return this.fitText(text).body !== convertToFont(text.body, this.font);
  }

  private fitText(text: AlertText): AlertText {
    const { font } = this;
    const { model } = this.connection;
    const maxByteCount = model && !this.isRelayed ? model.maxTextBytes : Infinity;
    const fullTitle = truncateToLength(convertToFont(text.title, font), MAX_TITLE_LENGTH);
    const fullBody = truncateToLength(convertToFont(text.body, font), MAX_BODY_LENGTH);
    const title = truncateToBytes(fullTitle, maxByteCount);
    return { title, body: truncateToBytes(fullBody, maxByteCount - getUtf8Length(title)) };
  }

  private applyDirection(text: string, maxLineLength?: number): string {
    const shouldReorder = this.settings?.reordersRightToLeft && !this.isRelayed;
    return shouldReorder ? reorderRightToLeft(text, maxLineLength) : text;
  }
}
