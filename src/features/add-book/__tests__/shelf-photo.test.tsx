import { screen } from '@testing-library/react-native';

import { buildBook } from '@test/builders/book';
import { refundPro, setOnline } from '@test/device-events';
import { openAddBook } from '@test/journeys/add-book';
import { UNKNOWN_ISBN } from '@test/sample-isbns';
import { fillField, pressAsyncButton, pressButton, pressControl } from '@test/user-actions';

async function openShelfPhoto(options = {}) {
  const app = await openAddBook('Search', { isPro: true, ...options });
  await pressAsyncButton('Photograph a shelf');
  return app;
}

async function photographSpines(lines: string[], options = {}) {
  const app = await openShelfPhoto(options);
  app.services.textRecognizer.lines = lines;
  await pressAsyncButton('Take a photo');
  return app;
}

describe('access', () => {
  it('shows a free reader the paywall', async () => {
    await openShelfPhoto({ isPro: false });

    expect(await screen.findByRole('button', { name: /^Unlock Pro/ })).toBeOnTheScreen();
  });

  it('gives the reason during the grace period', async () => {
    const { services } = await openAddBook('Search', { isPro: true });
    await refundPro(services);

    await pressAsyncButton('Photograph a shelf');

    expect(screen.getByText(/The store no longer lists it/)).toBeOnTheScreen();
  });
});

describe('the photo', () => {
  it('yields the titles of spines in both text directions', async () => {
    const { services } = await openShelfPhoto();
    services.textRecognizer.lines = ['PENGUIN', '£8.99'];
    services.textRecognizer.linesByUri.set('file:///cache/photo.jpg#rotated-270', ['SALT ROADS']);
    services.textRecognizer.linesByUri.set('file:///cache/photo.jpg#rotated-90', ['Tehanu']);

    await pressAsyncButton('Take a photo');

    const titles = screen.getAllByLabelText(/^Title \d/).map((input) => input.props.value);
    expect(titles).toEqual(['Salt Roads', 'Tehanu']);
  });

  it.each([
    ['permissionDenied', 'Open settings'],
    ['cancelled', 'A whole shelf at once'],
  ] as const)('handles the result %s', async (status, expectedText) => {
    const { services } = await openShelfPhoto();
    services.photos.result = { status };

    await pressAsyncButton('Take a photo');

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('shows a notice when it has no text', async () => {
    await photographSpines([]);

    expect(screen.getByText('No titles found')).toBeOnTheScreen();
  });

  it('shows an error when recognition fails', async () => {
    const { services } = await openShelfPhoto();
    jest.spyOn(services.textRecognizer, 'recognizeLines').mockRejectedValue(new Error('Failed'));

    await pressAsyncButton('Choose a photo');

    expect(screen.getByText("That photo couldn't be read")).toBeOnTheScreen();
  });
});

describe('the titles', () => {
  it('are searched as edited, without the unchecked ones', async () => {
    const { services } = await photographSpines(['Sa1t Roads', 'Tehanu']);
    await fillField('Title 1', 'Salt Roads');
    await pressControl('checkbox', 'Include Tehanu');

    await pressAsyncButton('Add 1 title');

    expect(services.server.requests).toMatchObject([{ query: { q: 'Salt Roads' } }]);
  });

  it('are searched once the phone reconnects', async () => {
    const { services } = await photographSpines(['Salt Roads']);
    await setOnline(services, false);
    await pressAsyncButton('Add 1 title');

    await setOnline(services, true);

    expect(screen.getByRole('checkbox', { name: 'Salt Roads by N. Okoye' })).toBeChecked();
  });

  it('are searched again with Retry', async () => {
    const { services } = await photographSpines(['Salt Roads']);
    services.server.rejectNextRequest(503, 'service_unavailable');
    await pressAsyncButton('Add 1 title');

    await pressAsyncButton('Retry');

    expect(screen.getByRole('checkbox', { name: 'Salt Roads by N. Okoye' })).toBeChecked();
  });
});

describe('the matches', () => {
  it('are added only when confirmed', async () => {
    const { readLibrary } = await photographSpines(['Salt Roads', 'Tehanu']);
    await pressAsyncButton('Add 2 titles');
    await pressControl('checkbox', 'Salt Roads by N. Okoye');

    await pressButton('Add 1 book');

    expect(readLibrary().books).toMatchObject([{ title: 'Tehanu', source: 'photo' }]);
  });

  it("start unchecked for a spine that shows only an author's name", async () => {
    await photographSpines(['Le Guin']);

    await pressAsyncButton('Add 1 title');

    expect(screen.getByRole('checkbox', { name: /^A Wizard of Earthsea/ })).not.toBeChecked();
  });

  it('can be changed to another result', async () => {
    await photographSpines(['Le Guin']);
    await pressAsyncButton('Add 1 title');
    await pressButton('Change the match for Le Guin');

    await pressControl('radio', /^Tehanu/);

    expect(screen.getByRole('checkbox', { name: /^Tehanu/ })).toBeChecked();
  });

  it('exclude a book that is in the library in another edition', async () => {
    const books = [buildBook({ isbn13: UNKNOWN_ISBN })];
    await photographSpines(['Salt Roads', 'Tehanu'], { books });

    await pressAsyncButton('Add 2 titles');

    expect(screen.getByText('In library')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Add 1 book' })).toBeOnTheScreen();
  });

  it('ask before Done drops an unmatched title', async () => {
    await photographSpines(['Harbour Lights']);
    await pressAsyncButton('Add 1 title');

    await pressButton('Done');

    expect(screen.getByText('Skip 1 title?')).toBeOnTheScreen();
  });

  it('leave an unmatched title to complete manually', async () => {
    const { readLibrary } = await photographSpines(['Salt Roads', 'Harbour Lights']);
    await pressAsyncButton('Add 2 titles');
    await pressButton('Add 1 book');
    await pressButton('Add details for Harbour Lights');

    await pressAsyncButton('Save');

    expect(readLibrary().books).toMatchObject([
      { title: 'Salt Roads' },
      { title: 'Harbour Lights' },
    ]);
    expect(screen.getByText("That's the whole shelf")).toBeOnTheScreen();
  });
});
