import {
  createBook,
  createEpisode,
  createVideo,
  type SourceContent,
} from './createFiles';
import {EMAIL_ARTICLE, PROCRASTINATION_ARTICLE} from './material/articles';
import {EPISODE, VIDEO} from './material/recordings';
import {STORY} from './material/story';

/** A Source of the demo account, and how the learner has studied it. */
export interface DemoSource extends SourceContent {
  title: string;
  folderName: string;
  firstDaysAgo: number;
  lastDaysAgo: number;
  /** The share of the Sentences that is read or heard, from 0 to 1. */
  progress: number;
  savedCount: number;
}

const FOLDER_NAMES = {fiction: '小说', work: '职场', life: '生活'};

/** Generates the files of all Sources, and lists the oldest Source first. */
export async function createLibrary(): Promise<DemoSource[]> {
  const [episode, video, book] = await Promise.all([
    createEpisode(),
    createVideo(),
    createBook(),
  ]);
  return [
    {
      file: {name: 'article.txt', content: PROCRASTINATION_ARTICLE.text},
      title: PROCRASTINATION_ARTICLE.title,
      folderName: FOLDER_NAMES.life,
      firstDaysAgo: 60,
      lastDaysAgo: 44,
      progress: 1,
      savedCount: 17,
    },
    {
      file: {name: 'article.txt', content: EMAIL_ARTICLE.text},
      title: EMAIL_ARTICLE.title,
      folderName: FOLDER_NAMES.work,
      firstDaysAgo: 43,
      lastDaysAgo: 25,
      progress: 1,
      savedCount: 12,
    },
    {
      ...episode,
      title: EPISODE.title,
      folderName: FOLDER_NAMES.work,
      firstDaysAgo: 34,
      lastDaysAgo: 6,
      progress: 0.85,
      savedCount: 13,
    },
    {
      ...book,
      title: STORY.title,
      folderName: FOLDER_NAMES.fiction,
      firstDaysAgo: 24,
      lastDaysAgo: 0,
      progress: 0.52,
      savedCount: 32,
    },
    {
      ...video,
      title: VIDEO.title,
      folderName: FOLDER_NAMES.life,
      firstDaysAgo: 5,
      lastDaysAgo: 1,
      progress: 0.3,
      savedCount: 5,
    },
  ];
}
