import type {ApiClient} from '@core/api';
import {findPhraseByLemma} from '@core/corpus';
import type {Database} from '@core/db';

/** Replaces the stored Links of `lemma` with the server's. If the request fails, they stay. */
export async function refreshLinks(
  {api, database}: {api: ApiClient; database: Database},
  lemma: string,
  now: number,
): Promise<void> {
  const phrase = await findPhraseByLemma(database, lemma);
  const {definitionZh, definitionEn} = phrase ?? {};
  const links = await api.request('post', '/links', {
    body: {lemma, definitionZh, definitionEn},
  });
  await database.write(async transaction => {
    await transaction.modify(
      'link_centers',
      'DELETE FROM link_centers WHERE lemma = ?',
      [lemma],
    );
    await transaction.modify(
      'link_centers',
      'INSERT INTO link_centers VALUES (?, ?, ?, ?)',
      [lemma, links.definitionZh, links.definitionEn, now],
    );
    for (const [index, neighbor] of links.neighbors.entries()) {
      await transaction.modify(
        'links',
        'INSERT INTO links VALUES (?, ?, ?, ?, ?, ?, ?)',
        [
          lemma,
          index,
          neighbor.lemma,
          neighbor.score,
          Number(neighbor.isOpposite),
          neighbor.definitionZh,
          neighbor.definitionEn,
        ],
      );
    }
  });
}
