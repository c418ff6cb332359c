import { Snackbar } from 'react-native-paper';
import { fonts, radii, sizes, textScaleLimits } from '@/design/tokens';
import { useIsLocked } from '@/store/lock';
import { dismissToast, useOverlay } from '@/store/overlay';

export function Toast({ position }: { position: { top: number } | { bottom: number } }) {
  const toast = useOverlay((state) => state.toast);
  const locked = useIsLocked();
  if (!toast || locked) return null;
  return (
    <Snackbar
      key={toast.id}
      visible
      maxFontSizeMultiplier={textScaleLimits.pinned}
      onDismiss={dismissToast}
      duration={toast.action ? Snackbar.DURATION_MEDIUM : Snackbar.DURATION_SHORT}
      action={
        toast.action && {
          label: toast.action.label,
          onPress: () => toast.action?.onPress(),
          maxFontSizeMultiplier: textScaleLimits.pinned,
          labelStyle: { fontFamily: fonts.bold },
        }
      }
      wrapperStyle={{ bottom: 'auto', maxWidth: sizes.column, alignSelf: 'center', ...position }}
      style={{ marginHorizontal: sizes.gutter, borderRadius: radii.control }}
    >
      {toast.message}
    </Snackbar>
  );
}
