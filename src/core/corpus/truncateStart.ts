/** Keeps the last `maxLength` code points of `text`, without a partial word. */
export function truncateStart(text: string, maxLength: number): string {
  const characters = [...text];
  if (characters.length <= maxLength) {
    return text;
  }
  const tail = characters.slice(-maxLength).join('');
  return `…${tail.replace(/^\S*\s+/, '')}`;
}
