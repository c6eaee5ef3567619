import { formatCoordinates, parseCoordinates } from './parse-coordinates';

test.each([
  '52.52, 13.405',
  '52.52,13.405',
  '  52.52\t13.405\r\n',
  '(52.52, 13.405)',
  '+52.52 / +13.405',
  '52,52 13,405',
  '52,52; 13,405',
  '52,52, 13,405',
  '52,52,13,405',
  '52.52° N, 13.405° E',
  '52.52n 13.405e',
  'E13.405 N52.52',
  `52°31'12.0"N 13°24'18.0"E`,
  '52º 31′ 12″ N, 13º 24′ 18″ E',
  `52°31'12", 13°24'18"`,
  'N 52° 31.200 E 013° 24.300',
  'Latitude: 52.52\nLongitude: 13.405',
  '{"lng": 13.405, "lat": 52.52}',
  '５２．５２，１３．４０５',
  '\u200F٥٢٫٥٢، ١٣٫٤٠٥',
  '\u061C52.52,\u2060 13.405',
  'geo:52.52,13.405?z=17',
  'geo:0,0?q=52.52,13.405(Gym)',
  'https://www.google.com/maps/@52.52,13.405,17z',
  'https://www.google.com/maps/place/Gym/@52.1,13.1,17z/data=!3m1!8m2!3d52.52!4d13.405',
  'https://www.google.com/maps/search/?api=1&query=52.52%2C13.405',
  'https://maps.apple.com/?ll=52.52,13.405&q=Gym',
  'https://www.openstreetmap.org/?mlat=52.52&mlon=13.405#map=12/52.1/13.1',
  'Meet here: https://www.openstreetmap.org/#map=17/52.52/13.405',
])('parseCoordinates reads %j', (text) => {
  expect(formatCoordinates(parseCoordinates(text).coordinates)).toBe('52.52, 13.405');
});

test.each(['-0.5, -78.25', '−0.5, –78.25', '0.5 S 78.25 W', `-0°30' -78°15'`, '-0.5 S, -78.25 W'])(
  'parseCoordinates keeps the southern and western signs of %j',
  (text) => {
    expect(parseCoordinates(text)).toEqual({ coordinates: { latitude: -0.5, longitude: -78.25 } });
  },
);

test.each([
  { text: ' \n', expected: 'empty' },
  { text: '52.52', expected: 'format' },
  { text: '52,52', expected: 'format' },
  { text: `52°31'`, expected: 'format' },
  { text: '52.52 13.405 34', expected: 'format' },
  { text: '10 Downing Street 5', expected: 'format' },
  { text: '52.52 N 13.405 S', expected: 'format' },
  // O is east in German and west in Spanish.
  { text: '52.52 N 13.405 O', expected: 'format' },
  { text: `52°61'N 13°24'E`, expected: 'format' },
  { text: '139.69, 35.69', expected: 'range' },
  { text: '52.52, 180.1', expected: 'range' },
  { text: 'https://maps.example.com/4x7Kp2', expected: 'link' },
  { text: 'geo:0,0?q=Alexanderplatz', expected: 'link' },
])('parseCoordinates refuses $text with $expected', ({ text, expected }) => {
  expect(parseCoordinates(text)).toEqual({ errorCode: expected });
});

test('parseCoordinates refuses text longer than 2000 characters', () => {
  expect(parseCoordinates('52.52, 13.405'.padEnd(2_001, '0'))).toEqual({ errorCode: 'format' });
});
