import type { PropsWithChildren, ReactNode } from 'react';
import { G, Path } from 'react-native-svg';

/** Draws `children` and their reflection across the centre of the 240-unit canvas. */
export function Mirrored({ children }: PropsWithChildren): ReactNode {
  return (
    <>
      {children}
      <G transform="translate(240 0) scale(-1 1)">{children}</G>
    </>
  );
}

export function Stroke({
  d,
  color,
  width,
}: {
  d: string;
  color: string;
  width: number;
}): ReactNode {
  return (
    <Path
      d={d}
      fill="none"
      stroke={color}
      strokeWidth={width}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
}
