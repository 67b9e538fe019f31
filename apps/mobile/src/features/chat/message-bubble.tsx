import type { Message, StoredFile } from '@defray/core';
import { compact, difference } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { cn } from 'tailwind-variants';
import { Avatar, Icon, Text, TextLink } from '@/components/ui';
import { useNames } from '@/features/documents/use-names';
import { ReceiptThumbnail } from '@/features/files/receipt-thumbnail';
import { ReceiptViewer } from '@/features/files/receipt-viewer';
import { useErrorText } from '@/lib/api';
import { useFormat } from '@/lib/format';
import { discard, resend, type Outgoing } from './outgoing';
import { SecretBubble } from './secret-bubble';

const IMAGE_SIZE = 176;

type MessageBubbleProps = { message: Message | Outgoing; startsRun?: boolean; onOpenSecret: (id: string) => void };

export function MessageBubble({ message, startsRun, onOpenSecret }: MessageBubbleProps) {
  const format = useFormat();
  const { myId, nameOf } = useNames();
  const { id, senderId, text, image, line, confidential } = message;
  const isMine = senderId === myId;

  return (
    <View className={cn('flex-row gap-2', startsRun ? 'pt-4' : 'pt-3', isMine ? 'pl-12' : 'pr-8')}>
      {!isMine && (
        <View className="w-7">{startsRun && <Avatar id={senderId} name={nameOf(senderId)} size="small" />}</View>
      )}
      <View className={cn('flex-1 gap-1', isMine ? 'items-end' : 'items-start')}>
        {!isMine && startsRun && (
          <Text variant="secondary" weight="semibold" tone="ink" numberOfLines={1} className="max-w-full">
            {nameOf(senderId)}
          </Text>
        )}
        {line && (
          <View className="max-w-full flex-row items-center gap-1.5 rounded-field bg-violet-soft px-2.5 py-1">
            <Icon name="receipt-text" tone="violet" size={14} />
            <Text variant="secondary" weight="medium" tone="violet" className="shrink">
              {compact([line.label, format.money(line.amount, line.currency)]).join(' · ')}
            </Text>
          </View>
        )}
        {confidential && <SecretBubble message={message} onOpen={() => onOpenSecret(id)} />}
        {image && <Picture key={image.id} file={image} />}
        {text && !confidential ? (
          <View className={cn('max-w-full rounded-panel px-3.5 py-2', isMine ? 'bg-ink' : 'bg-panel')}>
            <Text selectable tone={isMine ? 'page' : 'ink'}>
              {text}
            </Text>
          </View>
        ) : null}
        {'position' in message ? <Receipt message={message} /> : <Sending message={message} />}
      </View>
    </View>
  );
}

function Picture({ file }: { file: StoredFile }) {
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <ReceiptThumbnail file={file} size={IMAGE_SIZE} onPress={() => setOpen(true)} />
      <ReceiptViewer files={[file]} openId={isOpen ? file.id : null} onClose={() => setOpen(false)} />
    </>
  );
}

function Receipt({
  message: { senderId, readerIds, readBy, confidential, question, createdAt },
}: {
  message: Message;
}) {
  const { t } = useTranslation();
  const format = useFormat();
  const { myId, nameOf } = useNames();
  const isMine = senderId === myId;
  const unreadBy = difference(readerIds, readBy);
  const names = (userIds: string[]) => ({ names: format.list(userIds.map(nameOf)) });
  return (
    <Text variant="caption" className={cn('px-1', isMine && 'text-right')}>
      {compact([
        format.time(createdAt),
        question && t('chat.question'),
        isMine &&
          readBy.length > 0 &&
          (confidential || unreadBy.length > 0 ? t('chat.readBy', names(readBy)) : t('chat.read')),
        isMine && confidential && unreadBy.length > 0 && t('chat.unreadBy', names(unreadBy)),
      ]).join(' · ')}
    </Text>
  );
}

function Sending({ message }: { message: Outgoing }) {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const { failure } = message;
  if (!failure)
    return (
      <Text variant="caption" className="px-1">
        {t('chat.sending')}
      </Text>
    );
  return (
    <View className="-my-1.5 max-w-full flex-row items-center gap-3 px-1">
      <Text role="alert" variant="caption" tone="danger" className="shrink">
        {failure.refusal ? errorText(failure.refusal) : t('chat.notSent')}
      </Text>
      <TextLink label={t('common.delete')} tone="muted" onPress={() => discard(message)} />
      <TextLink label={t('common.retry')} onPress={() => resend(message)} className="items-end" />
    </View>
  );
}
