import {createShareInbox} from '../shareInbox';

const VIDEO = {name: 'Film.mp4', size: 900};
const SUBTITLES = {name: 'Film.srt', size: 40};

let inbox;

beforeEach(() => {
  inbox = createShareInbox();
});

test('the files of successive shares accumulate', () => {
  inbox.addFiles([VIDEO]);
  inbox.addFiles([SUBTITLES]);
  expect(inbox.store.getState().files).toEqual([VIDEO, SUBTITLES]);
});

test('a file that is shared twice is held once', () => {
  inbox.addFiles([VIDEO]);
  inbox.addFiles([{...VIDEO}]);
  expect(inbox.store.getState().files).toEqual([VIDEO]);
});

test('a text that is shared twice is held once', () => {
  inbox.addText({text: 'We set off.', title: ''});
  inbox.addText({text: 'We set off.', title: ''});
  expect(inbox.store.getState().texts).toHaveLength(1);
});

test('postponed files are offered when they resume', () => {
  inbox.postponeFiles([VIDEO]);
  expect(inbox.store.getState().files).toEqual([]);
  inbox.resumeFiles();
  expect(inbox.store.getState()).toMatchObject({
    files: [VIDEO],
    postponedFiles: [],
  });
});
