import {getNumberFormat} from './decimal';

afterEach(() => jest.restoreAllMocks());

test('a malformed locale formats as English', () => {
  expect(getNumberFormat('id_ID', {}).format(1234.5)).toBe('1,234.5');
});

test('digits are Latin on an engine that ignores numberingSystem', () => {
  const {NumberFormat} = Intl;
  jest
    .spyOn(Intl, 'NumberFormat')
    .mockImplementation(
      (locale, options) => new NumberFormat(locale, {...options, numberingSystem: undefined}),
    );

  expect(getNumberFormat('bn-BD', {}).format(1234.5)).toBe('1,234.5');
});
