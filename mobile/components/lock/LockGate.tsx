import { StatusBar } from 'expo-status-bar';
import { useEffect, type PropsWithChildren } from 'react';
import { AppState, BackHandler, Keyboard, Platform, View } from 'react-native';
import { cn } from '@/design/cn';
import { useScheme } from '@/design/theme';
import { coverInAppSwitcher } from '@/services/appSwitcher';
import { noteAppState } from '@/services/lock';
import { useIsCovered, useIsLocked, useLock } from '@/store/lock';
import { LockScreen } from './LockScreen';
import { PasscodeSetup } from './PasscodeSetup';

/**
 * Hides every route until the passcode is given. The routes stay mounted beneath, so typed text and
 * the place in a list survive, and a link's screen is ready on unlocking.
 */
export function LockGate({ children }: PropsWithChildren) {
  const isLocked = useIsLocked();
  const isCovered = useIsCovered();

  useEffect(() => {
    void coverInAppSwitcher();
    const subscription = AppState.addEventListener('change', noteAppState);
    return () => subscription.remove();
  }, []);

  return (
    <View className="flex-1">
      <View
        aria-hidden={isLocked}
        collapsable={false}
        className={cn('flex-1', isLocked && 'pointer-events-none opacity-0 web:invisible')}
      >
        {children}
      </View>
      {isLocked && <PasscodeGate />}
      {isCovered && !isLocked && <View testID="cover" className="absolute inset-0 bg-page" />}
    </View>
  );
}

function PasscodeGate() {
  const stage = useLock((lock) => lock.stage);
  const scheme = useScheme();

  useEffect(() => {
    Keyboard.dismiss();
    // A hidden screen's field may still ask for the keyboard.
    const keyboard = Keyboard.addListener('keyboardDidShow', Keyboard.dismiss);
    return () => keyboard.remove();
  }, []);

  useEffect(() => {
    if (Platform.OS !== 'android') return;
    // Back would otherwise walk through the hidden screens.
    const back = BackHandler.addEventListener('hardwareBackPress', () => {
      BackHandler.exitApp();
      return true;
    });
    return () => back.remove();
  }, []);

  return (
    <View testID="passcode-gate" className="absolute inset-0">
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      {stage === 'setup' ? <PasscodeSetup /> : <LockScreen />}
    </View>
  );
}
