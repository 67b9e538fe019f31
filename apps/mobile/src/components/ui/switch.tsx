import { Switch as NativeSwitch, View } from 'react-native';
import { useColor } from './theme';

export type SwitchProps = { label: string; checked: boolean; onChange: (checked: boolean) => void; disabled?: boolean };

export function Switch({ label, checked, onChange, disabled }: SwitchProps) {
  return (
    <View className="px-2">
      <NativeSwitch
        aria-label={label}
        value={checked}
        onValueChange={onChange}
        disabled={disabled}
        thumbColor="white"
        trackColor={{ true: useColor('accent'), false: useColor('edge') }}
      />
    </View>
  );
}
