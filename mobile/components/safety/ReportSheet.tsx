import {
  LIMITS,
  REPORT_REASONS,
  type NewReport,
  type ReportSubject,
} from '@founder-video/contract';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { FormField, RadioRow, Sheet, SubmitButton, Text } from '@/components/ui';
import { useReportForm } from '@/hooks/useReportForm';

export const REASON_LABELS: Record<NewReport['reason'], string> = {
  spam: 'Spam',
  abuse: 'Abuse',
  misleading: 'Misleading',
  other: 'Other',
};

const WHAT_STAFF_SEE: Record<NewReport['targetType'], string> = {
  user: 'what this person wrote here last',
  comment: 'this comment',
  update: 'this update',
  startup: 'this profile',
  message: 'this one message',
};

interface ReportSheetProps {
  /** Null closes the sheet. */
  subject: ReportSubject | null;
  onClose: () => void;
}

/** A half-written report is kept until something else is reported. */
export function ReportSheet({ subject, onClose }: ReportSheetProps) {
  const [shown, setShown] = useState(subject);
  const keyOf = ({ targetType, targetId }: ReportSubject) => `${targetType}:${targetId}`;
  if (subject && (!shown || keyOf(shown) !== keyOf(subject))) setShown(subject);
  if (!shown) return null;
  return (
    <ReportForm key={keyOf(shown)} subject={shown} visible={subject !== null} onClose={onClose} />
  );
}

interface ReportFormProps {
  subject: ReportSubject;
  visible: boolean;
  onClose: () => void;
}

function ReportForm({ subject, visible, onClose }: ReportFormProps) {
  const form = useReportForm(subject, onClose);
  const { field, fieldState } = useController({ control: form.control, name: 'reason' });
  const { targetType } = subject;
  return (
    <Sheet
      visible={visible}
      onClose={onClose}
      title={`Report this ${targetType === 'user' ? 'person' : targetType}`}
      description={`The platform team will see ${WHAT_STAFF_SEE[targetType]}. Nobody is told who reported it.`}
      footer={<SubmitButton form={form} label="Send report" />}
    >
      {fieldState.error && (
        <Text role="alert" variant="small" tone="danger">
          {fieldState.error.message}
        </Text>
      )}
      <View role="radiogroup" aria-label="Reason" className="gap-2">
        {REPORT_REASONS.map((reason) => (
          <RadioRow
            key={reason}
            label={REASON_LABELS[reason]}
            selected={field.value === reason}
            onPress={() => field.onChange(reason)}
          />
        ))}
      </View>
      <FormField
        control={form.control}
        name="note"
        label="Note (optional)"
        limit={LIMITS.reason}
        multiline
      />
    </Sheet>
  );
}
