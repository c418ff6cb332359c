import type { OpenReport } from '@founder-video/contract';
import { router } from 'expo-router';
import { useState } from 'react';
import { OfflineBanner } from '@/components/data/OfflineBanner';
import { PagedList } from '@/components/data/PagedList';
import { ReasonSheet } from '@/components/review/PromptSheet';
import { EmptyState, Header, IconButton, Screen } from '@/components/ui';
import { useDecision } from '@/hooks/useDecision';
import { useRefetchOnFocus } from '@/hooks/useRefetchOnFocus';
import { usePagedRoute } from '@/hooks/useRouteQuery';
import { confirm } from '@/store/overlay';
import { ReportCard, type Sanction } from './ReportCard';

function wordingOf({ targetType, content }: OpenReport, sanction: Sanction) {
  if (sanction === 'suspend') {
    return {
      title: `Suspend ${content.author}`,
      description: 'They cannot use the app until you undo it, and are shown the reason.',
      action: 'Suspend',
    };
  }
  return {
    title: `Remove this ${targetType}`,
    description:
      targetType === 'startup'
        ? 'The startup is suspended until you restore it. Its founders are shown the reason.'
        : 'This cannot be undone. Its author is shown the reason.',
    action: 'Remove',
  };
}

export function ReportsScreen() {
  const reports = usePagedRoute('listReports', undefined, { staleTime: 0 });
  useRefetchOnFocus(reports);
  const [chosen, setChosen] = useState<{ report: OpenReport; sanction: Sanction }>();
  const [isAsking, setIsAsking] = useState(false);
  const dismiss = useDecision('dismissReport', 'Report dismissed');
  const sanctions = {
    remove: useDecision('removeReported', 'Content removed'),
    suspend: useDecision('suspendReported', 'User suspended'),
  };

  async function confirmAndDismiss({ id }: OpenReport) {
    const isSure = await confirm({
      title: 'Dismiss this report?',
      message: 'It is closed for good, and what was reported stays.',
      confirmLabel: 'Dismiss report',
    });
    if (isSure) dismiss.take({ params: { id } });
  }

  const suspended = (
    <IconButton
      icon="person-remove-outline"
      label="Suspended accounts"
      onPress={() => router.push('/staff/suspended')}
    />
  );
  return (
    <Screen tab header={<Header title="Reports" actions={suspended} />}>
      <OfflineBanner />
      <PagedList<OpenReport>
        query={reports}
        renderItem={({ item: report }) => (
          <ReportCard
            report={report}
            onDismiss={() => void confirmAndDismiss(report)}
            onSanction={(sanction) => {
              setChosen({ report, sanction });
              setIsAsking(true);
            }}
          />
        )}
        empty={
          <EmptyState
            icon="shield-checkmark-outline"
            title="No open reports"
            message="What people report appears here, oldest first."
          />
        }
      />
      {chosen && (
        <ReasonSheet
          key={chosen.report.id + chosen.sanction}
          visible={isAsking}
          onClose={() => setIsAsking(false)}
          {...wordingOf(chosen.report, chosen.sanction)}
          send={(reason) =>
            sanctions[chosen.sanction].send({ params: { id: chosen.report.id }, body: { reason } })
          }
        />
      )}
    </Screen>
  );
}
