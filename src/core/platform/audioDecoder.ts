export interface AudioChunk {
  /** The position of the first sample on the player's clock. */
  startMs: number;
  /** About one second of mono audio at 16 kHz, from -1 to 1. */
  samples: Float32Array;
}

export interface AudioStream {
  /** 0 if the file does not state it. */
  durationMs: number;
  /** Decodes the next chunk, or resolves with null at the end. Calls must not overlap. */
  read(): Promise<AudioChunk | null>;
  close(): Promise<void>;
}

/** Decodes audio and video files in the FileStore without holding them in memory. */
export interface AudioDecoder {
  /**
   * Resolves with null if the file has no audio track. The stream can begin
   * before `startMs`, and its chunks can have gaps between them.
   */
  open(path: string, startMs: number): Promise<AudioStream | null>;
}
