import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import type { Scheme } from './tokens';

export type Appearance = Scheme | 'system';

export const useAppearance = create<{ appearance: Appearance }>()(
  persist((): { appearance: Appearance } => ({ appearance: 'dark' }), {
    name: 'appearance',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

export function setAppearance(appearance: Appearance): void {
  useAppearance.setState({ appearance });
}
