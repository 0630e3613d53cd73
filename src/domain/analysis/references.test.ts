import {getZoneIndex, REFERENCES} from './references';

it.each([
  ['contactMs', 217, 'lowest'],
  ['contactMs', 244, 'low'],
  ['contactMs', 248, 'typical'],
  ['contactMs', 277, 'typical'],
  ['contactMs', 309, 'highest'],
  ['cadenceSpm', 180, 'high'],
  ['pitchDeg', -1.1, 'forefoot'],
  ['pitchDeg', 8, 'midfoot'],
  ['pitchDeg', 8.1, 'rearfoot'],
])('puts %s of %d in the zone %s', (metric, value, expectedZone) => {
  const reference = REFERENCES[metric];

  expect(reference.zones[getZoneIndex(reference, value)]).toBe(expectedZone);
});
