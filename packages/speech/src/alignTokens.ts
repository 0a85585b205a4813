/** Offsets into a segment's audio, in encoder steps. */
interface TokenSpan {
  start: number;
  end: number;
}

/** For each token and step, the most attention that a monotonic path to there collects. */
function accumulateScores(attention: Float32Array[]): Float32Array[] {
  const scores: Float32Array[] = [];
  for (const weights of attention) {
    const previousRow = scores[scores.length - 1];
    const row = new Float32Array(weights.length + 1);
    weights.forEach((weight, step) => {
      row[step + 1] = Math.max(
        (row[step] ?? 0) + weight,
        previousRow?.[step + 1] ?? 0,
      );
    });
    scores.push(row);
  }
  return scores;
}

/**
 * Divides the encoder's steps among the tokens, in order, so that the attention
 * within the tokens' spans is maximal. A span can be empty.
 */
export function alignTokens(attention: Float32Array[]): TokenSpan[] {
  const scores = accumulateScores(attention);
  const spans: TokenSpan[] = [];
  let end = attention[0]?.length ?? 0;
  for (let token = attention.length - 1; token >= 0; token--) {
    let start = end;
    while (
      start > 0 &&
      (scores[token]?.[start] ?? 0) > (scores[token - 1]?.[start] ?? -1)
    ) {
      start--;
    }
    spans.unshift({start, end});
    end = start;
  }
  return spans;
}
