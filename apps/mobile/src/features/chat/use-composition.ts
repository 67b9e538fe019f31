import type { DocumentDetail } from '@defray/core';
import { pick } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useLineName } from '@/features/lines/use-line-name';
import { useErrorText } from '@/lib/api';
import { CameraDenied, keepFile, pickFiles, takeBytes, type FileSource, type PickedFile } from '@/lib/files';
import { useCompany, useMe } from '@/lib/session';
import { linesOf } from '@/lib/sync';
import { send } from './outgoing';

// In memory only, because a text can be marked confidential after it has been typed.
const unfinished = new Map<string, { text: string; confidential: boolean; readerIds?: string[] }>();

export type ComposerProps = { document: DocumentDetail; asks: boolean };

/** The message that is being written. */
export function useComposition({ document, asks }: ComposerProps) {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const [{ id: senderId }, { id: companyId }] = [useMe(), useCompany()];
  const nameOf = useLineName();
  const key = `${senderId} ${document.id}`;
  const [written, setWritten] = useState(unfinished.get(key) ?? { text: '', confidential: false });
  const [question, setQuestion] = useState(asks);
  const [lineId, setLineId] = useState<string>();
  const [images, setImages] = useState<PickedFile[]>([]);
  const [fault, setFault] = useState<string>();

  const lines = linesOf(document).map((line) => ({ ...pick(line, ['id', 'amount', 'currency']), label: nameOf(line) }));
  const line = lines.find(({ id }) => id === lineId) ?? null;

  function write(changes: Partial<typeof written>) {
    const next = { ...written, ...changes };
    unfinished.set(key, next);
    setWritten(next);
    setFault(undefined);
  }

  const attachFrom = (source: FileSource) =>
    pickFiles(source).then(
      (picked) => setImages((earlier) => [...earlier, ...picked]),
      (error: unknown) => setFault(error instanceof CameraDenied ? t('files.cameraDenied') : errorText(error)),
    );

  /** Confidential stays on afterwards, so that the next line of the same thought does not go out in the open. */
  async function submit() {
    const { confidential, readerIds } = written;
    const text = written.text.trim();
    if (!text && images.length === 0) return setFault(errorText({ code: 'message_empty' }));
    const shared = {
      companyId,
      senderId,
      docId: document.id,
      line,
      question,
      confidential,
      readerIds: confidential ? readerIds : undefined,
    };
    if (text) send({ ...shared, text });
    write({ text: '' });
    setImages([]);
    setLineId(undefined);
    setQuestion(false);
    const imageFaults: string[] = [];
    for (const image of images) {
      try {
        send(confidential ? { ...shared, bytes: await takeBytes(image) } : { ...shared, image: await keepFile(image) });
      } catch (error) {
        imageFaults.push(t('files.notAttached', { name: image.name, reason: errorText(error) }));
        setFault(imageFaults.join('\n'));
      }
    }
  }

  return { ...written, question, lines, line, images, fault, write, setLineId, setImages, attachFrom, submit };
}

export type Composition = ReturnType<typeof useComposition>;
