// Every shape inherits its fill and stroke colour, and a stroke width of 0.

import type { ReactNode } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';

import type { ShelfThemeId } from '@/constants/shelf-themes';

const LEAF_PATH = 'M0 0q5-5 12 0q-7 5-12 0z';
const PETAL_PATH = 'M0-1c-5-3-4-8-1-9l1 1.5l1-1.5c3 1 4 6-1 9z';
const STAR_PATH = 'M0-7q1 6 7 7q-6 1-7 7q-1-6-7-7q6-1 7-7z';

function renderCopies(path: string, transforms: string[]): ReactNode {
  return transforms.map((transform) => <Path key={transform} d={path} transform={transform} />);
}

function renderFlower(transform: string): ReactNode {
  const angles = [0, 72, 144, 216, 288];
  return renderCopies(
    PETAL_PATH,
    angles.map((angle) => `${transform} rotate(${angle})`),
  );
}

function renderFern(transform: string): ReactNode {
  const leafTransforms = [0, 9, 18, 27].flatMap((y) =>
    [-35, -145].map((angle) => `translate(0 ${y}) rotate(${angle})`),
  );
  return (
    <G transform={transform}>
      <Path d="M0 0v36" strokeWidth={1.2} />
      {renderCopies(LEAF_PATH, ['rotate(-90)', ...leafTransforms])}
    </G>
  );
}

interface PatternTile {
  width: number;
  height: number;
  shapes: ReactNode;
}

/** The tile that repeats across a theme's backdrop. */
export const PATTERN_TILES: Record<ShelfThemeId, PatternTile | null> = {
  oak: null,
  library: {
    width: 48,
    height: 56,
    shapes: (
      <>
        <Path d="M2 0v56M7 0v56" strokeWidth={1.2} />
        <Path d="M28.5 17q2 8 7 11q-5 3-7 11q-2-8-7-11q5-3 7-11z" />
      </>
    ),
  },
  greenhouse: {
    width: 104,
    height: 116,
    shapes: (
      <>
        {renderFern('translate(34 16) rotate(24)')}
        {renderFern('translate(72 74) rotate(-28)')}
      </>
    ),
  },
  seaside: {
    width: 48,
    height: 26,
    shapes: <Path d="M0 13q12-10 24 0t24 0" fill="none" strokeWidth={2} />,
  },
  starlight: {
    width: 130,
    height: 130,
    shapes: (
      <>
        {renderCopies(STAR_PATH, [
          'translate(14 24)',
          'translate(88 52) scale(1.4)',
          'translate(44 102) scale(0.8)',
        ])}
        <Path
          d="M56 14h.1M118 16h.1M46 58h.1M10 78h.1M82 112h.1M116 92h.1"
          strokeWidth={3}
          strokeLinecap="round"
        />
      </>
    ),
  },
  blossom: {
    width: 110,
    height: 110,
    shapes: (
      <>
        {renderFlower('translate(20 24) scale(1.3)')}
        {renderFlower('translate(76 78) rotate(30)')}
        {renderCopies(PETAL_PATH, ['translate(74 28) rotate(60)', 'translate(28 88) rotate(-50)'])}
      </>
    ),
  },
  loft: {
    width: 64,
    height: 48,
    shapes: <Path d="M0 1.5h64M0 25.5h64M16 1v24M48 25v24" strokeWidth={2.5} />,
  },
  deco: {
    width: 56,
    height: 56,
    shapes: (
      <Path
        d="M0 28a28 28 0 0 1 56 0M0 28a28 28 0 0 1 28 28a28 28 0 0 1 28-28M28 56V0M28 56Q27 24 13 4.4M28 56Q29 24 43 4.4"
        fill="none"
        strokeWidth={1.1}
      />
    ),
  },
};

/** The canvas of an ornament. Its origin is the top left corner of the board. */
export const ORNAMENT_BOUNDS = { x: -16, y: -24, width: 48, height: 72 };

/** The ornament at the left end of a board. The right end mirrors it. */
export const ORNAMENTS: Record<ShelfThemeId, ReactNode> = {
  oak: null,
  library: <Path d="M-1-1h7v17h-7zM-1 17h11q-1 6-6 8q-2 2-2 8h-3z" />,
  greenhouse: (
    <>
      <Path d="M3-12q-9 10-3 24t-3 24" fill="none" strokeWidth={1.4} />
      {renderCopies(LEAF_PATH, [
        'translate(3 -11) rotate(-110)',
        'translate(-2 -2) rotate(-160)',
        'translate(-2 3) rotate(10)',
        'translate(0 12) rotate(150)',
        'translate(2 18) rotate(55)',
        'translate(1 26) rotate(160)',
        'translate(-2 34) rotate(100)',
      ])}
    </>
  ),
  seaside: (
    <Path
      d="M13 0l-2 13M18 0l-2 13M8 0l-2 13q-6 6-3 16"
      fill="none"
      strokeWidth={3.2}
      strokeLinecap="round"
    />
  ),
  starlight: (
    <>
      <Path d="M2 7v14" strokeWidth={1} />
      <Path d={STAR_PATH} transform="translate(2 26) scale(1.1)" />
    </>
  ),
  blossom: (
    <>
      {renderFlower('translate(1 4) scale(1.15)')}
      {renderFlower('translate(-4 22) rotate(30) scale(0.65)')}
    </>
  ),
  loft: (
    <>
      <Rect x={-2} y={-20} width={5} height={50} rx={1} />
      <Path d="M1 22l13-14" strokeWidth={2.5} />
      <Circle cx={0.5} cy={-19} r={4} />
      <Circle cx={0.5} cy={30} r={4} />
    </>
  ),
  deco: <Path d="M-5-18h3v42h-3zM-1-11h3v30h-3zM3-4h3v19h-3z" />,
};
