import { router } from 'expo-router';
import FileText from 'lucide-react-native/icons/file-text';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useCaptureJobs } from '@/hooks/captureHooks';
import { useDraftForm } from '@/hooks/useDraftForm';
import { UncertainFieldsContext } from '@/hooks/useEventForm';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useWorkflow } from '@/hooks/useWorkflow';
import type { CaptureJob } from '@/lib/capture/CaptureJob';
import { findNextDraftInBatch, getBatchPosition } from '@/lib/capture/draftQueries';
import type { EventDetails } from '@/lib/event/Event';
import { SPACING } from '@/theme/tokens';
import { discardDraft, saveDraft } from '@/workflows/capture/draftMutations';

import { EventForm } from '../eventForm/EventForm';
import { CompactOccasionField } from '../eventForm/OccasionField';
import { SubjectNameField } from '../eventForm/textFields';
import { Banner } from '../ui/Banner';
import { IconButton } from '../ui/IconButton';
import { navigateBack } from '../ui/navigateBack';
import { DiscardDraftButton } from './DiscardDraftButton';
import { DraftStatusBanner, DuplicateEventBanner } from './draftBanners';
import { DraftThumbnail } from './DraftThumbnail';
import { RawTextSheet } from './RawTextSheet';

interface DraftFormProps {
  draft: CaptureJob;
  /** Called before the draft is saved or discarded. */
  onClosing(): void;
}

export function DraftForm({ draft, onClosing }: DraftFormProps): ReactNode {
  const { t } = useLocalizer();
  const jobs = useCaptureJobs();
  const form = useDraftForm(draft);
  const saveMutation = useWorkflow(saveDraft);
  const discardMutation = useWorkflow(discardDraft);
  const [isTextOpen, setIsTextOpen] = useState(false);
  const [isDiscarding, setIsDiscarding] = useState(false);
  const openText = (): void => setIsTextOpen(true);
  const nextDraft = findNextDraftInBatch(jobs, draft);
  const position = getBatchPosition(jobs, draft);

  const handleSave = async (details: EventDetails): Promise<void> => {
    onClosing();
    await saveMutation.mutateAsync({ id: draft.id, details });
    router.replace(nextDraft ? `/review/${nextDraft.id}` : `/event/${draft.id}`);
  };

  const handleDiscard = (): void => {
    onClosing();
    setIsDiscarding(true);
    discardMutation.mutate(draft.id, {
      onSuccess: () => (nextDraft ? router.replace(`/review/${nextDraft.id}`) : navigateBack()),
      onError: () => setIsDiscarding(false),
    });
  };

  const firstFields = (
    <>
      {discardMutation.isError && <Banner tone="danger" message={t('errors.changeFailed')} />}
      <DraftStatusBanner draft={draft} />
      <DuplicateEventBanner draftId={draft.id} />
      <View style={styles.row}>
        <DraftThumbnail draft={draft} onOpenText={openText} />
        <View style={styles.fields}>
          <CompactOccasionField />
          <SubjectNameField />
        </View>
      </View>
    </>
  );

  return (
    <UncertainFieldsContext value={draft.parsedInvitation?.uncertainFields}>
      <EventForm
        title={position ? t('review.batchTitle', position) : t('review.title')}
        form={form}
        eventId={draft.id}
        firstFields={firstFields}
        headerAction={
          draft.rawText !== '' && (
            <IconButton icon={FileText} label={t('review.rawText')} onPress={openText} />
          )
        }
        footerAction={<DiscardDraftButton onDiscard={handleDiscard} />}
        isDiscarding={isDiscarding}
        onSave={handleSave}
      />
      <RawTextSheet text={draft.rawText} isOpen={isTextOpen} onClose={() => setIsTextOpen(false)} />
    </UncertainFieldsContext>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.md },
  fields: { flex: 1, gap: SPACING.lg },
});
