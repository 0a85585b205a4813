export interface Page<Item, Cursor> {
  items: Item[];
  /** The argument that requests the next page, or null on the last page. */
  nextCursor: Cursor | null;
}
