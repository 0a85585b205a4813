import {MAX_SECTIONS_PER_SOURCE} from '@phrasetrail/corpus';
import type {Block} from '@phrasetrail/text';
import type {PDFDocumentProxy} from 'pdfjs-dist';

import {normalizeMetadata} from '../parsedDocument';

interface OutlineEntry {
  title: string;
  page: number;
}

type OutlineItem = Awaited<ReturnType<PDFDocumentProxy['getOutline']>>[number];

const MAX_DEPTH = 3;
/** Half of the limit is reserved for the continuations of long chapters. */
const MAX_ENTRY_COUNT = MAX_SECTIONS_PER_SOURCE / 2;
const MIN_ENTRY_COUNT = 2;

function flattenItems(items: OutlineItem[], depth = 1): OutlineItem[] {
  return depth > MAX_DEPTH
    ? []
    : items.flatMap(item => [item, ...flattenItems(item.items, depth + 1)]);
}

async function resolvePage(pdf: PDFDocumentProxy, {dest}: OutlineItem) {
  const destination =
    typeof dest === 'string' ? await pdf.getDestination(dest) : dest;
  const target = destination?.[0];
  return (
    (Number.isInteger(target) ? target : await pdf.getPageIndex(target)) + 1
  );
}

/** Returns the entries in page order, without web links and broken destinations. */
export async function readOutline(
  pdf: PDFDocumentProxy,
): Promise<OutlineEntry[]> {
  const items = flattenItems((await pdf.getOutline()) ?? []);
  const entries: OutlineEntry[] = [];
  for (const item of items.slice(0, MAX_ENTRY_COUNT)) {
    const title = normalizeMetadata(item.title);
    const page = await resolvePage(pdf, item).catch(() => null);
    if (title !== null && page !== null) {
      entries.push({title, page});
    }
  }
  return entries.sort((a, b) => a.page - b.page);
}

/** Ignores case, punctuation and a label that only one has, such as "Chapter One". */
function matchesTitle(text: string, title: string): boolean {
  const [shorter = '', longer = ''] = [text, title]
    .map(value => value.toLowerCase().replace(/\P{L}/gu, ''))
    .sort((a, b) => a.length - b.length);
  return longer.endsWith(shorter) && shorter.length > longer.length / 5;
}

/** Prefers the entry's own heading, then any heading on its page, then the next block. */
function findEntryBlock({title, page}: OutlineEntry, blocks: Block[]) {
  const candidates = blocks.filter(block => block.page === page);
  const headings = candidates.filter(block => block.kind !== 'paragraph');
  return (
    [...headings, ...candidates].find(({text}) => matchesTitle(text, title)) ??
    headings[0] ??
    blocks.find(block => (block.page ?? 0) >= page)
  );
}

/** Makes the outline's entries start the sections instead of the headings. */
export function applyOutline(
  blocks: Block[],
  outline: OutlineEntry[],
): Block[] {
  if (outline.length < MIN_ENTRY_COUNT) {
    return blocks;
  }
  const titlesByBlock = new Map(
    outline
      .toReversed()
      .map(entry => [findEntryBlock(entry, blocks), entry.title]),
  );
  return blocks.map(block => ({
    ...block,
    sectionTitle: titlesByBlock.get(block),
  }));
}
