import Svg, { Circle, Path } from 'react-native-svg';
import { COLORS } from '../../theme';
import { MARK } from '../../theme/mark';

export function AppMark({ size }) {
  return (
    <Svg width={size} height={size} viewBox={`0 0 ${MARK.size} ${MARK.size}`} aria-hidden>
      <Path
        d={MARK.bracketsPath}
        fill="none"
        stroke={COLORS.accent}
        strokeWidth={MARK.bracketsWidth}
        strokeLinecap="round"
      />
      <Circle {...MARK.disc} fill={MARK.discColor} />
      {MARK.craters.map(crater => (
        <Circle key={crater.cx} {...crater} fill={MARK.craterColor} />
      ))}
    </Svg>
  );
}
