import { getCohort } from './cohorts';

it.each([
  [19, 0, 19],
  [20, 20, 29],
  [29, 20, 29],
  [79, 70, 79],
  [80, 80, null],
  [104, 80, null],
])('puts age %i in the band from %i to %p', (age, minAge, maxAge) => {
  expect(getCohort({ birthYear: 2027 - age, sex: 'f' }, 2027)).toEqual({
    sex: 'f',
    minAge,
    maxAge,
  });
});
