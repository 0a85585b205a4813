import {NetworkError} from '@core/api';

import {
  dropRequest,
  dropResponse,
  forwardRequest,
  runInFlight,
} from '../support/device';
import {ACTIONS} from './actions';

function listPhrases({database}) {
  return database.selectAll(
    `SELECT id, lemma, origin, state, updated_at AS updatedAt,
       (SELECT min(id) FROM cards WHERE phrase_id = phrases.id) AS cardId
     FROM phrases`,
  );
}

function listWrittenPhrases(before, after) {
  return after.flatMap(phrase => {
    const previous = before.find(({id}) => id === phrase.id);
    if (!previous) {
      return [{...phrase, isNew: true, newCardId: phrase.cardId}];
    }
    return JSON.stringify(previous) === JSON.stringify(phrase)
      ? []
      : [{...previous, newCardId: previous.cardId ? null : phrase.cardId}];
  });
}

async function findLastChangeId({database}) {
  const change = await database.selectOne(
    'SELECT change_id AS id FROM changes ORDER BY sequence DESC',
  );
  return change?.id;
}

/** Fails every write of `device` after the first `writeCount`, as if its process had ended there. */
function failWritesAfter({database}, writeCount) {
  const {write} = database;
  let remainingCount = writeCount;
  // The engine reports any other class of error as a defect.
  database.write = work =>
    remainingCount-- > 0
      ? write(work)
      : Promise.reject(new NetworkError('Process killed'));
}

export const FAULTS = [
  'offline',
  'none',
  'lostRequest',
  'lostResponse',
  'delayedRequest',
  'actionInFlight',
  'restart',
  'killedDuringSync',
];

/** Runs steps on `device`, and calls `onDelivery` with the operations of each request that the server has applied. */
export function createSimulatedDevice(device, onDelivery) {
  const history = {logIds: [], bulkSaves: [], wordLists: []};
  const operationsByChangeId = new Map();
  /** An undo can take effect without a change of its own, through a later undo. */
  const unloggedUndos = [];
  const delayedRequests = [];

  async function runAction(step) {
    const before = await listPhrases(device);
    const previousChangeId = await findLastChangeId(device);
    const intent = await ACTIONS[step.action](device, step, history);
    const after = await listPhrases(device);
    const changeId = await findLastChangeId(device);
    const isRemoved = ({id}) => !after.some(phrase => phrase.id === id);
    const operation = {
      ...intent,
      writtenPhrases: listWrittenPhrases(before, after),
      // The server decides which Phrase a rename absorbs.
      removedPhrases: intent.type === 'rename' ? [] : before.filter(isRemoved),
    };
    if (changeId !== previousChangeId) {
      operationsByChangeId.set(changeId, [
        ...unloggedUndos.splice(0),
        operation,
      ]);
    } else if (intent.type === 'undoSave') {
      unloggedUndos.push(operation);
    }
  }

  async function deliverRequest(sendRequest) {
    const response = await sendRequest();
    const {changes} = device.exchanges.pop().request;
    onDelivery(
      changes.flatMap(({changeId}) => operationsByChangeId.get(changeId) ?? []),
    );
    return response;
  }

  /** Makes one attempt, whose requests go through `interceptors` in turn and then unchanged. */
  async function trySync(interceptors = []) {
    function interceptRequest(sendRequest) {
      device.interceptOnce(interceptRequest);
      const interceptor = interceptors.shift() ?? forwardRequest;
      return interceptor(() => deliverRequest(sendRequest));
    }
    device.interceptOnce(interceptRequest);
    await device.trySync();
    expect(device.getStatus().phase).not.toBe('failed');
  }

  function delayRequest(sendRequest) {
    delayedRequests.push(sendRequest);
    return dropRequest();
  }

  function restartDevice() {
    // Closing the account aborts them.
    delayedRequests.length = 0;
    return device.restart();
  }

  async function runStep(step) {
    const forwarded = Array(step.requestIndex).fill(forwardRequest);
    const syncWithFault = {
      offline() {},
      none: () => trySync(),
      lostRequest: () => trySync([...forwarded, dropRequest]),
      lostResponse: () => trySync([...forwarded, dropResponse]),
      delayedRequest: () => trySync([delayRequest]),
      actionInFlight: () =>
        trySync([
          runInFlight(() => runAction(step)),
          ...forwarded,
          dropRequest,
        ]),
      restart: restartDevice,
      async killedDuringSync() {
        failWritesAfter(device, step.writeCount);
        await trySync();
        await restartDevice();
      },
    }[step.fault];
    if (step.fault !== 'actionInFlight') {
      await runAction(step);
    }
    const overdueRequest = step.isDelayOver && delayedRequests.shift();
    if (overdueRequest) {
      await overdueRequest();
    }
    await syncWithFault();
  }

  return {runStep, trySync};
}
