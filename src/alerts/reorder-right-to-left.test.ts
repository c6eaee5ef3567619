import { reorderRightToLeft } from './reorder-right-to-left';

const [ALEF, BET, GIMEL, DALET] = 'אבגד';
const QAMATS = '\u05B8';

test('left-to-right text is neither reordered nor wrapped', () => {
  expect(reorderRightToLeft('Lunch at one', 6)).toBe('Lunch at one');
});

test('letters are reversed and digits keep their order', () => {
  expect(reorderRightToLeft(`${ALEF}${BET} 123`)).toBe(`123 ${BET}${ALEF}`);
});

test('brackets are mirrored', () => {
  expect(reorderRightToLeft(`${ALEF}(${BET})`)).toBe(`(${BET})${ALEF}`);
});

test('a grapheme with several code units stays intact', () => {
  expect(reorderRightToLeft(`${ALEF}${QAMATS}👍🏽${BET}`)).toBe(`${BET}👍🏽${ALEF}${QAMATS}`);
});

test('the first words of a wrapped paragraph stay on the first line', () => {
  const text = reorderRightToLeft(`${ALEF}${BET} ${GIMEL}${DALET}`, 3);

  expect(text.split('\n')).toEqual([`${BET}${ALEF}`, `${DALET}${GIMEL}`]);
});
