import { useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes } from '@/design/tokens';
import { dismissQuestion, useOverlay, type PendingQuestion } from '@/store/overlay';
import { AboveKeyboard } from './AboveKeyboard';
import { QuestionPanel } from './QuestionPanel';
import { SheetFrame } from './SheetFrame';
import { Toast } from './Toast';

/** Shows `confirm()` and `toast()` while no sheet is open. Mount it once, after the navigator. */
export function OverlayHost() {
  const { bottom } = useSafeAreaInsets();
  const hosting = useOverlay((state) => state.sheets.length === 0);
  const question = useOverlay((state) => (hosting ? state.question : null));
  // The caller gets its answer only after the panel has gone, so that it may open something else.
  const [answered, setAnswered] = useState<{ question: PendingQuestion; confirmed: boolean }>();
  const shown = answered?.question ?? question;

  function answer(confirmed: boolean) {
    if (!question || answered) return;
    setAnswered({ question, confirmed });
    dismissQuestion();
  }

  return (
    <>
      {/* Always mounted, so that it knows of a keyboard that opened before the toast. */}
      <View pointerEvents="box-none" className="absolute inset-0">
        <AboveKeyboard bottomInset={bottom}>
          <View pointerEvents="box-none" className="flex-1">
            {hosting && <Toast position={{ bottom: sizes.tabBar }} />}
          </View>
        </AboveKeyboard>
      </View>
      <SheetFrame
        visible={question !== null && !answered}
        label={shown?.title}
        onClose={() => answer(false)}
        onClosed={() => {
          answered?.question.resolve(answered.confirmed);
          setAnswered(undefined);
        }}
      >
        {shown && <QuestionPanel question={shown} onAnswer={answer} />}
      </SheetFrame>
    </>
  );
}
