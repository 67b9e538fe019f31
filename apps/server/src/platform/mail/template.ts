import type { Language } from '@defray/core';
import { compact, escape } from 'es-toolkit';

export interface Letter {
  language: Language;
  heading: string;
  lines: readonly string[];
  /** Printed large, for typing into the app. */
  code?: string;
  link?: { label: string; url: string };
  footer?: string;
}

const FONT = "Inter,-apple-system,'Segoe UI',Roboto,'PingFang SC','Microsoft YaHei',sans-serif";

const paragraph = (style: string, text?: string) =>
  text ? `<p style="white-space:pre-line;${style}">${escape(text)}</p>` : '';

const button = ({ label, url }: NonNullable<Letter['link']>) =>
  `<p style="margin:24px 0 0"><a href="${escape(url)}" style="display:inline-block;padding:13px 24px;border-radius:14px;background:#111312;color:#FBFBFA;font-weight:600;text-decoration:none">${escape(label)}</a></p>`;

/** Tables and inline styles, since that is what every mail program draws. It loads nothing. */
export function renderLetter({ language, heading, lines, code, link, footer }: Letter) {
  const html = `<!doctype html>
<html lang="${language}"><head><meta charset="utf-8"><meta name="viewport" content="width=device-width"><title>${escape(heading)}</title></head>
<body style="margin:0;padding:24px 16px;background:#FBFBFA">
<table role="presentation" align="center" cellpadding="0" cellspacing="0" style="width:100%;max-width:520px;font:15px/1.5 ${FONT};color:#111312;overflow-wrap:anywhere">
<tr><td style="padding:0 24px 16px;font-size:17px;font-weight:700;color:#0B6B57">Defray</td></tr>
<tr><td style="padding:24px;border-radius:16px;background:#F0F0EE">
<h1 style="margin:0;font-size:20px;line-height:1.3">${escape(heading)}</h1>
${lines.map((line) => paragraph('margin:12px 0 0', line)).join('\n')}
${paragraph('margin:16px 0 0;font-size:24px;font-weight:700;letter-spacing:2px', code)}
${link ? button(link) : ''}
</td></tr>
<tr><td style="padding:16px 24px 0">${paragraph('margin:0;font-size:13px;color:#5C6260', footer)}</td></tr>
</table></body></html>`;
  return { html, text: compact([heading, ...lines, code, link && `${link.label}: ${link.url}`, footer]).join('\n\n') };
}
