import { Circle, G, Path } from 'react-native-svg';

import { ochre, palettes } from '@/theme';

type Props = {
  transform: string;
  /** Of bill and legs, which must show against the ground. */ bare: string;
};

/** A small perched bird facing right, in a square of 100, with its feet at y = 84. */
export function Songbird({ transform, bare }: Props) {
  return (
    <G transform={transform}>
      <Path d="M49 68L53 84M58 66L62 83" stroke={bare} strokeWidth={1.8} strokeLinecap="round" />
      <Path d="M76 21L90 25.5L77 29Z" fill={bare} />
      <Path d="M32 52L1 73Q2 78 7 78L38 64Z" fill={ochre[500]} />
      <Path
        d="M78 22C74 11 58 9 51 20C47 27 44 33 36 42C31 48 26 54 20 61L31 67C48 74 68 68 76 52C81 42 80 31 78 22Z"
        fill={ochre[400]}
      />
      <Path d="M26 64L31 67C48 74 68 68 76 52L58 42Z" fill={ochre[50]} />
      <Path
        d="M78.8 26C80.4 35 80.4 43.5 76 52C74.4 55.2 72.4 58 70 60.4C61 56 57 46 60 35C62 27 70 30 78.8 26Z"
        fill={palettes.day.gold}
      />
      <Path d="M55 35C64 41 60 55 46 60C37 63 27 64 18 64C30 53 41 33 55 35Z" fill={ochre[600]} />
      <Path
        d="M52 44C47 52 39 57 30 60M46 43C42 49 38 52 34 55"
        fill="none"
        stroke={ochre[300]}
        strokeWidth={1.3}
        strokeLinecap="round"
      />
      <Circle cx={68} cy={22} r={2.7} fill={ochre[900]} />
      <Circle cx={68.9} cy={21.1} r={0.9} fill="white" />
    </G>
  );
}
