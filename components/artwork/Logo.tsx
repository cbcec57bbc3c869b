import Svg, { G, Path, Rect } from 'react-native-svg';

const COCOA = '#4B3A34';
const APRICOT = '#F4A261';
const ORANGE = '#E0773A';
const CREAM = '#FFF8EE';

export function Logo({ size }: { size: number }) {
  return (
    <Svg width={size} height={size} viewBox="0 0 120 120" aria-hidden>
      <Rect width={120} height={120} rx={27} fill={COCOA} />
      <Rect x={19} y={28} width={43} height={11} rx={3} fill={APRICOT} />
      <Path d="M21 42h39v37a3 3 0 0 1-3 3H24a3 3 0 0 1-3-3z" fill={APRICOT} />
      <Rect x={67} y={41} width={32} height={17} rx={3} fill={ORANGE} />
      <Rect x={63.5} y={61} width={35.5} height={21} rx={3} fill={CREAM} />
      <Rect x={14} y={85} width={92} height={8} rx={4} fill={CREAM} />
      <G fill={COCOA}>
        <Rect x={32.5} y={50} width={16} height={5} rx={2.5} />
        <Rect x={77} y={46} width={12} height={4.5} rx={2.25} />
        <Rect x={75} y={67} width={12.5} height={4.5} rx={2.25} />
      </G>
    </Svg>
  );
}
