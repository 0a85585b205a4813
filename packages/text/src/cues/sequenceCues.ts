import type {TimedText} from './types';

/** Groups the cues that start at the same time, in chronological order. */
export function groupSimultaneousCues<Cue extends {startMs: number}>(
  cues: readonly Cue[],
): [Cue, ...Cue[]][] {
  const groups: [Cue, ...Cue[]][] = [];
  for (const cue of [...cues].sort((a, b) => a.startMs - b.startMs)) {
    const group = groups[groups.length - 1];
    if (group?.[0].startMs === cue.startMs) {
      group.push(cue);
    } else {
      groups.push([cue]);
    }
  }
  return groups;
}

/** Sorts `cues` and removes overlaps. Simultaneous cues divide their time by text length. */
export function sequenceCues<Cue extends TimedText>(
  cues: readonly Cue[],
): Cue[] {
  const groups = groupSimultaneousCues(cues);
  return groups.flatMap((group, index) => {
    const {startMs} = group[0];
    const endMs = Math.min(
      group.reduce((latest, cue) => Math.max(latest, cue.endMs), startMs),
      groups[index + 1]?.[0].startMs ?? Infinity,
    );
    const totalLength = group.reduce((sum, {text}) => sum + text.length, 0);
    const getTime = (offset: number) =>
      Math.round(startMs + ((endMs - startMs) * offset) / totalLength);
    let end = 0;
    return group.map(cue => {
      const start = end;
      end += cue.text.length;
      return {...cue, startMs: getTime(start), endMs: getTime(end)};
    });
  });
}
