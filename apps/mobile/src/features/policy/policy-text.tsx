import { attempt } from 'es-toolkit';
import type { MarkedToken, Token, Tokens } from 'marked';
import { type ReactNode, useMemo } from 'react';
import { Linking, View } from 'react-native';
import { cn } from 'tailwind-variants';
import { Text, type TextProps } from '@/components/ui';
import { toastError } from '@/lib/toast-error';
import { parsePolicy } from './parse-policy';

/** What is nested deeper than this is shown as it was typed. */
const MAX_DEPTH = 12;
const OPENABLE = /^(https?|mailto):/i;

type Look = Pick<TextProps, 'variant' | 'weight' | 'tone'>;

const MARKS = {
  strong: { weight: 'semibold' },
  del: { className: 'line-through' },
} as const;

function inline(tokens: Token[], look: Look, depth: number): ReactNode[] {
  return (tokens as MarkedToken[]).map((token, key) => {
    const nested = (children: Token[], more: TextProps) => {
      const style = { ...look, ...more };
      const { variant, weight, tone } = style;
      return (
        <Text key={key} {...style}>
          {inline(children, { variant, weight, tone }, depth + 1)}
        </Text>
      );
    };
    if (depth > MAX_DEPTH) return token.raw;
    switch (token.type) {
      case 'strong':
      case 'del':
        return nested(token.tokens, MARKS[token.type]);
      case 'link':
        return OPENABLE.test(token.href)
          ? nested(token.tokens, {
              role: 'link',
              tone: 'accent',
              className: 'underline',
              onPress: () => Linking.openURL(token.href).catch(toastError),
            })
          : token.raw;
      case 'br':
        return '\n';
      case 'escape':
      case 'codespan':
        return token.text;
      default:
        return token.raw;
    }
  });
}

function blocks(tokens: Token[], depth: number): ReactNode[] {
  return (tokens as MarkedToken[]).map((token, key) => {
    if (depth > MAX_DEPTH) return <Text key={key}>{token.raw}</Text>;
    switch (token.type) {
      case 'space':
        return null;
      case 'hr':
        return <View key={key} className="h-px bg-rule" />;
      case 'heading': {
        const look: Look =
          token.depth > 2 ? { weight: 'semibold' } : { variant: token.depth === 1 ? 'title' : 'large' };
        return (
          <Text
            key={key}
            role="heading"
            aria-level={Math.min(token.depth + 1, 6)}
            {...look}
            className={cn(key > 0 && 'pt-3')}
          >
            {inline(token.tokens, look, depth)}
          </Text>
        );
      }
      case 'paragraph':
      case 'text':
        return (
          <Text key={key} selectable>
            {token.tokens ? inline(token.tokens, {}, depth) : token.text}
          </Text>
        );
      case 'list':
        return <Items key={key} list={token} depth={depth} />;
      case 'blockquote':
        return (
          <View key={key} className="gap-2 border-l-2 border-edge pl-3">
            {blocks(token.tokens, depth + 1)}
          </View>
        );
      case 'table':
        return <Table key={key} table={token} />;
      default:
        return (
          <Text key={key} selectable>
            {token.raw.trim()}
          </Text>
        );
    }
  });
}

function Items({ list: { items, ordered, start }, depth }: { list: Tokens.List; depth: number }) {
  return (
    <View role="list" className="gap-1.5">
      {items.map((item, index) => (
        <View key={index} role="listitem" className="flex-row gap-1.5">
          <Text tone="muted" tabular className="min-w-4">
            {ordered ? `${Number(start) + index}.` : '•'}
          </Text>
          <View className="flex-1 gap-1.5">{blocks(item.tokens, depth + 1)}</View>
        </View>
      ))}
    </View>
  );
}

function Table({ table: { header, rows } }: { table: Tokens.Table }) {
  return (
    <View className="rounded-field bg-panel px-3">
      {[header, ...rows].map((cells, row) => {
        const look: Look = { variant: 'secondary', tone: 'ink', weight: row === 0 ? 'semibold' : 'normal' };
        return (
          <View key={row} className={cn('flex-row gap-3 py-2', row > 0 && 'border-t border-rule')}>
            {cells.map(({ tokens }, column) => (
              <Text key={column} {...look} className="flex-1">
                {inline(tokens, look, 0)}
              </Text>
            ))}
          </View>
        );
      })}
    </View>
  );
}

/** Draws Markdown as native text. Nothing becomes HTML, so whatever looks like it stays as it was typed. */
export function PolicyText({ body }: { body: string }) {
  const content = useMemo(() => {
    const [, tokens] = attempt(() => parsePolicy(body));
    return tokens ? blocks(tokens, 0) : <Text>{body}</Text>;
  }, [body]);
  return <View className="gap-2 px-0.5">{content}</View>;
}
