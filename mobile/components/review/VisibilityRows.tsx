import { routes, statusAfter, WORDING, type Review } from '@founder-video/contract';
import { useState } from 'react';
import { z } from 'zod';
import { Row, RowGroup, SwitchRow } from '@/components/ui';
import { useDecision } from '@/hooks/useDecision';
import { confirm } from '@/store/overlay';
import { PromptSheet, ReasonSheet } from './PromptSheet';

const typedRankSchema = z
  .string()
  .transform((text) => (text.trim() ? Number(text) : undefined))
  .refine(
    (rank) => routes.setFeatured.body.shape.rank.safeParse(rank).success,
    'Enter a whole number from 1, or leave it empty.',
  );

export function VisibilityRows({ review }: { review: Review }) {
  const { name, status, featured, featuredRank } = review;
  const params = { id: review.id };
  const [sheet, setSheet] = useState<'rank' | 'suspend'>();
  const feature = useDecision('setFeatured', 'Saved');
  const suspend = useDecision('suspendStartup', 'Suspended');
  const close = () => setSheet(undefined);

  async function switchFeatured(isOn: boolean) {
    const question = {
      title: `Feature ${name}?`,
      message: 'Everyone who asked to hear about featured startups gets a notification.',
      confirmLabel: 'Feature',
    };
    if (!isOn || (await confirm(question))) feature.take({ params, body: { featured: isOn } });
  }

  return (
    <>
      {statusAfter('suspend', status) && (
        <RowGroup title="Visibility">
          {status === 'live' && (
            <SwitchRow
              icon="sparkles-outline"
              label={WORDING.featured}
              detail="Shown first in Discover"
              value={featured}
              disabled={feature.isPending}
              onValueChange={(isOn) => void switchFeatured(isOn)}
            />
          )}
          {status === 'live' && featured && (
            <Row
              icon="podium-outline"
              label="Rank"
              value={String(featuredRank ?? 'None')}
              onPress={() => setSheet('rank')}
            />
          )}
          <Row icon="ban-outline" label="Suspend" danger onPress={() => setSheet('suspend')} />
        </RowGroup>
      )}
      <PromptSheet
        visible={sheet === 'rank'}
        onClose={close}
        title="Rank among the featured"
        description="1 comes first. Startups with no rank follow the ranked ones."
        schema={typedRankSchema}
        current={String(featuredRank ?? '')}
        field={{ label: 'Rank', inputMode: 'numeric', placeholder: 'No rank' }}
        button={{ label: 'Save rank' }}
        send={(rank) => feature.send({ params, body: { featured: true, rank } })}
      />
      <ReasonSheet
        visible={sheet === 'suspend'}
        onClose={close}
        title={`Suspend ${name}`}
        description="It is hidden from investors until you restore it. Its founders are shown the reason."
        action="Suspend startup"
        send={(reason) => suspend.send({ params, body: { reason } })}
      />
    </>
  );
}
