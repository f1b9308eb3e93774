import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import { Screen } from '../../../components/Screen';
import { ScreenBody } from '../../../components/ScreenBody';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { toBoxInput } from '../../../database/boxRepository';
import type { BoxInput } from '../../../database/inputSchemas';
import { useBoxQuery, useCreateBox, useUpdateBox } from '../../../hooks/useBoxes';
import { useWriteRunner } from '../../../hooks/useWriteRunner';
import type { StackScreenProps } from '../../../navigation/routes';
import { useProGate } from '../../../pro/useProGate';
import type { Box } from '../../../types/records';
import { WriteErrorNotice } from '../../WriteErrorNotice';
import { RecordFallbackScreen } from '../RecordFallbackScreen';
import { useRetainedRecord } from '../useRetainedRecord';
import { BoxFormFields } from './BoxFormFields';
import { useBoxForm } from './useBoxForm';

type ScreenProps = StackScreenProps<'EditBox'>;

export function EditBoxScreen({ route }: ScreenProps) {
  const boxQuery = useBoxQuery(route.params.boxId);
  const box = useRetainedRecord(boxQuery.data);

  if (!box) return <RecordFallbackScreen recordType="box" query={boxQuery} />;
  return <EditBoxForm box={box} isDeleted={boxQuery.data === null} draft={route.params.draft} />;
}

interface Props {
  box: Box;
  /** Sync deleted the box while the editor was open. */
  isDeleted: boolean;
  draft: BoxInput | undefined;
}

function EditBoxForm({ box, isDeleted, draft }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation<ScreenProps['navigation']>();
  const { requireBoxCapacity } = useProGate();
  const createBox = useCreateBox();
  const updateBox = useUpdateBox();
  const { runWrite, writeError } = useWriteRunner();
  const [original] = useState(() => toBoxInput(box));
  const { form, photoPicking, isPickPending, allowRemoval } = useBoxForm(
    { boxId: box.id },
    original,
    draft,
  );

  async function saveChanges(edited: BoxInput) {
    await updateBox.mutateAsync({ boxId: box.id, original, edited });
    allowRemoval();
    navigation.goBack();
  }

  async function saveAsNewBox(edited: BoxInput) {
    if (!(await requireBoxCapacity())) return;
    const boxId = await createBox.mutateAsync(edited);
    allowRemoval();
    navigation.popTo('BoxDetail', { boxId });
  }

  return (
    <Screen>
      <ScreenHeader leading="close" title={t('boxes.editor.editTitle')} />
      <ScreenBody
        footer={
          <>
            {isDeleted && <Notice tone="highlight" message={t('boxes.editor.deletedElsewhere')} />}
            <WriteErrorNotice error={writeError} />
            <Button
              label={t('common.save')}
              isLoading={form.formState.isSubmitting}
              isDisabled={isPickPending}
              onPress={() => runWrite(form.handleSubmit(isDeleted ? saveAsNewBox : saveChanges))}
            />
          </>
        }
      >
        <BoxFormFields
          form={form}
          photoPicking={photoPicking}
          spaceId={box.spaceId}
          writeError={writeError}
        />
      </ScreenBody>
    </Screen>
  );
}
