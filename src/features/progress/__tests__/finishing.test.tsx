import { fireEventAsync, screen } from '@testing-library/react-native';

import { buildReadingBook } from '@test/builders/reading';
import { logPage, renderLogTab } from '@test/journeys/reading';
import { openJournal } from '@test/journeys/shelf';
import { renderApp } from '@test/render-app';
import { pressButton } from '@test/user-actions';

const books = [buildReadingBook({ '2026-10-08': 300 })];
const longBook = buildReadingBook({ '2026-10-08': 990 }, { pageCount: 1200 });

describe('at the last page', () => {
  it('keeps the session and the status when the offer is declined', async () => {
    const { readBook } = await renderLogTab({ books });
    await logPage(320);

    await pressButton('Not yet');

    expect(readBook()).toMatchObject({ status: 'reading', sessions: [{}, { endPage: 320 }] });
  });

  it('can be finished from the Log tab after the offer is declined', async () => {
    const { readBook } = await renderLogTab({ books });
    await logPage(320);
    await pressButton('Not yet');

    await pressButton('Mark finished: Salt Roads');

    expect(readBook()?.status).toBe('finished');
  });

  it('saves a rating from the celebration', async () => {
    const { readBook } = await renderLogTab({ books });
    await logPage(320);
    await pressButton('Mark finished');

    await fireEventAsync(screen.getByLabelText('Rating'), 'accessibilityAction', {
      nativeEvent: { actionName: 'increment' },
    });

    expect(readBook()?.rating).toBe(0.5);
  });

  it('closes the celebration when the finish is undone', async () => {
    await renderLogTab({ books });
    await logPage(320);
    await pressButton('Mark finished');

    await pressButton('Undo');

    expect(screen.getByRole('heading', { name: 'Log' })).toBeOnTheScreen();
  });

  it('celebrates the badges of the last session and the finish together', async () => {
    await renderLogTab({ books: [longBook] });
    await logPage(1200);

    await pressButton('Mark finished');

    expect(screen.getAllByText('Badge earned')).toHaveLength(2);
  });
});

describe('with pages left', () => {
  it('finishes without logging when the last session is dated after today', async () => {
    const { readLibrary } = await renderApp({ books: [buildReadingBook({ '2026-10-10': 150 })] });
    await openJournal('Salt Roads');
    await pressButton('Status: Reading');
    await pressButton('Finished');

    await pressButton('Mark finished');

    expect(readLibrary().books).toMatchObject([
      { status: 'finished', sessions: [{ endPage: 150 }] },
    ]);
  });

  it.each([
    ['Log 20 pages and finish', [{ endPage: 300 }, { endPage: 320 }]],
    ['Finish without logging', [{ endPage: 300 }]],
  ])('finishes with "%s"', async (buttonLabel, expectedSessions) => {
    const { readLibrary } = await renderApp({ books });
    await openJournal('Salt Roads');
    await pressButton('Status: Reading');
    await pressButton('Finished');

    await pressButton(buttonLabel);

    expect(readLibrary().books).toMatchObject([{ status: 'finished', sessions: expectedSessions }]);
  });
});

describe('a badge earned by a session', () => {
  it('is celebrated', async () => {
    await renderLogTab({ books: [longBook] });

    await logPage(1000);

    expect(screen.getByRole('heading', { name: '1,000 pages' })).toBeOnTheScreen();
  });

  it('is removed by Undo', async () => {
    const { readLibrary } = await renderLogTab({ books: [longBook] });
    await logPage(1000);

    await pressButton('Undo');

    expect(readLibrary().badges).toEqual([]);
  });
});
