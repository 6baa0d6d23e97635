import Svg, { Circle, G, Path, Polygon } from 'react-native-svg';

const INK = '#10282D';
const GOLD = '#F7BE4B';
const WHITE = '#FFFFFF';

const FACETS = [
  ['34,112 8,150 46,164', '#D9821B'],
  ['166,112 192,150 154,164', '#C06F12'],
  ['100,56 54,68 32,112 44,164 100,192', GOLD],
  ['100,56 146,68 168,112 156,164 100,192', '#EDA62F'],
  ['32,112 66,142 44,164', '#EDA62F'],
  ['168,112 134,142 156,164', '#DE9220'],
  ['100,128 66,142 44,164 100,192', '#FFF4DC'],
  ['100,128 134,142 156,164 100,192', '#F5E2BA'],
  ['100,112 85,125 100,146', '#E8663C'],
  ['100,112 115,125 100,146', '#C94B26'],
  ['58,46 100,56 100,80 54,70', '#0F3C44'],
  ['142,46 100,56 100,80 146,70', '#0A2D34'],
  ['100,10 22,38 100,62', '#17939F'],
  ['100,10 178,38 100,62', '#107C88'],
  ['168,62 160,88 176,88', '#E8663C'],
];

// An open eye is [eye x, pupil x, pupil y]. `strokes` draws closed eyes and eyebrows.
const MOODS = {
  calm: {
    openEyes: [
      [74, 75, 109],
      [126, 125, 109],
    ],
  },
  glad: { openEyes: [], strokes: 'M64 112 q10 -15 20 0 M116 112 q10 -15 20 0' },
  wink: { openEyes: [[74, 75, 109]], strokes: 'M116 112 q10 -15 20 0' },
  thinking: {
    openEyes: [
      [74, 78, 105],
      [126, 130, 105],
    ],
  },
  worried: {
    openEyes: [
      [74, 75, 110],
      [126, 125, 110],
    ],
    strokes: 'M62 93 L82 87 M138 93 L118 87',
  },
  asleep: { openEyes: [], strokes: 'M64 106 q10 12 20 0 M116 106 q10 12 20 0' },
};

export function Pip({ mood = 'calm', size }) {
  const { openEyes, strokes } = MOODS[mood];
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 200 200">
      {FACETS.map(([points, fill]) => (
        <Polygon key={points} points={points} fill={fill} />
      ))}
      <Path
        d="M100 36 L166 42 L168 64"
        fill="none"
        stroke={GOLD}
        strokeWidth={3.5}
        strokeLinejoin="round"
      />
      <Circle cx={100} cy={36} r={4.5} fill={GOLD} />
      {openEyes.map(([eyeX, pupilX, pupilY]) => (
        <G key={eyeX}>
          <Circle cx={eyeX} cy={108} r={12} fill={WHITE} />
          <Circle cx={pupilX} cy={pupilY} r={7} fill={INK} />
          <Circle cx={pupilX + 2.5} cy={pupilY - 3} r={2.2} fill={WHITE} />
        </G>
      ))}
      {strokes && (
        <Path d={strokes} fill="none" stroke={INK} strokeWidth={5} strokeLinecap="round" />
      )}
    </Svg>
  );
}
