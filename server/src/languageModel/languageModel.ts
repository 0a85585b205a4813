import {createHash} from 'node:crypto';

import type {Logger} from 'pino';

import type {Database} from '../database/database';
import {
  createLanguageModelClient,
  type LanguageModelConfig,
  type Prompt,
} from './client';
import {findCompletion, storeCompletion} from './repository';

export interface LanguageModel {
  /** Resolves with a cached or new result, or with null if the model is unavailable. */
  completePrompt<Result>(
    userId: string,
    prompt: Prompt<Result>,
  ): Promise<Result | null>;
  close(): void;
}

/** Keeps one user from filling the client's queue. */
const MAX_PENDING_COUNT_PER_USER = 6;

/** Adds a cache to the client. Equal concurrent prompts share one request. */
export function createLanguageModel(
  config: LanguageModelConfig | null,
  database: Database,
  logger: Logger,
): LanguageModel {
  let client = config && createLanguageModelClient(config, logger);
  const pendingRequests = new Map<
    string,
    {userId: string; result: Promise<unknown>}
  >();

  function countPendingRequests(userId: string): number {
    return [...pendingRequests.values()].filter(
      request => request.userId === userId,
    ).length;
  }

  async function requestResult(
    userId: string,
    promptSha256: string,
    prompt: Prompt<unknown>,
  ): Promise<unknown> {
    if (!client || countPendingRequests(userId) >= MAX_PENDING_COUNT_PER_USER) {
      return null;
    }
    const request = {userId, result: client.completePrompt(prompt)};
    pendingRequests.set(promptSha256, request);
    const result = await request.result;
    pendingRequests.delete(promptSha256);
    if (result !== null) {
      storeCompletion({database, userId}, promptSha256, result);
    }
    return result;
  }

  return {
    async completePrompt(userId, prompt) {
      const {instructions, input, resultSchema} = prompt;
      const promptSha256 = createHash('sha256')
        .update(JSON.stringify([userId, config?.name, instructions, input]))
        .digest('hex');
      const result =
        findCompletion({database, userId}, promptSha256) ??
        pendingRequests.get(promptSha256)?.result ??
        requestResult(userId, promptSha256, prompt);
      return resultSchema.safeParse(await result).data ?? null;
    },
    close() {
      client?.close();
      client = null;
    },
  };
}
