import { without } from 'es-toolkit';
import { useEffect, useId } from 'react';
import { Modal, type ModalProps } from 'react-native';
import { create } from 'zustand';

const useShown = create<{ ids: string[] }>(() => ({ ids: [] }));

/** A modal that hides from screen readers while another lies over it, which a browser does not do by itself. */
export function StackedModal(props: ModalProps) {
  const id = useId();
  const isCovered = useShown(({ ids }) => ids.slice(0, -1).includes(id));
  useEffect(() => () => useShown.setState(({ ids }) => ({ ids: without(ids, id) })), [id]);
  const onShow = () => useShown.setState(({ ids }) => ({ ids: ids.includes(id) ? ids : [...ids, id] }));
  return <Modal {...props} aria-hidden={isCovered} onShow={onShow} />;
}
