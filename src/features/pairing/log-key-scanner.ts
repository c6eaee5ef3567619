import { strFromU8 } from 'fflate';

// Both delimiters are matched as characters, so the edge of a chunk never counts as one. The
// separator class covers `name=value`, JSON, and JSON that is escaped inside a string.
const KEY_FIELD_PATTERN =
  /\W(encryptKey|token|authKey)[\s"'\\:=]{1,24}(?:0x)?([0-9a-f]{32})(?=\W)/gi;

// Longer than the longest match.
const OVERLAP_LENGTH = 96;

/** Finds the auth key in a Mi Fitness log that arrives in chunks. It retains no other content. */
export class LogKeyScanner {
  private overlap = '\n';
  private lastEncryptKey: string | null = null;
  private lastFallbackKey: string | null = null;

  /** The last `encryptKey` value, or else the last `token` or `authKey` value. */
  get authKeyHex(): string | null {
    return this.lastEncryptKey ?? this.lastFallbackKey;
  }

  scanChunk(chunk: Uint8Array): void {
    // The pattern is ASCII, so Latin-1 is enough and a chunk may end inside a UTF-8 sequence.
    this.scanText(strFromU8(chunk, true));
  }

  /** Completes a match at the very end of a file, and keeps it apart from the next file. */
  finishFile(): void {
    this.scanText('\n');
    this.overlap = '\n';
  }

  private scanText(chunkText: string): void {
    const text = this.overlap + chunkText;
    for (const [, fieldName = '', value = ''] of text.matchAll(KEY_FIELD_PATTERN)) {
      if (fieldName.toLowerCase() === 'encryptkey') this.lastEncryptKey = value.toLowerCase();
      else this.lastFallbackKey = value.toLowerCase();
    }
    this.overlap = text.slice(-OVERLAP_LENGTH);
  }
}
