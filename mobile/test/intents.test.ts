import { intentOf } from '../src/api/intents';

test('a pause whose reply was lost keeps its key, until that biller is resumed', () => {
  const water = { body: { billerName: 'City Water', category: 'water' } };
  const power = { body: { billerName: 'City Power', category: 'electricity' } };
  const { key } = intentOf('pauseBiller', water);

  intentOf('resumeBiller', power).fulfil();
  expect(intentOf('pauseBiller', water).key).toBe(key);

  intentOf('resumeBiller', water).fulfil();
  expect(intentOf('pauseBiller', water).key).not.toBe(key);
});
