import { Pressable, View } from 'react-native';
import { cn } from 'tailwind-variants';
import { pressOnSpace } from './space-key';
import { Text } from './text';
import { PRESSABLE, useCramped } from './theme';

type SegmentedProps<Value> = {
  label: string;
  options: readonly { value: Value; label: string; count?: number }[];
  value: Value;
  onChange: (value: NoInfer<Value>) => void;
};

export function Segmented<Value extends string>({ label, options, value, onChange }: SegmentedProps<Value>) {
  const isCramped = useCramped();
  return (
    <View role="tablist" aria-label={label} className={cn('flex-row rounded-field bg-panel', isCramped && 'flex-wrap')}>
      {options.map((option) => {
        const selected = option.value === value;
        const choose = () => onChange(option.value);
        return (
          <Pressable
            key={option.value}
            role="tab"
            aria-selected={selected}
            onPress={choose}
            {...pressOnSpace(choose)}
            className={cn('min-h-11 shrink grow rounded-field p-0.75', PRESSABLE)}
          >
            <View className={cn('grow justify-center rounded-[9px] px-1.5 py-1', selected && 'bg-page')}>
              <Text weight="medium" tone={selected ? 'ink' : 'muted'} className="text-center text-[0.875rem]">
                {option.count ? `${option.label} ${option.count}` : option.label}
              </Text>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
