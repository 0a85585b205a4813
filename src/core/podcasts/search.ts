import type {Episode} from '@core/formats';

function normalizeSearchText(text: string): string {
  return text.toLowerCase().replace(/[‘’]/g, "'");
}

/** Returns a function that lists the episodes with every word of a query, those with all in the title first. */
export function createEpisodeSearch(episodes: Episode[]) {
  let entries: {episode: Episode; title: string; summary: string}[] | undefined;

  return function searchEpisodes(query: string): Episode[] {
    const words = normalizeSearchText(query).match(/\S+/g);
    if (!words) {
      return episodes;
    }
    entries ??= episodes.map(episode => ({
      episode,
      title: normalizeSearchText(episode.title),
      summary: normalizeSearchText(episode.summary),
    }));
    const titleMatches: Episode[] = [];
    const summaryMatches: Episode[] = [];
    for (const {episode, title, summary} of entries) {
      const missingWords = words.filter(word => !title.includes(word));
      if (missingWords.length === 0) {
        titleMatches.push(episode);
      } else if (missingWords.every(word => summary.includes(word))) {
        summaryMatches.push(episode);
      }
    }
    return titleMatches.concat(summaryMatches);
  };
}
