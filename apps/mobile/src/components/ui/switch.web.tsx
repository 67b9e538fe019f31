import { Pressable, View } from 'react-native';
import { cn } from 'tailwind-variants';
import { pressOnSpace } from './space-key';
import type { SwitchProps } from './switch';

export function Switch({ label, checked, onChange, disabled }: SwitchProps) {
  const toggle = () => disabled || onChange(!checked);
  return (
    <Pressable
      role="switch"
      aria-label={label}
      aria-checked={checked}
      disabled={disabled}
      onPress={toggle}
      {...pressOnSpace(toggle)}
      className={cn('rounded-full p-2', disabled && 'opacity-50')}
    >
      <View className={cn('w-12 rounded-full p-0.5', checked ? 'bg-accent' : 'bg-edge')}>
        <View className={cn('size-6 rounded-full bg-page web:transition-transform', checked && 'translate-x-5')} />
      </View>
    </Pressable>
  );
}
