import {createNativeShareInbox} from '../shareInbox';
import IncomingShares from '../specs/NativeIncomingShares';

jest.mock('../specs/NativeIncomingShares', () => ({waitForShare: jest.fn()}));
jest.mock('../receivedFiles', () => ({
  createReceivedFile: ({name, size}) => ({name, size}),
  deleteStaleFiles: async () => {},
}));

const DOCUMENT = {name: 'Novel.epub', size: 4, typeExtension: null};

/** Resolves with the inbox's state once it has asked for more than `shares`. */
function receiveShares(...shares) {
  for (const share of shares) {
    IncomingShares.waitForShare.mockImplementationOnce(() =>
      share instanceof Error
        ? Promise.reject(share)
        : Promise.resolve({documents: [], text: '', title: '', ...share}),
    );
  }
  return new Promise(resolve => {
    IncomingShares.waitForShare.mockImplementationOnce(
      () => new Promise(() => resolve(inbox.store.getState())),
    );
    const inbox = createNativeShareInbox();
  });
}

test('receives shares in order', async () => {
  const {texts} = await receiveShares({text: 'First'}, {text: 'Second'});
  expect(texts).toMatchObject([{text: 'First'}, {text: 'Second'}]);
});

test('ignores the caption of a file', async () => {
  expect(
    await receiveShares({documents: [DOCUMENT], text: 'Sent from Files'}),
  ).toMatchObject({files: [{name: 'Novel.epub'}], texts: []});
});

test('ignores a blank text', async () => {
  expect((await receiveShares({text: ' \n'})).texts).toEqual([]);
});

test('continues after an unreadable share', async () => {
  jest.spyOn(console, 'error').mockImplementationOnce(() => {});
  const {texts} = await receiveShares(new Error('Bad parcel'), {text: 'Next'});
  expect(texts).toMatchObject([{text: 'Next'}]);
});

test.each([
  ['Words', 'csv', 'Words.csv'],
  ['Film.srt', 'txt', 'Film.srt'],
  ['Novel', 'bin', 'Novel'],
  ['Novel', null, 'Novel'],
])('names %s of type %s as %s', async (name, typeExtension, expectedName) => {
  const documents = [{...DOCUMENT, name, typeExtension}];
  const {files} = await receiveShares({documents});
  expect(files).toMatchObject([{name: expectedName}]);
});
