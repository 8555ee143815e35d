import { buildBook } from '@test/builders/book';
import { buildLoan } from '@test/builders/journal';

import { suggestBorrowers } from '../loan-form';
import { listBorrowers } from '../loans';

it('lists each borrower once, most recent first', () => {
  const books = [
    buildBook({ loans: [buildLoan({ borrower: 'mum', lentAt: '2026-01-01' })] }),
    buildBook({ loans: [buildLoan({ borrower: 'Mum', lentAt: '2026-03-01' })] }),
    buildBook({ loans: [buildLoan({ borrower: 'Dad', lentAt: '2026-02-01' })] }),
  ];

  expect(listBorrowers(books)).toEqual(['Mum', 'Dad']);
});

it('suggests borrowers ignoring case and accents', () => {
  expect(suggestBorrowers(['Mum', 'Café club'], 'CAFE')).toEqual(['Café club']);
});
