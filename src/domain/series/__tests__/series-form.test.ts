import { buildSeries } from '@test/builders/journal';

import { createSeriesFormSchema } from '../series-form';

const schema = createSeriesFormSchema([buildSeries()]);

it.each(['0', '501', '2.5', '-1', 'six'])('rejects totalVolumes "%s"', (totalVolumes) => {
  expect(schema.safeParse({ name: 'Tide Cycle', totalVolumes }).error?.issues[0]?.message).toBe(
    'Enter a whole number from 1 to 500.',
  );
});

it('parses an empty totalVolumes as null', () => {
  expect(schema.parse({ name: 'Tide Cycle', totalVolumes: ' ' }).totalVolumes).toBeNull();
});

it("rejects another series' name, ignoring case", () => {
  expect(schema.safeParse({ name: 'earthsea cycle', totalVolumes: '' }).success).toBe(false);
});
