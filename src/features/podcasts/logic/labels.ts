import dayjs from 'dayjs';
import type {TFunction} from 'i18next';

import {type Episode, FEED_LIMITS, FeedError} from '@core/formats';
import {LinkError} from '@core/links';
import type {Podcast} from '@core/podcasts';

type Translate = TFunction<'podcasts'>;

const LINK_ERROR_CODES = [
  'offline',
  'unreachable',
  'timeout',
  'notFound',
  'forbidden',
] as const;

export function getFeedErrorCode(error: unknown) {
  if (error instanceof LinkError) {
    return LINK_ERROR_CODES.find(code => code === error.code) ?? 'hostError';
  }
  return error instanceof FeedError ? error.code : 'storage';
}

export function getFeedErrorMessage(t: Translate, error: unknown): string {
  return t(`errors.${getFeedErrorCode(error)}`, {
    maxMegabytes: FEED_LIMITS.byteCount / 1024 ** 2,
    maxEpisodeCount: FEED_LIMITS.episodeCount,
  });
}

function formatDate(t: Translate, time: number): string {
  const date = dayjs(time);
  return date.format(
    t(date.isSame(dayjs(), 'year') ? 'dateFormat.short' : 'dateFormat.long'),
  );
}

function formatDuration(t: Translate, durationSec: number): string {
  const totalMinutes = Math.max(Math.round(durationSec / 60), 1);
  const hours = Math.floor(totalMinutes / 60);
  return t(hours > 0 ? 'duration.hours' : 'duration.minutes', {
    hours,
    minutes: totalMinutes % 60,
  });
}

export function formatEpisodeDetails(
  t: Translate,
  {publishedAt, durationSec, isVideo}: Episode,
): string {
  return [
    publishedAt !== null && formatDate(t, publishedAt),
    durationSec !== null && formatDuration(t, durationSec),
    isVideo && t('episode.video'),
  ]
    .filter(Boolean)
    .join(' · ');
}

export function formatPodcastDetails(
  t: Translate,
  {refreshedAt, episodeCount, lastPublishedAt}: Podcast,
): string {
  if (refreshedAt === null) {
    return t('notLoaded');
  }
  const countLabel = t('episodeCount', {count: episodeCount});
  return lastPublishedAt === null
    ? countLabel
    : `${countLabel} · ${t('latest', {date: formatDate(t, lastPublishedAt)})}`;
}
