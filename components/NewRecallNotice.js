import { truncateText } from '../utils/text';
import Notice from './Notice';

const MAX_NAME_PREVIEW_LENGTH = 40;

/** Names the first of the newly recalled `items`, and opens it through `onOpenItem(itemId)`. */
export default function NewRecallNotice({ items, onOpenItem }) {
  const [firstItem] = items;
  const name = truncateText(firstItem.name, MAX_NAME_PREVIEW_LENGTH);
  const isSingle = items.length === 1;
  return (
    <Notice
      tone="red"
      title={isSingle ? 'New recall in your pantry' : `${items.length} pantry items newly recalled`}
      message={isSingle ? `${name}. Check its lot before you eat it.` : `Start with ${name}.`}
      onPress={() => onOpenItem(firstItem.id)}
    />
  );
}
