import type {Rect} from './geometry';

/** Each name has its style in page.css. */
type LayerName =
  | 'spoken'
  | 'highlight'
  | 'saved'
  | 'suggested'
  | 'lookup'
  | 'selection'
  | 'handles';

export function clearLayer(root: ParentNode, name: LayerName): void {
  root.querySelector(`[data-layer="${name}"]`)?.remove();
}

/** Replaces the layer `name` with one box for each of `rects`. The text's layout is unaffected. */
export function drawLayer(
  overlay: HTMLElement,
  name: LayerName,
  rects: Rect[],
): void {
  const origin = overlay.getBoundingClientRect();
  const layer = overlay.ownerDocument.createElement('div');
  layer.dataset.layer = name;
  for (const {left, top, right, bottom} of rects) {
    const box = overlay.ownerDocument.createElement('div');
    box.style.left = `${left - origin.left}px`;
    box.style.top = `${top - origin.top}px`;
    box.style.width = `${right - left}px`;
    box.style.height = `${bottom - top}px`;
    layer.append(box);
  }
  clearLayer(overlay, name);
  overlay.append(layer);
}
