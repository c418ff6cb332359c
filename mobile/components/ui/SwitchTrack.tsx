import { View } from 'react-native';
import { Switch } from 'react-native-paper';

/** Only the picture of a switch: the larger target around it takes the tap and the label. */
export function SwitchTrack({ value }: { value: boolean }) {
  return (
    <View aria-hidden pointerEvents="none">
      <Switch value={value} />
    </View>
  );
}
