import {hasSubtitleExtension, removeExtension} from '@core/formats';

const DOCUMENT_NAME = /\.(epub|pdf|txt|text)$/i;
const EPISODE_CODE = /s0*(\d+)[ ._-]?e0*(\d+)/;
/** A suffix such as `.en-US` or ` (简体)`. One with a digit belongs to another file's name. */
const LANGUAGE_SUFFIX = /^([^a-z\d]\D*)?$/;
const ENGLISH_SUFFIX = /(^|[^a-z])(en|eng|english)($|[^a-z])|英/;
const CHINESE_SUFFIX =
  /(^|[^a-z])(zho?|ch[ist]|chinese|cn|[st]c|gb)($|[^a-z])|[中简繁簡双雙]/;
const SECONDARY_VARIANT =
  /(^|[^a-z])(cht|tc|tw|hk|hant|sdh|forced)($|[^a-z])|繁/;

interface NamedFile {
  name: string;
}

export interface FileGroup<File> {
  file: File;
  /** In the order of attachment: the English text, and then its translation. */
  subtitles: File[];
}

/** iOS reports names in decomposed form. */
function getStem({name}: NamedFile): string {
  return removeExtension(name).normalize().toLowerCase();
}

function getEpisodeCode(file: NamedFile): string | undefined {
  return EPISODE_CODE.exec(getStem(file))?.slice(1).join();
}

/** Returns what follows the name of `media` in that of `subtitles`, or null if the names differ otherwise. */
function getSuffix(subtitles: NamedFile, media: NamedFile): string | null {
  const mediaStem = getStem(media);
  const stem = getStem(subtitles).replace(
    media.name.normalize().toLowerCase(),
    () => mediaStem,
  );
  const suffix = stem.slice(mediaStem.length);
  return stem.startsWith(mediaStem) && LANGUAGE_SUFFIX.test(suffix)
    ? suffix
    : null;
}

function findMedia<File extends NamedFile>(
  subtitles: File,
  mediaFiles: File[],
  isAnyNameAccepted: boolean,
): File | undefined {
  const [longestMatch] = mediaFiles
    .filter(media => getSuffix(subtitles, media) !== null)
    .sort((a, b) => getStem(b).length - getStem(a).length);
  if (longestMatch) {
    return longestMatch;
  }
  const code = getEpisodeCode(subtitles);
  const candidates = mediaFiles.filter(media => {
    const mediaCode = getEpisodeCode(media);
    return code && mediaCode ? code === mediaCode : isAnyNameAccepted;
  });
  return candidates.length === 1 ? candidates[0] : undefined;
}

/** Selects at most one English and one Chinese file, so that no other language replaces the text. */
function selectSubtitles<File extends NamedFile>(
  media: File,
  files: File[],
): File[] {
  const getLabel = (file: File) => getSuffix(file, media) ?? getStem(file);
  const isChinese = (file: File) => CHINESE_SUFFIX.test(getLabel(file));
  const findMain = (candidates: File[]) =>
    candidates.find(file => !SECONDARY_VARIANT.test(getLabel(file))) ??
    candidates[0];

  const otherFiles = files.filter(file => !isChinese(file));
  const unlabelled = otherFiles.find(file => getLabel(file) === '');
  const english =
    findMain(otherFiles.filter(file => ENGLISH_SUFFIX.test(getLabel(file)))) ??
    unlabelled ??
    otherFiles[0];
  const chinese = findMain(files.filter(isChinese)) ?? unlabelled;
  return [...new Set([english, chinese])].filter(file => file !== undefined);
}

/** Gives each media file its subtitles. Without any media file, each subtitle file is a text of its own. */
export function pairFiles<File extends NamedFile>(
  files: File[],
): {groups: FileGroup<File>[]; unpairedSubtitles: File[]} {
  const subtitleFiles = files.filter(({name}) => hasSubtitleExtension(name));
  const otherFiles = files.filter(file => !subtitleFiles.includes(file));
  const mediaFiles = otherFiles.filter(({name}) => !DOCUMENT_NAME.test(name));
  if (mediaFiles.length === 0) {
    return {
      groups: files.map(file => ({file, subtitles: []})),
      unpairedSubtitles: [],
    };
  }
  const isAnyNameAccepted =
    mediaFiles.length === 1 &&
    mediaFiles.every(media =>
      subtitleFiles.every(file => getSuffix(file, media) === null),
    );
  const mediaBySubtitles = new Map(
    subtitleFiles.map(file => [
      file,
      findMedia(file, mediaFiles, isAnyNameAccepted),
    ]),
  );
  const listSubtitles = (media: File | undefined) =>
    subtitleFiles.filter(file => mediaBySubtitles.get(file) === media);
  return {
    groups: otherFiles.map(file => ({
      file,
      subtitles: selectSubtitles(file, listSubtitles(file)),
    })),
    unpairedSubtitles: listSubtitles(undefined),
  };
}
