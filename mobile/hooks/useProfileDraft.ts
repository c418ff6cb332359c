import type { CaptionCue, Pitch, ProfileContent, Review } from '@founder-video/contract';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { api } from '@/services/api';
import { isTemporary } from '@/services/apiError';
import { pickCaptionFile } from '@/services/captionFile';
import { patchRoute, refreshRoute } from '@/services/routeCache';
import {
  applyEdits,
  changedParts,
  conflictingParts,
  editsSince,
  typedProfile,
  typedProfileSchema,
  withEdit,
  withoutEdit,
  type Edits,
  type Part,
  type TypedProfile,
} from '@/utils/profileDraft';
import { useDraft } from './useDraft';
import { useRouteQuery } from './useRouteQuery';

export interface ProfileDraft {
  /** What the server holds. */
  saved: TypedProfile;
  /** That, with this phone's edits over it. */
  values: TypedProfile;
  /** Undefined while there are `problems`. */
  content: ProfileContent | undefined;
  /** Messages by field path, such as `team.0.name`. */
  problems: Record<string, string>;
  conflicts: Part[];
  hasEdits: boolean;
  /** Of an uploaded video that is not saved yet. */
  newPitchId: string | null;
  change: <P extends Part>(part: P, value: TypedProfile[P]) => void;
  changePitch: (uploadId: string | null) => void;
  resolve: (part: Part, keep: 'mine' | 'theirs') => void;
  discard: () => void;
  save: UseMutationResult<void, Error, ProfileContent>;
}

const NO_EDITS: Edits = {};

/** A startup's draft with the edits that this phone holds until they are saved. */
export function useProfileDraft({ id, draft }: Review): ProfileDraft {
  const [edits, setEdits, clearEdits] = useDraft(`profile:${id}`, NO_EDITS);
  const [newPitchId, changePitch] = useDraft<string | null>(`profile-pitch:${id}`, null);
  const saved = typedProfile(draft.content);
  const values = applyEdits(saved, edits);
  const { data: content, error } = typedProfileSchema.safeParse(values);
  const params = { id };

  const save = useMutation({
    async mutationFn(content: ProfileContent) {
      const body = { version: draft.version, content, pitchUploadId: newPitchId ?? undefined };
      const { version } = await api('saveDraft', { params, body });
      patchRoute('getReview', { params }, (review) =>
        review.draft.version < version
          ? { ...review, draft: { ...review.draft, version, content } }
          : review,
      );
      setEdits((now) => editsSince(values, applyEdits(saved, now), typedProfile(content)));
      changePitch((now) => (now === newPitchId ? null : now));
      void refreshRoute('listReviews');
    },
    onSettled: (_, failure) =>
      isTemporary(failure) ? undefined : refreshRoute('getReview', { params }),
  });

  return {
    saved,
    values,
    content,
    problems: Object.fromEntries(
      [...(error?.issues ?? [])].reverse().map(({ path, message }) => [path.join('.'), message]),
    ),
    conflicts: save.isPending ? [] : conflictingParts(saved, edits),
    hasEdits: newPitchId !== null || changedParts(saved, edits).length > 0,
    newPitchId,
    change: (part, value) => setEdits((now) => withEdit(now, saved, part, value)),
    changePitch,
    resolve: (part, keep) =>
      setEdits((now) =>
        withEdit(withoutEdit(now, part), saved, part, (keep === 'mine' ? values : saved)[part]),
      ),
    discard() {
      clearEdits();
      changePitch(null);
      save.reset();
    },
    save,
  };
}

/** The draft's video, or its unsaved replacement, whose signed addresses are asked for afresh. */
export function useDraftPitch({ draft }: Review, newPitchId: string | null): Pitch {
  const input = { params: { id: newPitchId ?? '' } };
  const video = useRouteQuery('getUpload', input, { enabled: newPitchId !== null }).data?.media;
  if (!video) return draft.pitch;
  return {
    ...video,
    pitchVideoUrl: video.url,
    pitchVideoLowUrl: video.lowUrl ?? video.url,
    posterUrl: video.posterUrl ?? video.placeholder,
    durationSec: video.durationSec ?? 0,
  };
}

/** Picks a WebVTT or SRT file and has the server read it. */
export function useCaptionFile(
  onRead: (captions: CaptionCue[]) => unknown,
): UseMutationResult<void, Error, void> {
  return useMutation({
    async mutationFn() {
      const form = await pickCaptionFile();
      if (form) await onRead((await api('readCaptionFile', undefined, { form })).captions);
    },
  });
}
