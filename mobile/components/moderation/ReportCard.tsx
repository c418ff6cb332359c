import type { OpenReport } from '@founder-video/contract';
import { View } from 'react-native';
import { MediaCarousel } from '@/components/feed/MediaCarousel';
import { REASON_LABELS } from '@/components/safety/ReportSheet';
import { Badge, Button, Card, Text } from '@/components/ui';
import { timeAgo } from '@/utils/dates';

export type Sanction = 'remove' | 'suspend';

const TARGET_LABELS: Record<OpenReport['targetType'], string> = {
  user: 'Person',
  comment: 'Comment',
  update: 'Update',
  startup: 'Startup profile',
  message: 'Message',
};

const SANCTIONS = [
  { sanction: 'remove', label: 'Remove content', needs: 'canRemove' },
  { sanction: 'suspend', label: 'Suspend user', needs: 'canSuspend' },
] as const;

interface ReportCardProps {
  report: OpenReport;
  onDismiss: () => void;
  onSanction: (sanction: Sanction) => void;
}

export function ReportCard({ report, onDismiss, onSanction }: ReportCardProps) {
  const { author, startupName, text, media } = report.content;
  const target = TARGET_LABELS[report.targetType];
  const sanctions = SANCTIONS.filter(({ needs }) => report[needs]);
  const source = [...new Set([author, startupName])].filter(Boolean).join(' · ');
  return (
    <Card role="group" aria-label={`${target}: ${source}`} className="mx-4 mb-3 gap-3">
      <View className="flex-row flex-wrap items-center gap-2">
        <Text weight="bold">{target}</Text>
        <Badge label={REASON_LABELS[report.reason]} tone="warning" />
        <Text variant="detail" tone="muted" className="ml-auto">
          {timeAgo(report.createdAt)}
        </Text>
      </View>
      <View className="gap-1 rounded-control bg-raised p-3">
        <Text variant="detail" weight="semibold" tone="muted">
          {source}
        </Text>
        {text ? <Text variant="small">{text}</Text> : null}
      </View>
      <MediaCarousel key={report.id} media={media} startupName={startupName} />
      {report.note ? (
        <Text variant="small" tone="secondary">
          <Text variant="small" weight="semibold" tone="muted">
            {"Reporter's note: "}
          </Text>
          {report.note}
        </Text>
      ) : null}
      <View className="flex-row flex-wrap gap-2">
        {sanctions.map(({ sanction, label }) => (
          <Button
            key={sanction}
            label={label}
            variant="dangerGhost"
            size="sm"
            className="grow border-line px-2"
            onPress={() => onSanction(sanction)}
          />
        ))}
        <Button
          label="Dismiss"
          variant="secondary"
          size="sm"
          className="w-full"
          onPress={onDismiss}
        />
      </View>
    </Card>
  );
}
