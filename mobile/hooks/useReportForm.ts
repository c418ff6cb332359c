import { newReportSchema, type ReportSubject } from '@founder-video/contract';
import { api } from '@/services/api';
import { toast } from '@/store/overlay';
import { useServerForm, type FormOf } from './useServerForm';

const complaintSchema = newReportSchema.pick({ reason: true, note: true });

export function useReportForm(
  subject: ReportSubject,
  onSent: () => void,
): FormOf<typeof complaintSchema> {
  const form: FormOf<typeof complaintSchema> = useServerForm({
    schema: complaintSchema,
    defaultValues: { reason: undefined, note: '' },
    async send(complaint) {
      await api('fileReport', { body: { ...subject, ...complaint } });
      form.reset();
      onSent();
      toast('Report sent. The platform team will review it.');
    },
  });
  return form;
}
