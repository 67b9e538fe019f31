import { useTranslation } from 'react-i18next';
import { Button, Sheet } from '@/components/ui';
import { SplitEditor, type SplitEditorProps } from './split-editor';
import { useLastSplit } from './use-last-split';

/** One expense's own split. Each change applies at once. */
export function LineSplitSheet({
  title,
  onClose,
  ...editor
}: SplitEditorProps & { title: string; onClose: () => void }) {
  const { t } = useTranslation();
  const { remember } = useLastSplit();

  function close() {
    remember(editor.total, editor.entries);
    onClose();
  }

  return (
    <Sheet
      open
      title={title}
      onClose={close}
      footer={<Button label={t('common.done')} onPress={close} className="flex-1" />}
    >
      <SplitEditor {...editor} />
    </Sheet>
  );
}
