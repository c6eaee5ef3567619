import type { BandModel, BandModelId } from '../band/band-models';

/** The groups of characters beyond ASCII that a band's font may hold. */
export const TEXT_SCRIPTS = [
  'accentedLatin',
  'cyrillic',
  'greek',
  'chinese',
  'japanese',
  'korean',
  'arabic',
  'hebrew',
  'thai',
  'symbols',
  'other',
] as const;

export type TextScript = (typeof TEXT_SCRIPTS)[number];

const SCRIPT_RANGES: readonly [first: number, last: number, script: TextScript][] = [
  [0x0000, 0x024f, 'accentedLatin'],
  [0x0370, 0x03ff, 'greek'],
  [0x0400, 0x052f, 'cyrillic'],
  [0x0590, 0x05ff, 'hebrew'],
  [0x0600, 0x06ff, 'arabic'],
  [0x0750, 0x077f, 'arabic'],
  [0x0e00, 0x0e7f, 'thai'],
  [0x1e00, 0x1eff, 'accentedLatin'],
  [0x2000, 0x2bff, 'symbols'],
  [0x3000, 0x303f, 'chinese'],
  [0x3040, 0x30ff, 'japanese'],
  [0x3130, 0x318f, 'korean'],
  [0x4e00, 0x9fff, 'chinese'],
  [0xac00, 0xd7af, 'korean'],
  [0xfb50, 0xfdff, 'arabic'],
  [0xfe70, 0xfeff, 'arabic'],
  [0xff00, 0xffef, 'chinese'],
];

// No band reports its font. These defaults are assumptions that err towards transliteration,
// because transliterated text stays readable and a missing glyph does not.
const HUAMI_SCRIPTS: readonly TextScript[] = ['accentedLatin', 'cyrillic', 'chinese'];
const BUILT_IN_FONT_SCRIPTS = TEXT_SCRIPTS.filter((script) => script !== 'other');
const ASCII_ONLY_MODEL_IDS: readonly BandModelId[] = ['mi-band-2', 'mi-band-hrx'];

export function findScript(codePoint: number): TextScript {
  const range = SCRIPT_RANGES.find(([first, last]) => codePoint >= first && codePoint <= last);
  return range?.[2] ?? 'other';
}

export function getDefaultScripts(model: BandModel): readonly TextScript[] {
  if (ASCII_ONLY_MODEL_IDS.includes(model.id)) return [];
  return model.family === 'huami' ? HUAMI_SCRIPTS : BUILT_IN_FONT_SCRIPTS;
}
