import type { Page } from '@playwright/test';

import { COVER_PALETTES } from '@/constants/cover-colors';

import { chooseFile } from './user-actions';

export const SPINE_LINES = [
  'THE HOBBIT',
  'JANE EYRE',
  'A WIZARD OF EARTHSEA',
  'THE LANTERN KEEPERS',
  'PIRANESI',
  'AGATHA CHRISTIE',
  'PENGUIN CLASSICS',
  'CIRCE',
];

function drawSpine(text: string, index: number) {
  const { background, foreground } = COVER_PALETTES[index] ?? COVER_PALETTES[0];
  return `<g transform="translate(${24 + index * 144})">
    <rect y="${90 + (index % 3) * 40}" width="138" height="800" rx="10" fill="${background}"/>
    <text transform="translate(56 470) rotate(90)" text-anchor="middle" font-family="serif"
      font-size="36" fill="${foreground}">${text}</text>
  </g>`;
}

/** Presses "Choose a photo" and picks a drawing of book spines. */
export async function chooseSpinePhoto(page: Page) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="900">
    <rect width="1200" height="900" fill="#2b2420"/>
    ${SPINE_LINES.map(drawSpine).join('')}
    <rect y="830" width="1200" height="70" fill="#cfae82"/>
  </svg>`;
  await chooseFile(page, 'Choose a photo', {
    name: 'shelf.svg',
    mimeType: 'image/svg+xml',
    buffer: Buffer.from(svg),
  });
}
