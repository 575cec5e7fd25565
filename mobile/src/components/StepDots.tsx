import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';

interface Props {
  steps: readonly string[];
  /** Index of the last step reached. */
  reached: number;
}

export function StepDots({ steps, reached }: Props): ReactElement {
  const thread = (toStep: number): string => {
    if (toStep === 0 || toStep === steps.length) return '';
    return toStep <= reached ? 'bg-brand' : 'bg-line';
  };
  return (
    <View
      accessible
      role="img"
      aria-label={`Step ${reached + 1} of ${steps.length}: ${steps[reached]}`}
      className="flex-row rounded-md bg-muted px-1 py-3"
    >
      {steps.map((step, index) => (
        <View key={step} className="flex-1 items-center gap-1.5">
          <View className="flex-row items-center self-stretch">
            <View className={`h-0.5 flex-1 ${thread(index)}`} />
            <View
              className={`h-5 w-5 items-center justify-center rounded-full border-2 ${index <= reached ? 'border-brand bg-brand' : 'border-line bg-card'}`}
            >
              {index <= reached && <Icon name="checkmark" size={12} tone="inverse" />}
            </View>
            <View className={`h-0.5 flex-1 ${thread(index + 1)}`} />
          </View>
          <Text
            variant="micro"
            tone={index === reached ? 'brand' : 'secondary'}
            maxFontSizeMultiplier={1.1}
            className="text-center"
          >
            {step}
          </Text>
        </View>
      ))}
    </View>
  );
}
