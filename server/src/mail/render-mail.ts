import type { Mail } from './mail.js';

function escapeHtml(text: string): string {
  return text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

function renderHtml({ locale, introduction, highlight, closing }: Mail): string {
  const direction = locale === 'he' ? 'rtl' : 'ltr';
  return `<!doctype html>
<html lang="${locale}" dir="${direction}">
<body style="margin:0;padding:24px;background:#f6f8f7;color:#111827;font:16px/1.5 system-ui,sans-serif">
<div dir="${direction}" style="max-width:440px;margin:0 auto;padding:32px;border-radius:24px;background:#fff">
<p style="margin:0;color:#047857;font-size:22px;font-weight:800">Tendril</p>
<p>${escapeHtml(introduction)}</p>
<p dir="auto" style="padding:20px;border-radius:16px;background:#d1fae5;color:#064e3b;font-size:26px;font-weight:700;text-align:center;overflow-wrap:anywhere">${escapeHtml(highlight)}</p>
<p style="margin:0;color:#4b5563;font-size:14px;white-space:pre-wrap">${escapeHtml(closing)}</p>
</div>
</body>
</html>`;
}

export function renderMail(mail: Mail) {
  return {
    to: { name: '', address: mail.to },
    replyTo: mail.replyTo && { name: '', address: mail.replyTo },
    subject: mail.subject.replace(/[\s\p{Cc}]+/gu, ' '),
    text: `${mail.introduction}\n\n${mail.highlight}\n\n${mail.closing}\n`,
    html: renderHtml(mail),
  };
}
