import {extractLink} from '../extractLink';
import {getLinkFileName, getLinkHost} from '../linkNames';

const LINK = 'https://news.example/s/Ab3_x?id=7&from=share';

test.each([
  ['alone', ` ${LINK}\r\n`],
  ['under a title', `Why Do Ferries Run Late?\n${LINK}`],
  ['after a title', `Dr. Wu on ferries | Harbor Post ${LINK}`],
  ['in a post', `Why ferries run late ${LINK} via @harborpost`],
  [
    'in Chinese share text',
    `【外刊精读】渡轮为什么总晚点？${LINK}，复制后打开浏览器阅读。`,
  ],
  ['directly before Chinese', `快来看${LINK}复制本条信息`],
  ['before an emoji', `${LINK}👈`],
  ['in brackets', `Ferries (${LINK})`],
  ['in a Markdown link to itself', `[${LINK}](${LINK})`],
  ['before a full stop', `${LINK}.`],
  ['twice', `${LINK}\n${LINK}`],
])('finds a link %s', (_name, text) => {
  expect(extractLink(text)).toBe(LINK);
});

test.each([
  ['no link', 'The ferry was late.'],
  ['a link inside a sentence', `The timetable at ${LINK} changes in May`],
  ['a link at the end of a sentence', `The timetable is at ${LINK}.`],
  [
    'two sentences and their source',
    `The ferry was late. Nobody seemed to mind!\n${LINK}`,
  ],
  [
    'a paragraph and its source',
    `${'the ferry was late again '.repeat(6)}\n${LINK}`,
  ],
  ['a poem and its source', `Grey water\nLow tide\nOne gull\nNo boat\n${LINK}`],
  ['two links', `${LINK} https://other.example/`],
  ['another scheme', 'ftp://files.example/book.pdf'],
  ['a scheme without a host', 'https:///'],
])('treats a text with %s as text', (_name, text) => {
  expect(extractLink(text)).toBeNull();
});

test.each([
  [
    'https://a.example/wiki/Spring_(season)',
    'https://a.example/wiki/Spring_(season)',
  ],
  ['Http://a.example/Page', 'http://a.example/Page'],
  ['https://a.example/六级.pdf', 'https://a.example/%E5%85%AD%E7%BA%A7.pdf'],
  ['https://a.example/2024年', 'https://a.example/2024%E5%B9%B4'],
  ['https://a.example/a%20b?q=100%|x', 'https://a.example/a%20b?q=100%25%7Cx'],
  ['www.a.example/news', 'https://www.a.example/news'],
])('reads %s as %s', (text, expectedUrl) => {
  expect(extractLink(text)).toBe(expectedUrl);
});

test('a link ends at half of a surrogate pair', () => {
  expect(extractLink(`${LINK}\udc48`)).toBe(LINK);
});

test('the host is not the user name before it', () => {
  expect(getLinkHost('https://bank.example@www.news.example/a')).toBe(
    'news.example',
  );
});

test.each([
  ['/files/%E5%85%AD%E7%BA%A7%20100%25.pdf?key=1', undefined, '六级 100%.pdf'],
  ['/files/%C1%F9.pdf', undefined, '%C1%F9.pdf'],
  ['/', undefined, 'a.example'],
  ['/get', 'attachment; filename="Sea; Air.epub"', 'Sea; Air.epub'],
  [
    '/get',
    "attachment; filename=a.pdf; filename*=UTF-8''%E6%B5%B7.pdf",
    '海.pdf',
  ],
])(
  'names the file at %s with the disposition %s',
  (path, disposition, expectedName) => {
    const response = {
      statusCode: 200,
      headers: {'content-disposition': disposition},
    };
    expect(getLinkFileName(`https://a.example${path}`, response)).toBe(
      expectedName,
    );
  },
);
