import { Stack } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { TextField } from '@/components/forms/TextField';
import { FormLayout } from '@/components/layout/FormLayout';
import { Row } from '@/components/layout/Row';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { PhotoStrip } from '@/components/media/PhotoStrip';
import { Button } from '@/components/primitives/Button';
import { ConfirmationSheet } from '@/components/sheets/ConfirmationSheet';
import { DiscardChangesSheet } from '@/components/sheets/DiscardChangesSheet';
import { SyncFailureNotice } from '@/components/sync/SyncFailureNotice';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useRequireSignIn } from '@/hooks/useRequireSignIn';
import type { Moc } from '@/types/records';
import { getTextFieldProps } from '@/utils/formValidation';

import { InstructionStrip } from './InstructionStrip';
import { MAX_DESCRIPTION_LENGTH, MAX_TITLE_LENGTH } from './mocFormValues';
import { PartsField } from './parts/PartsField';
import { PartsOverlays } from './parts/PartsOverlays';
import { useMocForm } from './useMocForm';
import { ViewMocButton } from './ViewMocButton';
import { VisibilityCard } from './VisibilityCard';

interface MocFormProps {
  initialMoc: Moc | undefined;
  moc: Moc | undefined;
}

export function MocForm({ initialMoc, moc }: MocFormProps) {
  const { form, partsEditor, photoDraft, instructionDraft, discardSheetProps, submit, deleteMoc } =
    useMocForm(initialMoc, moc);
  const { values } = form;
  const requireSignIn = useRequireSignIn();
  const deleteSheet = useDisclosure();

  const header = (
    <ScreenHeader
      variant="modal"
      title={moc ? 'Edit MOC' : 'New MOC'}
      subtitle={moc?.visibility === 'published' ? 'Published' : 'Private'}
      trailing={moc && <ViewMocButton mocId={moc.id} />}
    />
  );
  const footer = (
    <Row align="stretch">
      {moc && <Button label="Delete" variant="danger" flex={1} onPress={deleteSheet.open} />}
      <Button
        label="Save"
        flex={2}
        isLoading={form.isSubmitting}
        isDisabled={photoDraft.isPreparing || instructionDraft.isPreparing}
        onPress={() => requireSignIn(() => void submit())}
      />
    </Row>
  );

  return (
    <View style={styles.fill}>
      {/* The iOS back swipe would close the whole editor instead of the parts view. */}
      <Stack.Screen options={{ gestureEnabled: !partsEditor.isCoveringForm }} />
      {/* The form stays mounted under a full-screen parts view, which keeps its scroll position. */}
      <View style={styles.fill} aria-hidden={partsEditor.isCoveringForm}>
        <FormLayout header={header} footer={footer}>
          {moc && <SyncFailureNotice recordType="moc" recordId={moc.id} />}
          <TextField
            label="Title"
            placeholder="Name your model"
            autoCapitalize="words"
            returnKeyType="done"
            characterLimit={MAX_TITLE_LENGTH}
            {...getTextFieldProps(form, 'title')}
          />
          <TextField
            label="Description"
            placeholder="What is it, and how did you build it?"
            multiline
            characterLimit={MAX_DESCRIPTION_LENGTH}
            {...getTextFieldProps(form, 'description')}
          />
          <PhotoStrip draft={photoDraft} />
          <PartsField editor={partsEditor} />
          <InstructionStrip draft={instructionDraft} />
          <VisibilityCard
            moc={moc}
            visibility={values.visibility}
            hasPhoto={photoDraft.files.length > 0}
            onChange={(visibility) => void form.setFieldValue('visibility', visibility)}
          />
        </FormLayout>
      </View>
      <PartsOverlays editor={partsEditor} listName={values.title.trim() || 'MOC'} />
      <DiscardChangesSheet {...discardSheetProps} />
      {moc && (
        <ConfirmationSheet
          isOpen={deleteSheet.isOpen}
          onClose={deleteSheet.close}
          title="Delete this MOC?"
          message={`${moc.title} will be removed with its photos, parts list and instructions. This can't be undone.`}
          confirmLabel="Delete"
          isDestructive
          onConfirm={() => {
            deleteSheet.close();
            requireSignIn(() => void deleteMoc(moc.id));
          }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
