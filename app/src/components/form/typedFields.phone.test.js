import * as v from 'valibot';
import { collectionFields, profileFields } from '@andon/core/records/schemas';
import { typedAmount } from './typedFields';

test('every stored number, typed wrongly, gets a message with its limits', () => {
  const numbers = [profileFields, ...Object.values(collectionFields)]
    .flatMap(Object.values)
    .filter((schema) => (schema.wrapped ?? schema).type === 'number');
  expect(numbers.length).toBeGreaterThan(30);
  for (const schema of numbers) {
    for (const text of ['', 'abc', '-1000', '9'.repeat(20)]) {
      const { issues } = v.safeParse(typedAmount(schema), text);
      expect(issues[0].message).toMatch(/^Enter a .* from -?[\d,]+ to [\d,]+\.$/);
    }
  }
});
