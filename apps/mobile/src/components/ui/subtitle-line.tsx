import { View } from 'react-native';
import { Text } from './text';

/** Wraps between `parts`, so that a document number or a Chinese date is not split across two lines. */
export function SubtitleLine({ parts }: { parts: readonly string[] }) {
  return (
    <View className="flex-row flex-wrap gap-x-1">
      {parts.map((part, index) => (
        <Text key={index} variant="secondary" className="shrink">
          {index < parts.length - 1 ? `${part} ·` : part}
        </Text>
      ))}
    </View>
  );
}
