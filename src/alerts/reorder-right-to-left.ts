import createBidi from 'bidi-js';
import { splitGraphemes } from 'unicode-segmenter/grapheme';

const RIGHT_TO_LEFT_CHARACTER = /[\u0590-\u08FF\uFB1D-\uFDFF\uFE70-\uFEFC]/;
const NEUTRAL_CHARACTER = '\uFFFC';

const bidi = createBidi();

/**
 * Converts logical order to visual order, for a band that draws every line from left to right.
 * Spaces become line breaks at `maxLineLength`: if the band wrapped a reversed paragraph itself,
 * its first words would be on the last line.
 */
export function reorderRightToLeft(text: string, maxLineLength = Infinity): string {
  return text
    .split('\n')
    .flatMap((paragraph) => {
      if (!RIGHT_TO_LEFT_CHARACTER.test(paragraph)) return [paragraph];
      const direction = bidi.getEmbeddingLevels(paragraph).paragraphs[0]?.level ? 'rtl' : 'ltr';
      return wrapWords(paragraph, maxLineLength).map((line) => reorderLine(line, direction));
    })
    .join('\n');
}

function wrapWords(paragraph: string, maxLineLength: number): string[] {
  const lines: string[] = [];
  for (const word of paragraph.split(' ')) {
    const lastLine = lines.at(-1);
    if (lastLine !== undefined && lastLine.length + 1 + word.length <= maxLineLength) {
      lines[lines.length - 1] = `${lastLine} ${word}`;
    } else {
      lines.push(word);
    }
  }
  return lines;
}

function reorderLine(line: string, direction: 'ltr' | 'rtl'): string {
  // bidi-js reorders UTF-16 code units, so it receives one code unit for each grapheme.
  const graphemes = [...splitGraphemes(line)];
  const codeUnits = graphemes
    .map(([baseCharacter = '']) => (baseCharacter.length > 1 ? NEUTRAL_CHARACTER : baseCharacter))
    .join('');
  const embedding = bidi.getEmbeddingLevels(codeUnits, direction);
  const mirroredCharacters = bidi.getMirroredCharactersMap(codeUnits, embedding.levels);
  return bidi
    .getReorderedIndices(codeUnits, embedding)
    .map((index) => mirroredCharacters.get(index) ?? graphemes[index])
    .join('');
}
