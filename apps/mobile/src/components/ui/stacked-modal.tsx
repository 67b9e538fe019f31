import { without } from 'es-toolkit';
import { useEffect, useId } from 'react';
import { Modal, type ModalProps } from 'react-native';
import { create } from 'zustand';
import { useBrowserBack } from './use-browser-back';

const useShown = create<{ ids: string[] }>(() => ({ ids: [] }));

/** Adds what a browser's modals lack: a covered one is hidden from screen readers, and Back closes the topmost. */
export function StackedModal(props: ModalProps & { onRequestClose: () => void }) {
  const id = useId();
  const isCovered = useShown(({ ids }) => ids.slice(0, -1).includes(id));
  useBrowserBack(!isCovered, props.onRequestClose);
  useEffect(() => () => useShown.setState(({ ids }) => ({ ids: without(ids, id) })), [id]);
  const onShow = () => useShown.setState(({ ids }) => ({ ids: ids.includes(id) ? ids : [...ids, id] }));
  return <Modal {...props} aria-hidden={isCovered} onShow={onShow} />;
}
