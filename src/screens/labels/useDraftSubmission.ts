import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useConfirmation } from '../../components/ConfirmationProvider';
import { useToast } from '../../components/ToastProvider';
import { useSaveLabel } from '../../hooks/useLabels';
import { useUnsavedChangesGuard } from '../../hooks/useUnsavedChangesGuard';
import { useServices } from '../../services/ServicesProvider';
import type { BoxSummary, LabelMethod } from '../../types/records';
import type { LabelDraft } from './useLabelDraft';

/** Validates and stores `draft`, asking first when it replaces a label, then leaves the screen. */
export function useDraftSubmission(box: BoxSummary, draft: LabelDraft) {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const showToast = useToast();
  const { mutate: saveLabel, isPending, isSuccess, error } = useSaveLabel();
  const allowRemoval = useUnsavedChangesGuard(draft.isDirty, isPending);

  function confirmReplacement(replacedMethod: LabelMethod) {
    return requestConfirmation({
      icon: 'swap-horizontal',
      title: t('labels.replace.title', { name: box.name }),
      message: t(replacedMethod === 'qr' ? 'labels.replace.qrMessage' : 'labels.replace.message'),
      confirmLabel: t('labels.replace.confirm'),
    });
  }

  function handleSaved() {
    haptics.playFeedback('success');
    showToast(t('labels.saved'));
    allowRemoval();
    navigation.goBack();
  }

  async function submitDraft() {
    const label = draft.unsavedInput;
    if (!label) return;
    if (label.method === 'text' && !(await draft.textForm.trigger('text', { shouldFocus: true })))
      return;
    if (box.label && !(await confirmReplacement(box.label.method))) return;
    saveLabel({ boxId: box.id, label }, { onSuccess: handleSaved });
  }

  return {
    submitDraft,
    isSaving: isPending || isSuccess,
    saveError: error,
  };
}
