import { useEffect } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { ItemPickerSheet } from '@/components/catalog/ItemPickerSheet';
import { PartsImport } from '@/components/imports/PartsImport';

import { PartSheet } from './PartSheet';
import { PartsListView } from './PartsListView';
import type { PartsEditor } from './usePartsEditor';

interface PartsOverlaysProps {
  editor: PartsEditor;
  listName: string;
}

/** The views and sheets that the parts editor opens above the form. */
export function PartsOverlays({ editor, listName }: PartsOverlaysProps) {
  const { importView, itemPicker, editedPart, isCoveringForm } = editor;
  // A covered text field would keep the focus and receive the typing.
  useEffect(() => {
    if (isCoveringForm) {
      Keyboard.dismiss();
    }
  }, [isCoveringForm]);

  return (
    <>
      {isCoveringForm && (
        <View style={StyleSheet.absoluteFill}>
          {importView.isOpen ? (
            <PartsImport
              existingParts={editor.parts}
              onImport={editor.importParts}
              onClose={importView.close}
            />
          ) : (
            <PartsListView editor={editor} listName={listName} />
          )}
        </View>
      )}
      <ItemPickerSheet
        isOpen={itemPicker.isOpen}
        onClose={itemPicker.close}
        title="Choose a part"
        type="part"
        onSelect={(item) =>
          editor.setEditedPart({ item, colorId: null, quantity: 1, replacedKey: null })
        }
      />
      {editedPart && <PartSheet editor={editor} editedPart={editedPart} />}
    </>
  );
}
