import type { ReactNode } from 'react';
import { Circle, Ellipse, Path } from 'react-native-svg';

import { FOX_COLORS } from '@/constants/fox-colors';

import { Mirrored, Stroke } from './svg-shapes';

const { cheek, fur, furDark, furLight, innerEar, tongue, white } = FOX_COLORS;

const CLOSED_MOUTH = <Stroke d="M111 119q4.5 5 9 0q4.5 5 9 0" color={furDark} width={2.2} />;

const FACES = {
  awake: (
    <>
      <Mirrored>
        <Ellipse cx={96} cy={97} rx={5.4} ry={6.8} fill={furDark} />
      </Mirrored>
      <Circle cx={98} cy={94.4} r={2} fill={white} />
      <Circle cx={146} cy={94.4} r={2} fill={white} />
      {CLOSED_MOUTH}
    </>
  ),
  happy: (
    <>
      <Mirrored>
        <Stroke d="M88 99q8-11 16 0" color={furDark} width={3.6} />
      </Mirrored>
      <Path d="M111 118q9 3 18 0q-1 11-9 11t-9-11z" fill={furDark} />
      <Path d="M115 126q5-4 10 0q-2 3-5 3t-5-3z" fill={tongue} />
    </>
  ),
  asleep: (
    <>
      <Mirrored>
        <Stroke d="M88 96q8 8 16 0" color={furDark} width={3.4} />
      </Mirrored>
      {CLOSED_MOUTH}
    </>
  ),
};

export function FoxHead({ face }: { face: keyof typeof FACES }): ReactNode {
  return (
    <>
      <Mirrored>
        <Path d="M66 78C56 56 56 32 63 16c1-2 4-3 6-2c18 7 34 21 41 38z" fill={fur} />
        <Path d="M73 66c-5-12-6-25-3-36c11 6 20 15 25 25z" fill={innerEar} />
        <Path
          d="M59 34c0-7 2-13 4-18c1-2 4-3 6-2c6 2 11 5 16 9c-6 0-11 1-15 4c-4 1-8 4-11 7z"
          fill={furDark}
        />
      </Mirrored>
      <Path
        d="M120 44c32 0 54 18 59 44c2 7 7 12 14 15c-10 20-41 33-73 33s-63-13-73-33c7-3 12-8 14-15c5-26 27-44 59-44z"
        fill={fur}
      />
      <Path
        d="M47 103c12-1 20-6 28-12c13-11 29-9 35 6c2 6 5 11 10 11s8-5 10-11c6-15 22-17 35-6c8 6 16 11 28 12c-10 20-41 33-73 33s-63-13-73-33z"
        fill={furLight}
      />
      <Mirrored>
        <Ellipse cx={82} cy={111} rx={8} ry={5} fill={cheek} opacity={0.55} />
        <Ellipse cx={97} cy={74} rx={5} ry={3} fill={furLight} transform="rotate(-12 97 74)" />
      </Mirrored>
      <Path d="M112 108q8-4 16 0q0 8-8 10q-8-2-8-10z" fill={furDark} />
      {FACES[face]}
    </>
  );
}
