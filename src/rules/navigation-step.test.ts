import { readNavigationStep } from './navigation-step';

function getInstruction(title, body = '') {
  return readNavigationStep({ title, body }).instructionFingerprint;
}

test.each([
  ['4,8 km', 4_800],
  ['1,000 ft', 305],
  ['80 м', 80],
  ['前方300米右转', 300],
  ['٥٠ م', 50],
  ['19 min', null],
])('the distance in "%s" is %s m', (title, expected) => {
  expect(readNavigationStep({ title, body: '' }).distanceMeters).toBe(expected);
});

test.each([
  ['1,2 km • Links abbiegen', '900 m • Links abbiegen'],
  ['En 300 m, gira a la derecha', 'En 250 m, gira a la derecha'],
  ['300 เมตร - เลี้ยวซ้าย', '250 เมตร - เลี้ยวซ้าย'],
  ['Sola dön · 19 dk · 10:19', 'Sola dön · 18 dk · 10:18'],
])('"%s" and "%s" are one instruction', (firstTitle, secondTitle) => {
  expect(getInstruction(firstTitle)).toBe(getInstruction(secondTitle));
});

test('instructions that differ only in an exit number are different', () => {
  expect(getInstruction('2 km', 'Take exit 12')).not.toBe(getInstruction('2 km', 'Take exit 14'));
});
