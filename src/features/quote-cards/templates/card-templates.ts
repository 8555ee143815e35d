import { ARCHIVE_TEMPLATE } from './archive-template';
import type { CardTemplate } from './card-template';
import { DUSK_TEMPLATE } from './dusk-template';
import { FERN_TEMPLATE } from './fern-template';
import { INK_TEMPLATE } from './ink-template';
import { JACKET_TEMPLATE } from './jacket-template';
import { PAPER_TEMPLATE } from './paper-template';
import { POSTER_TEMPLATE } from './poster-template';
import { TIDE_TEMPLATE } from './tide-template';

export const DEFAULT_CARD_TEMPLATE = TIDE_TEMPLATE;

export const CARD_TEMPLATES = [
  PAPER_TEMPLATE,
  TIDE_TEMPLATE,
  INK_TEMPLATE,
  DUSK_TEMPLATE,
  FERN_TEMPLATE,
  ARCHIVE_TEMPLATE,
  JACKET_TEMPLATE,
  POSTER_TEMPLATE,
];

export function getCardTemplate(templateId: string): CardTemplate {
  return CARD_TEMPLATES.find(({ id }) => id === templateId) ?? DEFAULT_CARD_TEMPLATE;
}
