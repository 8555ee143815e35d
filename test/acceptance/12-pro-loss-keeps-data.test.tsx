import { screen } from '@testing-library/react-native';

import { MS_PER_DAY } from '@/domain/local-date';
import { buildBook, buildQuote } from '@test/builders/book';
import { buildGoal } from '@test/builders/stats';
import { renderApp } from '@test/render-app';
import { pressButton, pressControl, selectTab } from '@test/user-actions';

const quote = buildQuote();
const proCard = {
  id: 'card-1',
  quoteId: quote.id,
  templateId: 'dusk',
  aspectRatio: 'portrait',
  excerptText: null,
  createdAt: quote.createdAt,
} as const;

describe.each([1, 31])(
  '%d days after the last confirmation, with the check refused',
  (dayCount) => {
    async function launchAfterRefusal() {
      const app = await renderApp({
        isPro: true,
        books: [buildBook({ quotes: [quote], quoteCards: [proCard] })],
        goals: [buildGoal(), buildGoal({ type: 'pages', target: 9000 })],
      });
      app.services.billing.setOutcome('notOwned');
      await app.restartApp(dayCount * MS_PER_DAY);
      return app;
    }

    it('shows both goals', async () => {
      await launchAfterRefusal();

      await selectTab('Log');

      expect(screen.getAllByRole('button', { name: /^Goal: / })).toHaveLength(2);
    });

    it('still shows and shares the saved Pro card', async () => {
      const { services } = await launchAfterRefusal();
      await selectTab('Quotes');
      await pressButton('Saved cards');

      await pressButton('Dusk card from Salt Roads');
      await pressButton('Share');

      expect(services.shareSheet.sharedImages).toHaveLength(1);
    });

    it('does not create a new Pro card', async () => {
      const { readLibrary } = await launchAfterRefusal();
      await selectTab('Quotes');
      await pressButton('Make a card');
      await pressControl('radio', 'Fern');

      await pressButton('Save');

      expect(screen.getByRole('button', { name: 'Restore purchase' })).toBeOnTheScreen();
      expect(readLibrary().books).toMatchObject([{ quoteCards: [proCard] }]);
    });
  },
);
