import { type ReactElement, useId } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Defs, G, Path, RadialGradient, Rect, Stop, Text } from 'react-native-svg';

// Resembles an EAN-13 symbol; 1 is a bar.
const BARCODE_MODULES =
  '10101110110001001010011100011010100111000110101010111001011100101110010111001011001101000100101';
const BARS_PATH = Array.from(BARCODE_MODULES.matchAll(/1+/g))
  .map((bar) => `M${119 + bar.index * 1.6} 262h${bar[0].length * 1.6}v62h-${bar[0].length * 1.6}z`)
  .join('');
const BLURB_PATH = 'M92 92h150M92 126h206M92 144h194M92 162h204M92 180h182M92 198h116';

/** The back cover of a book on a dark table. */
export function CameraScene(): ReactElement {
  const gradientId = useId();
  return (
    <Svg
      aria-hidden
      width="100%"
      height="100%"
      viewBox="0 0 390 600"
      preserveAspectRatio="xMidYMid slice"
      style={StyleSheet.absoluteFill}
    >
      <Defs>
        <RadialGradient id={gradientId} cx="50%" cy="50%" r="70%">
          <Stop offset="0.25" stopColor="#000000" stopOpacity={0} />
          <Stop offset="1" stopColor="#000000" stopOpacity={0.8} />
        </RadialGradient>
      </Defs>
      <Rect width={390} height={600} fill="#2b2420" />
      <G transform="rotate(-3 195 300)">
        <Rect x={66} y={48} width={276} height={356} rx={8} fill="#120e0c" />
        <Rect x={57} y={36} width={276} height={356} rx={6} fill="#173f4b" />
        <Path d={BLURB_PATH} stroke="#456670" strokeWidth={6} strokeLinecap="round" />
        <Rect x={103} y={251} width={184} height={98} rx={4} fill="#ece7dc" />
        <Path d={BARS_PATH} fill="#17140f" />
        <Text x={195} y={341} fontSize={14} fontFamily="monospace" textAnchor="middle">
          9 780000 000017
        </Text>
      </G>
      <Rect width={390} height={600} fill={`url(#${gradientId})`} />
    </Svg>
  );
}
