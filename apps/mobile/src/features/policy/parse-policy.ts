import { Marked, type Token } from 'marked';

const BOLD = /^\*\*(?=[^\s*])([\s\S]*?[^\s*])\*\*/;

// Standard Markdown also treats a single `*` or `~` as a delimiter, which renders "100*3 or 50*2" as "1003 or 502".
// It also leaves `**注意：**发票` unparsed, because no space follows the closing delimiter.
const markdown = new Marked({
  gfm: true,
  breaks: true,
  tokenizer: {
    emStrong(source) {
      const [raw, text] = BOLD.exec(source) ?? [];
      if (!raw || !text) return undefined;
      return { type: 'strong', raw, text, tokens: this.lexer.inlineTokens(text) };
    },
    // Returning `false` delegates to the default tokenizer.
    del: (source) => (source.startsWith('~~') ? false : undefined),
  },
});

/** Parses `body` as Markdown in which only `**bold**` and `~~strikethrough~~` are inline styles. */
export const parsePolicy = (body: string): Token[] => markdown.lexer(body);
