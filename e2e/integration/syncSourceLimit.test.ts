import {getSource} from '@core/corpus';

import {
  findPhrase,
  importText,
  removeSource,
  saveLemma,
} from './support/actions';
import {dropResponse, syncInOrder} from './support/device';
import {startSyncFixture} from './support/syncFixture';

describe('a Source over the limit', () => {
  async function startOverLimit() {
    const fixture = await startSyncFixture({config: {maxSourcesPerUser: 1}});
    const acceptedId = await importText(fixture.phone, 'The harbor was calm.');
    await syncInOrder(fixture.phone, fixture.tablet);
    const refusedId = await importText(fixture.phone, 'Never give in.');
    await saveLemma(fixture.phone, 'give in', 'Never give in.');
    return {...fixture, acceptedId, refusedId};
  }

  test('stays readable on its device, also after a lost response', async () => {
    const {phone, refusedId} = await startOverLimit();
    phone.interceptOnce(dropResponse);
    await phone.trySync();

    await phone.sync();

    expect(await getSource(phone.database, refusedId)).toMatchObject({
      isRefused: true,
      isReadable: true,
    });
  });

  test('does not block the Phrases saved from it', async () => {
    const {phone, acceptedId, readServerRecords} = await startOverLimit();

    await phone.sync();

    expect(await readServerRecords()).toMatchObject({
      source: [{id: acceptedId}],
      card: [{context: {text: 'Never give in.'}}],
    });
  });

  test('is sent with its Sentences and Occurrences once there is room', async () => {
    const {phone, tablet, acceptedId, refusedId, expectConvergence} =
      await startOverLimit();
    await phone.sync();

    await removeSource(tablet, acceptedId);

    expect(await expectConvergence()).toMatchObject({
      source: [{id: refusedId, status: 'extracting'}],
      occurrence: [{sourceId: refusedId}],
    });
    expect((await getSource(phone.database, refusedId)).isRefused).toBe(false);
  });

  test('is accepted whole by the replay of a request that made room', async () => {
    const {phone, acceptedId, expectConvergence} = await startOverLimit();
    await removeSource(phone, acceptedId);
    phone.interceptOnce(dropResponse);

    await phone.trySync();

    const records = await expectConvergence();
    expect(records.source).toMatchObject([
      {sentenceCount: 1, status: 'extracting'},
    ]);
  });

  test('keeps its Occurrence when the Phrase is merged', async () => {
    const {phone, tablet} = await startOverLimit();
    const targetId = await saveLemma(tablet, 'give in');

    await syncInOrder(tablet, phone);

    expect(await findPhrase(phone, 'give in')).toMatchObject({
      id: targetId,
      occurrenceCount: 1,
    });
  });
});
