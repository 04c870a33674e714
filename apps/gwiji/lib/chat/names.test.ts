import { getFirstName } from './names';

describe('getFirstName', () => {
  it.each([
    [' Neema  Kimaro', 'Neema'],
    ['Prof. Amina Mwakyusa', 'Amina'],
    ['J. K.', 'J. K.'],
  ])('shortens "%s" to "%s"', (fullName, expectedName) => {
    expect(getFirstName(fullName)).toBe(expectedName);
  });
});
