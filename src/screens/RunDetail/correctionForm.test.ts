import {buildRun} from '../../../dev/testing/builders';
import {parseCorrection} from './correctionForm';

const RUN = buildRun({distanceM: 5000});

it.each(['5.25', ' 5,25 ', '５．２５', '5.250', '5.25 km', '5,25KM', '5.25k'])(
  'reads %p as 5.25 km',
  text => {
    expect(parseCorrection(text, RUN, 'km')).toEqual({distanceScale: 1.05});
  },
);

it.each([
  ['3', 'mi'],
  ['3 mi', 'km'],
  ['3 Miles', 'km'],
])('reads %p in a field of %s as 3 miles', (text, units) => {
  expect(parseCorrection(text, RUN, units)).toEqual({distanceScale: 0.9656064});
});

it.each([
  ['', 'Enter a number.'],
  ['five', 'Use digits only, such as 5.'],
  ['5,250', '“5,250” could mean 5250 or 5.25. Type the one you mean.'],
  ['6', 'That’s more than 15% from the pod’s distance. Enter 4.25 to 5.75 km.'],
  ['-5', 'That’s more than 15% from the pod’s distance. Enter 4.25 to 5.75 km.'],
  ['5 mi', 'That’s more than 15% from the pod’s distance. Enter 2.65 to 3.57 mi.'],
])('refuses %p with the cause', (text, error) => {
  expect(parseCorrection(text, RUN, 'km')).toEqual({error});
});
