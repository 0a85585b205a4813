import {createMdxFile, setUpPhones} from './support/dictionaryFixture';

const createPhone = setUpPhones();
let phone;
let first;
let second;

beforeEach(async () => {
  phone = await createPhone();
  await phone.importFiles(
    createMdxFile('First', {harbor: '港口'}),
    createMdxFile('Second', {harbor: '海港'}),
  );
  [first, second] = phone.listDictionaries();
});

it('keeps a new order across a restart', async () => {
  await phone.dictionaries.moveDictionary(first.id, second.id);
  await phone.killAndRestart();
  expect(await phone.listArticleTexts('harbor')).toEqual(['海港', '港口']);
});

it('skips a disabled dictionary', async () => {
  await phone.dictionaries.setEnabled(first.id, false);
  const {matches} = await phone.services.lookupService.lookUpLemma('harbor');
  expect(matches[0].entry.sensesZh).toMatchObject([{glosses: ['海港']}]);
});

it('offers another device all but a deleted dictionary', async () => {
  await phone.dictionaries.deleteDictionary(first.id);
  await phone.account.requestQueue.flush();
  const tablet = await createPhone(phone.email);
  await tablet.dictionaries.refreshList();
  expect(tablet.listDictionaries()).toEqual([{...second, isOnPhone: false}]);
});

it('does not list a dictionary whose deletion is still queued', async () => {
  vi.spyOn(phone.account.requestQueue, 'enqueue').mockResolvedValue();
  await phone.dictionaries.deleteDictionary(first.id);
  await phone.dictionaries.refreshList();
  expect(phone.listDictionaries()).toEqual([second]);
});

it('keeps a downloaded dictionary that the account has lost', async () => {
  const params = {id: first.id};
  await phone.services.api.request('delete', '/dictionaries/{id}', {params});
  await phone.dictionaries.refreshList();
  expect(await phone.listArticleTexts('harbor')).toEqual(['港口', '海港']);
});

it('downloads a removed dictionary again', async () => {
  await phone.dictionaries.removeDownload(first.id);
  expect(await phone.listArticleTexts('harbor')).toEqual(['海港']);
  phone.dictionaries.downloadDictionary(first);
  await phone.waitForTasks();
  expect(await phone.listArticleTexts('harbor')).toEqual(['海港', '港口']);
});

it('offers the dictionaries whose files a backup left out', async () => {
  await phone.platform.files.delete('dictionaries');
  await phone.killAndRestart();
  expect(phone.listDictionaries()).toMatchObject([
    {name: 'First', isOnPhone: false},
    {name: 'Second', isOnPhone: false},
  ]);
});

it('does not answer another account on the same phone', async () => {
  await phone.signIn('other@example.com');
  expect(await phone.listArticleTexts('harbor')).toEqual([]);
});
