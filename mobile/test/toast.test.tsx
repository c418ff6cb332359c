import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, KeyboardAvoidingView, Platform } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { OverlayHost } from '@/components/ui/OverlayHost';
import { toast } from '@/store/overlay';

const frame = { x: 0, y: 0, width: 390, height: 844 };
const insets = { top: 47, left: 0, right: 0, bottom: 34 };
const KEYBOARD = 336;

test('a toast shows above a keyboard that was already open', async () => {
  render(
    <SafeAreaProvider initialMetrics={{ frame, insets }}>
      <OverlayHost />
    </SafeAreaProvider>,
  );
  const [area] = screen.UNSAFE_getByType(KeyboardAvoidingView).findAllByType('View');
  await act(async () => {
    fireEvent(area, 'layout', { persist() {}, nativeEvent: { layout: frame } });
    DeviceEventEmitter.emit(Platform.OS === 'ios' ? 'keyboardWillShow' : 'keyboardDidShow', {
      endCoordinates: { screenY: frame.height - KEYBOARD, height: KEYBOARD },
    });
  });

  act(() => toast('Copied.'));
  expect(area).toContainElement(await screen.findByText('Copied.'));
  // The toast keeps its own distance from the home bar, which the keyboard covers.
  expect(area).toHaveStyle({ paddingBottom: KEYBOARD - insets.bottom });
});
