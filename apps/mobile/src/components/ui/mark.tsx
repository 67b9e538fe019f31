import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import shape from './mark-shape.json';

/** Defray's mark: a D with the torn edge of a receipt. `npm run icons` draws the app's icons from the same shape. */
export function Mark({ size }: { size: number }) {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox={`0 0 ${shape.size} ${shape.size}`}>
        <Rect width={shape.size} height={shape.size} rx={shape.corner} fill={shape.ground} />
        <Path d={shape.outline + shape.lines} fill={shape.paper} fillRule="evenodd" />
      </Svg>
    </View>
  );
}
