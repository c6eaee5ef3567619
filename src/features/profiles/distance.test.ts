import { computeDistanceMeters } from './distance';

test('computeDistanceMeters takes the short way across the antimeridian', () => {
  const westPosition = { latitude: 0, longitude: 179.5 };
  const eastPosition = { latitude: 0, longitude: -179.5 };

  expect(computeDistanceMeters(westPosition, eastPosition)).toBeCloseTo(111_195, 0);
});
