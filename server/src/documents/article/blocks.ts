import {type Block, normalizeText} from '@phrasetrail/text';

const HEADING_TAG = /^h[12]$/;
const SUBHEADING_TAG = /^h[3-6]$/;
const BLOCK_TAG =
  /^(?:address|article|blockquote|br|caption|center|d[dlt]|details|div|figure|h[1-6r]|header|li|main|[ou]l|p|pre|section|summary|table|tr)$/;
const CELL_TAG = /^t[dh]$/;

function getBlockKind(tag: string, parentKind: Block['kind']): Block['kind'] {
  if (HEADING_TAG.test(tag)) {
    return 'heading';
  }
  return SUBHEADING_TAG.test(tag) ? 'subheading' : parentKind;
}

export function createBlocks(root: Node): Block[] {
  const blocks: Block[] = [];
  let pendingText = '';

  function flushBlock(kind: Block['kind']): void {
    const text = normalizeText(pendingText);
    pendingText = '';
    if (text !== '') {
      blocks.push({kind, text});
    }
  }

  function visitNode(node: Node, parentKind: Block['kind']): void {
    const tag = node.nodeName.toLowerCase();
    const kind = getBlockKind(tag, parentKind);
    const isSpace =
      CELL_TAG.test(tag) || (tag === 'br' && kind !== 'paragraph');
    const isBlock = !isSpace && BLOCK_TAG.test(tag);
    if (node.nodeType === node.TEXT_NODE) {
      pendingText += node.textContent;
    } else if (isSpace) {
      pendingText += ' ';
    } else if (isBlock) {
      flushBlock(parentKind);
    }
    node.childNodes.forEach(child => visitNode(child, kind));
    if (isBlock) {
      flushBlock(kind);
    }
  }

  visitNode(root, 'paragraph');
  flushBlock('paragraph');
  return blocks;
}
