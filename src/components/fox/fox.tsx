import type { ReactNode } from 'react';
import Svg from 'react-native-svg';

import { FoxHead } from './fox-head';
import { CelebratingFox, ReadingFox, SearchingFox, SleepingFox } from './fox-poses';

const POSES = {
  /** Empty states and the timer. */
  reading: <ReadingFox />,
  /** A finish, a badge and Pro. */
  celebrating: <CelebratingFox />,
  /** No results and permissions. */
  searching: <SearchingFox />,
  /** Offline, paused and revoked. */
  sleeping: <SleepingFox />,
  /** The logo. */
  head: <FoxHead face="awake" />,
};

export type FoxPose = keyof typeof POSES;

export function Fox({ pose, size }: { pose: FoxPose; size: number }): ReactNode {
  const viewBox = pose === 'head' ? '40 -4 160 160' : '0 0 240 240';
  return (
    <Svg aria-hidden width={size} height={size} viewBox={viewBox}>
      {POSES[pose]}
    </Svg>
  );
}
