const FONT_URLS = import.meta.glob<string>(
  ['../../../assets/fonts/*.ttf', '../../../generated/fonts/*.ttf'],
  {query: '?url', import: 'default', eager: true},
);

export async function readFont(fileName: string): Promise<Uint8Array> {
  const [, url] =
    Object.entries(FONT_URLS).find(([path]) => path.endsWith(`/${fileName}`)) ??
    [];
  if (!url) {
    throw new Error(`There is no font ${fileName}. Run npm run build:fonts.`);
  }
  const response = await fetch(url);
  return new Uint8Array(await response.arrayBuffer());
}
