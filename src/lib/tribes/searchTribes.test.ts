import { TRIBES } from '@test/factories/apiFixtures';

import { searchTribes } from './searchTribes';

it.each(['عتيبه', 'قبيلة عتيبة', 'العتيبي', 'العتيبية', 'OTAIBAH', 'Al-Otaibi', 'al otaibi tribe'])(
  'finds عتيبة for "%s"',
  (query) => {
    expect(searchTribes(TRIBES, query, 'ar').map(({ id }) => id)).toEqual(['sa-otaibah']);
  },
);
