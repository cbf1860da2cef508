import {en} from './en';
import {id} from './id';

function listPlaceholders(strings: object, prefix = '') {
  return Object.entries(strings).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [...new Set(value.match(/{{\w+}}/g))]
          .filter(name => name !== '{{count}}')
          .map(name => `${prefix}${key} ${name}`)
      : listPlaceholders(value, `${prefix}${key}.`),
  );
}

test('Indonesian has the same placeholders as English', () => {
  expect(listPlaceholders(id).sort()).toEqual(listPlaceholders(en).sort());
});
