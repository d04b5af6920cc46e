import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {View} from 'react-native';
import {useTheme} from '../theme';

/** Warning triangle beside the score of a `day` that has hazards. The score's label names them. */
export function HazardMarker({day, color, size = 14}) {
  const {colors} = useTheme();
  if (day.hazards.length === 0) {
    return null;
  }
  return (
    <View testID="hazard-marker">
      <TriangleAlert color={color ?? colors.warning} size={size} strokeWidth={2.5} />
    </View>
  );
}
