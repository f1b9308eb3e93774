import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { labelTextInputSchema, type LabelInput } from '../../database/inputSchemas';
import { BUILT_IN_ICONS, isBuiltInIconKey, type BuiltInIconKey } from '../../matching/builtInIcons';
import type { CapturedLabel, ReferencePhoto } from '../../scanning/labelRegistration';
import { useServices } from '../../services/ServicesProvider';
import type { LabelMethod, LabelReference } from '../../types/records';

export type VisualChoice =
  | { kind: 'icon'; iconKey: BuiltInIconKey; hash: string }
  | { kind: 'storedPhoto'; fileName: string | null; hash: string }
  | ReferencePhoto;

export type LabelDraft = ReturnType<typeof useLabelDraft>;

function createIconChoice(iconKey: BuiltInIconKey): VisualChoice {
  return { kind: 'icon', iconKey, hash: BUILT_IN_ICONS[iconKey].hash };
}

function getStoredChoice(label: LabelReference | null): VisualChoice | null {
  if (!label?.visualHash) return null;
  if (isBuiltInIconKey(label.iconKey)) return createIconChoice(label.iconKey);
  return { kind: 'storedPhoto', fileName: label.fileName, hash: label.visualHash };
}

/** Returns null when `choice` is empty or is `storedLabel` itself. */
function getVisualInput(
  choice: VisualChoice | null,
  storedLabel: LabelReference | null,
): LabelInput | null {
  if (choice?.kind === 'photo')
    return { method: 'visual', visualHash: choice.hash, imageUri: choice.imageUri };
  if (choice?.kind !== 'icon' || choice.iconKey === storedLabel?.iconKey) return null;
  return { method: 'visual', visualHash: choice.hash, iconKey: choice.iconKey };
}

/**
 * The label being chosen. It follows `storedLabel` until the user changes it, and each method keeps
 * its own choice while the user compares them.
 */
export function useLabelDraft(storedLabel: LabelReference | null) {
  const { fileStorage } = useServices();
  const [selectedMethod, setSelectedMethod] = useState<LabelMethod | null>(null);
  const method = selectedMethod ?? storedLabel?.method ?? 'qr';
  const [newChoice, setNewChoice] = useState<VisualChoice | null>(null);
  const storedText = storedLabel?.text ?? '';
  const textForm = useForm({
    resolver: zodResolver(labelTextInputSchema),
    values: { text: storedText },
    resetOptions: { keepDirtyValues: true },
    mode: 'onChange',
  });
  const text = useWatch({ control: textForm.control, name: 'text' }).trim();

  useEffect(() => {
    if (newChoice?.kind !== 'photo') return;
    return () => void fileStorage.deleteTemporaryFile(newChoice.imageUri);
  }, [fileStorage, newChoice]);

  function applyCapture(label: CapturedLabel) {
    if (label.kind === 'photo') setNewChoice(label);
    else textForm.setValue('text', label.text, { shouldDirty: true, shouldValidate: true });
  }

  const unsavedInputs: Record<LabelMethod, LabelInput | null> = {
    qr: storedLabel?.method === 'qr' ? null : { method: 'qr' },
    visual: getVisualInput(newChoice, storedLabel),
    text: text === storedLabel?.text ? null : { method: 'text', text },
  };

  return {
    method,
    selectMethod: (nextMethod: LabelMethod) => setSelectedMethod(nextMethod),
    visualChoice: newChoice ?? getStoredChoice(storedLabel),
    selectIcon: (iconKey: BuiltInIconKey) => setNewChoice(createIconChoice(iconKey)),
    text,
    textForm,
    applyCapture,
    /** What saving the selected method would store; null when there is nothing new. */
    unsavedInput: unsavedInputs[method],
    /** True when the selected method shows the box's registered label. */
    isStored: method === storedLabel?.method && unsavedInputs[method] === null,
    isDirty: unsavedInputs.visual !== null || text !== storedText,
  };
}
