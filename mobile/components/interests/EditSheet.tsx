import type { Interest } from '@founder-video/contract';
import { NoteField } from '@/components/stance/NoteField';
import { Button, Sheet } from '@/components/ui';
import { useCachedRow } from '@/hooks/useCachedRow';
import { useStance } from '@/hooks/useStance';
import { StanceControls } from './StanceControls';
import { StanceRemovals } from './StanceRemovals';

interface EditSheetProps {
  row: Interest;
  visible: boolean;
  onClose: () => void;
}

export function EditSheet({ row: opened, ...sheet }: EditSheetProps) {
  const row = useCachedRow(opened);
  const control = useStance(row);
  return (
    <Sheet
      title={row.startup.name}
      footer={<Button label="Done" onPress={sheet.onClose} />}
      {...sheet}
    >
      {row.startup.available ? <StanceControls {...control} /> : <StanceRemovals {...control} />}
      <NoteField startup={row} />
    </Sheet>
  );
}
