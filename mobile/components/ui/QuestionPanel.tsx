import { ScrollView, View } from 'react-native';
import type { Question } from '@/store/overlay';
import { Button } from './Button';
import { Text } from './Text';

interface QuestionPanelProps {
  question: Question;
  onAnswer: (confirmed: boolean) => void;
}

export function QuestionPanel({ question, onAnswer }: QuestionPanelProps) {
  const { title, message, confirmLabel, cancelLabel = 'Cancel', danger } = question;
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="gap-2 px-4 pb-4">
      <Text variant="title" aria-level={2} className="text-[22px] leading-7">
        {title}
      </Text>
      {message ? <Text tone="secondary">{message}</Text> : null}
      <View className="gap-2 pt-3">
        <Button
          label={confirmLabel}
          variant={danger ? 'danger' : 'primary'}
          onPress={() => onAnswer(true)}
        />
        <Button label={cancelLabel} variant="secondary" onPress={() => onAnswer(false)} />
      </View>
    </ScrollView>
  );
}
