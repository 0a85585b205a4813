import {ARTICLE_PAGE_HTML} from '../articlePage.generated';

const [policy] = ARTICLE_PAGE_HTML.match(/default-src[^"]+/);

test('the page allows only its own script', () => {
  expect(policy).toMatch(/^default-src 'none'; script-src 'sha256-\S+';/);
});

test('the page allows no remote source', () => {
  expect(policy).not.toMatch(/https?:|\*|connect-src|frame-src/);
});
