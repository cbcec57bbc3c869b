import { ListCard } from '@/components/cards/ListCard';
import { ListRow } from '@/components/cards/ListRow';
import { Field } from '@/components/forms/Field';
import { Row } from '@/components/layout/Row';
import { TextButton } from '@/components/primitives/TextButton';
import { useColors } from '@/hooks/useColors';
import { countPieces, getMocPartKey } from '@/utils/mocParts';
import { formatCount } from '@/utils/numbers';

import { EditablePartRow } from './EditablePartRow';
import type { PartsEditor } from './usePartsEditor';

const PREVIEW_ROW_COUNT = 3;

/** Shows the first rows only: the whole list is virtualized in `PartsListView`. */
export function PartsField({ editor }: { editor: PartsEditor }) {
  const { parts } = editor;
  const { findColor } = useColors();
  return (
    <Field label="Parts list" detail={formatCount(countPieces(parts), 'part')}>
      <ListCard>
        {parts.slice(0, PREVIEW_ROW_COUNT).map((part) => (
          <EditablePartRow
            key={getMocPartKey(part)}
            part={part}
            color={findColor(part.colorId)}
            onEdit={editor.editPart}
            onQuantityChange={editor.setQuantity}
          />
        ))}
        {parts.length > 0 && (
          <ListRow
            icon="list-outline"
            title="See the whole list"
            value={formatCount(parts.length, 'row')}
            onPress={editor.listView.open}
          />
        )}
        <Row>
          <TextButton label="Add part" icon="add" flex={1} onPress={editor.itemPicker.open} />
          <TextButton
            label="Import CSV"
            icon="download-outline"
            flex={1}
            onPress={editor.importView.open}
          />
        </Row>
      </ListCard>
    </Field>
  );
}
