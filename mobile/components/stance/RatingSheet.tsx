import type { StartupCard } from '@founder-video/contract';
import { View } from 'react-native';
import { Button, Sheet, type SheetProps } from '@/components/ui';
import { useStance } from '@/hooks/useStance';
import { NoteField } from './NoteField';
import { StarPicker } from './Stars';

export interface StanceSheetProps extends Pick<SheetProps, 'visible' | 'onClose' | 'onClosed'> {
  startup: StartupCard;
}

export function RatingSheet({ startup, ...sheet }: StanceSheetProps) {
  const { stance, change } = useStance(startup);
  return (
    <Sheet
      title={`Rate ${startup.name}`}
      description="Only you can see your rating and your note."
      footer={
        <View className="flex-row flex-wrap gap-2">
          {stance.stars !== null && (
            <Button
              label="Clear rating"
              variant="secondary"
              className="min-w-[40%] grow"
              onPress={() => change({ kind: 'clearRating' })}
            />
          )}
          <Button label="Done" className="min-w-[40%] grow" onPress={sheet.onClose} />
        </View>
      }
      {...sheet}
    >
      <StarPicker stance={stance} change={change} size={40} />
      <NoteField startup={startup} />
    </Sheet>
  );
}
