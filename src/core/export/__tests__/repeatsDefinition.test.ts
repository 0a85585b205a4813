import {repeatsDefinition} from '../repeatsDefinition';

test.each([
  ['唉', 'interj. 唉'],
  ['n. 潮汐', 'n. 潮汐'],
  ['概念，观念', 'n. 观念；概念'],
  ['装饰', 'v. 装饰；使生色'],
  ['give up', 'v. give up; yield'],
])('"%s" repeats "%s"', (meaning, definition) => {
  expect(repeatsDefinition(meaning, definition)).toBe(true);
});

test.each([
  ['a later gloss', '机遇', 'n. 事故；机遇'],
  ['one of several lines', '拒绝', 'v. 拒绝；回绝\nv. 调低'],
  ['a part of a gloss', '装饰', 'n. 装饰品'],
  ['the only explanation', '潮汐', ''],
])('a meaning that is %s is no repetition', (_, meaning, definition) => {
  expect(repeatsDefinition(meaning, definition)).toBe(false);
});
