const SPECIAL_CHARACTER = /[&<>"]/;
const COMMON_TAG =
  /<(br|hr)\s*\/?>|<img\s[^<>]*>|<\/(a|b|i|u|p|em|strong|div|span|font|li|table)>/i;

export function escapeHtml(text: string): string {
  return SPECIAL_CHARACTER.test(text)
    ? text
        .replaceAll('&', '&amp;')
        .replaceAll('<', '&lt;')
        .replaceAll('>', '&gt;')
        .replaceAll('"', '&quot;')
    : text;
}

export function convertLineBreaks(html: string): string {
  return html.trim().replace(/\r\n?|\n/g, '<br>');
}

/** Keeps markup, which many dictionaries have in fields that they declare as plain text. */
export function convertTextToHtml(text: string): string {
  if (COMMON_TAG.test(text)) {
    return `<div>${convertLineBreaks(text)}</div>`;
  }
  return text
    .split(/[\r\n]+/)
    .map(line => line.trim())
    .filter(line => line !== '')
    .map(line => `<div>${escapeHtml(line)}</div>`)
    .join('');
}

export function formatReading(reading: string): string {
  return reading && `<div class="phonetic">${escapeHtml(reading)}</div>`;
}
