import { buildCatalogueBook } from '@dev/server/sample-catalogue';
import { buildBook } from '@test/builders/book';
import { buildSeries, buildVolume } from '@test/builders/journal';

import { listMissingVolumes } from '../missing-volumes';

const SERIES = buildSeries({ totalVolumes: 3 });
const SECOND_VOLUME = buildCatalogueBook({
  title: 'The Tombs of Atuan',
  authors: ['Ursula Le Guin'],
  seriesNumber: 2,
});

it('fills gaps from the catalogue and numbers the rest', () => {
  expect(listMissingVolumes(SERIES, [buildVolume(1)], [SECOND_VOLUME])).toMatchObject([
    { title: 'The Tombs of Atuan' },
    { title: 'Earthsea Cycle, Book 3' },
  ]);
});

it('omits a volume that the library has outside the series', () => {
  const unlinkedBook = buildBook({ title: SECOND_VOLUME.title, authors: SECOND_VOLUME.authors });

  expect(listMissingVolumes(SERIES, [buildVolume(1), unlinkedBook], [SECOND_VOLUME])).toMatchObject(
    [{ seriesNumber: 3 }],
  );
});

it("ignores another author's series of the same name", () => {
  const unrelatedVolume = { ...SECOND_VOLUME, authors: ['N. Okoye'], seriesNumber: 9 };

  expect(listMissingVolumes(buildSeries(), [buildVolume(1)], [unrelatedVolume])).toEqual([]);
});
