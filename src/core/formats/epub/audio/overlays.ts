import {MAX_AUDIO_PATH_LENGTH, type Span} from '@phrasetrail/corpus';

import type {BookFiles} from '../bookFiles';
import type {MarkupDocument, MarkupElement} from '../elements';
import type {SpineItem} from '../epubPackage';
import {groupBy} from '../groupBy';
import {type HrefTarget, resolveHref} from '../href';
import {readAudioDuration} from './audioDuration';
import {parseClockValue} from './clockValue';

/** A valid `par` has two children, and an unclosed one contains the rest of its file. */
const MAX_PAR_CHILD_COUNT = 16;

export interface Clip {
  audioPath: string;
  startMs: number;
  /** Null means the end of an audio file whose duration is unknown. */
  endMs: number | null;
}

/** A `par` element: the clip in which the text at `target` is spoken. */
interface OverlayClip extends Clip {
  target: HrefTarget;
}

/** A clip with the range of body text that is spoken in it. */
export interface LocatedClip extends Clip {
  spineIndex: number;
  span: Span;
}

function readClip(
  smil: MarkupDocument,
  par: MarkupElement,
): OverlayClip | null {
  const children = smil.elements.slice(
    par.index + 1,
    Math.min(par.endIndex, par.index + 1 + MAX_PAR_CHILD_COUNT),
  );
  const text = children.find(({name}) => name === 'text')?.attributes;
  const audio = children.find(({name}) => name === 'audio')?.attributes;
  const target = resolveHref(smil.path, text?.src);
  const audioPath = resolveHref(smil.path, audio?.src)?.path;
  const startMs = parseClockValue(audio?.clipbegin ?? '0');
  const endMs = parseClockValue(audio?.clipend ?? '');
  return target &&
    audioPath &&
    audioPath.length <= MAX_AUDIO_PATH_LENGTH &&
    startMs !== null
    ? {target, audioPath, startMs, endMs}
    : null;
}

function getNextStart(clip: Clip, nextClip: Clip | undefined): number | null {
  return nextClip?.audioPath === clip.audioPath &&
    nextClip.startMs > clip.startMs
    ? nextClip.startMs
    : null;
}

/** Returns the playable clips of a media overlay in the order of playback. */
async function readOverlay(
  book: BookFiles,
  path: string | null,
): Promise<OverlayClip[]> {
  if (!path || !(await book.hasFile(path))) {
    return [];
  }
  const smil = await book.readXml(path);
  const audioSizes = new Map<string, number>();
  const clips: OverlayClip[] = [];
  for (const element of smil.elements) {
    const clip = element.name === 'par' && readClip(smil, element);
    if (clip) {
      const size =
        audioSizes.get(clip.audioPath) ??
        (await book.getSize(clip.audioPath)) ??
        0;
      audioSizes.set(clip.audioPath, size);
      clips.push(clip);
      await book.yieldIfDue();
    }
  }
  const playableClips: OverlayClip[] = [];
  for (const [index, clip] of clips.entries()) {
    const size = audioSizes.get(clip.audioPath);
    if (size) {
      clip.endMs ??=
        getNextStart(clip, clips[index + 1]) ??
        (await readAudioDuration(size, (offset, length) =>
          book.readRange(clip.audioPath, offset, length),
        ));
      if (clip.endMs === null || clip.endMs > clip.startMs) {
        playableClips.push(clip);
      }
    }
  }
  return playableClips;
}

/** Returns a function that loads the clips of a spine item. Consecutive items can share an overlay. */
export function createClipLoader(book: BookFiles) {
  let loadedPath: string | null = null;
  let clipsByDocument = new Map<string, OverlayClip[]>();

  return async function loadClips(
    {index: spineIndex, overlayPath}: SpineItem,
    {path, text, elementsById}: MarkupDocument,
  ): Promise<LocatedClip[]> {
    if (overlayPath !== loadedPath) {
      loadedPath = overlayPath;
      clipsByDocument = groupBy(
        await readOverlay(book, overlayPath),
        ({target}) => target.path,
      );
    }
    const clips: LocatedClip[] = [];
    for (const {target, ...clip} of clipsByDocument.get(path) ?? []) {
      const range = target.fragment
        ? elementsById.get(target.fragment)
        : {start: 0, end: text.length};
      if (range) {
        clips.push({...clip, spineIndex, span: [range.start, range.end]});
      }
      await book.yieldIfDue();
    }
    return clips;
  };
}

export async function hasNarration(
  book: BookFiles,
  spine: SpineItem[],
): Promise<boolean> {
  for (const {overlayPath} of spine) {
    if ((await readOverlay(book, overlayPath)).length > 0) {
      return true;
    }
  }
  return false;
}
