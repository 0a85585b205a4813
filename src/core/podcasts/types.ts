import type {Importer} from '@core/corpus';
import type {Database} from '@core/db';
import type {LinkPlatform} from '@core/links';

export interface PodcastDependencies {
  platform: LinkPlatform;
  database: Database;
  importer: Importer;
  getTime(): number;
}
