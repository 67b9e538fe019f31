import { MAX_MESSAGE_LENGTH } from '@defray/core';
import { without } from 'es-toolkit';
import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { Platform, View, type TextInputKeyPressEvent } from 'react-native';
import { cn } from 'tailwind-variants';
import { Banner, IconButton, Input, Note } from '@/components/ui';
import { ComposerChips } from './composer-chips';
import { useComposition, type ComposerProps } from './use-composition';

const THUMBNAIL = { width: 44, height: 44 };

export function Composer(props: ComposerProps) {
  const { t } = useTranslation();
  const composition = useComposition(props);
  const { text, confidential, question, images, fault, write, setImages, attachFrom, submit } = composition;

  /** On a real keyboard Enter sends, unless it is picking a Chinese word or Shift asks for a new line. */
  function sendOnEnter(event: TextInputKeyPressEvent) {
    const { key, shiftKey, isComposing, keyCode } = event.nativeEvent as unknown as KeyboardEvent;
    if (Platform.OS !== 'web' || key !== 'Enter' || shiftKey || isComposing || keyCode === 229) return;
    event.preventDefault();
    void submit();
  }

  return (
    <View className="-mt-1 flex-1 gap-2.5">
      <ComposerChips documentId={props.document.id} {...composition} />
      {fault ? <Banner tone="danger">{fault}</Banner> : null}
      {question && <Note icon="clock">{t('chat.askHint')}</Note>}
      {images.length > 0 && (
        <View className="flex-row flex-wrap gap-2">
          {images.map((image) => (
            <View key={image.uri} className="flex-row overflow-hidden rounded-field bg-panel">
              <Image source={{ uri: image.uri }} accessibilityLabel={image.name} cachePolicy="none" style={THUMBNAIL} />
              <IconButton
                icon="x"
                tone="muted"
                label={t('files.remove', { name: image.name })}
                onPress={() => setImages(without(images, image))}
              />
            </View>
          ))}
        </View>
      )}
      <View className="flex-row items-end gap-2">
        <View
          className={cn(
            'flex-1 flex-row items-end rounded-button border pl-3.5',
            confidential ? 'border-warning bg-warning-soft' : 'border-edge web:focus-within:border-ink',
          )}
        >
          <Input
            aria-label={t('chat.message')}
            placeholder={t(
              confidential ? 'chat.secret.placeholder' : question ? 'chat.askPlaceholder' : 'chat.message',
            )}
            value={text}
            onChangeText={(typed) => write({ text: typed })}
            onKeyPress={sendOnEnter}
            maxLength={MAX_MESSAGE_LENGTH}
            autoFocus={props.asks}
            autoCorrect={!confidential}
            autoComplete="off"
            multiline
            numberOfLines={Platform.select({ web: 1 })}
            className="max-h-32 flex-1 self-center py-2.5 web:field-sizing-content web:resize-none"
          />
          {Platform.OS !== 'web' && (
            <IconButton
              icon="camera"
              tone="muted"
              label={t('files.from.camera')}
              onPress={() => attachFrom('camera')}
            />
          )}
          <IconButton icon="image" tone="muted" label={t('files.from.gallery')} onPress={() => attachFrom('gallery')} />
        </View>
        <IconButton
          icon={confidential ? 'lock' : 'arrow-up'}
          tone="page"
          label={t('chat.send')}
          onPress={submit}
          className="mb-px bg-ink active:bg-muted web:hover:bg-ink/85"
        />
      </View>
    </View>
  );
}
