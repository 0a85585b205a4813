import fc from 'fast-check';

import {createHtmlSanitizer} from '../output/sanitizeHtml';
import {summarizeEntry} from '../output/summarizeEntry';

const sanitizeHtml = createHtmlSanitizer({
  findResource: () => null,
  findRecording: () => null,
  linkStylesheet() {},
  addInlineStyle() {},
});

test.each([
  ['<script>run()</script>潮', '潮'],
  ['<script src="a.js"/>潮', '潮'],
  ['<b onclick="run()">潮</b>', '<b>潮</b>'],
  ['<a href=" JavaScript:run()">潮</a>', '<a>潮</a>'],
  ['<a href="https://example.com">潮</a>', '<a>潮</a>'],
  ['<img src="https://example.com/a.png">潮', '潮'],
  [
    '<iframe srcdoc="a">b</iframe><svg onload="run()"><text>c</text></svg>潮',
    '潮',
  ],
  ['<meta http-equiv="refresh" content="0"><form><input>潮</form>', '潮'],
  [
    '<p style="background:url(//example.com)">潮</p>',
    '<p style="background: none ">潮</p>',
  ],
])('removes the active content of %s', (source, expected) => {
  expect(sanitizeHtml(source).html).toBe(expected);
});

test.each([
  '<sn-g class="a" id="b" style="color:red"><font color="#00f">潮</font></sn-g>',
  '<img src="data:image/png;base64,AAAA">',
  '&lt;b&gt; &amp; &quot;',
])('keeps %s', source => {
  expect(sanitizeHtml(source).html).toBe(source);
});

test.each([
  ['entry://set sail#verb', 'entry:set%20sail'],
  ['entry://100%', 'entry:100%25'],
  ['entry://#idioms', '#idioms'],
  ['ebb', 'entry:ebb'],
])('rewrites the link %s', (url, expected) => {
  expect(sanitizeHtml(`<a href="${url}">潮</a>`).html).toBe(
    `<a href="${expected}">潮</a>`,
  );
});

test('closes the elements that an entry leaves open', () => {
  expect(sanitizeHtml('</div><div><b>潮').html).toBe('<div><b>潮</b></div>');
});

test('a malformed entry does not affect the next one', () => {
  const fragments =
    '<svg> <script> <style </p> </br> <i <b> </b> <table> <td> <form> <select> <x> <!-- " / > a'.split(
      ' ',
    );
  fc.assert(
    fc.property(fc.array(fc.constantFrom(...fragments)), parts => {
      sanitizeHtml(parts.join(''));
      expect(sanitizeHtml('<b>潮</b>')).toMatchObject({
        html: '<b>潮</b>',
        text: {body: '潮'},
      });
    }),
    {seed: 1, numRuns: 2000},
  );
});

test.each([
  ['<h1>tide</h1>/taɪd/<br>n. 潮<br>v. 涌', 'taɪd', 'n. 潮\nv. 涌'],
  ['<b>Ti·de<sup>1</sup></b><br>a flow', null, 'a flow'],
  ['tide 英 [taɪd] 美 [taɪd] n. 潮', 'taɪd', 'n. 潮'],
  [
    '[countable] rise and/or fall/flow',
    null,
    '[countable] rise and/or fall/flow',
  ],
  ['<i style="display:none">12</i>潮', null, '潮'],
  [
    '<phon>taɪd</phon>noun<span class="a DEF">潮</span><x>The tide is in.</x><def>趋势</def>',
    'taɪd',
    '潮\n趋势',
  ],
  [
    '<i class="ei-g">/taɪd; <i class="z_phon-us">NAmE</i>taɪd/</i>noun<i class="infl">tides</i><i class="def-g"><i class="d">潮</i></i>',
    'taɪd; taɪd',
    '潮',
  ],
  ['+ adv./prep. to carry sb/sth', null, '+ adv./prep. to carry sb/sth'],
])('summarizes %s', (html, reading, sense) => {
  expect(summarizeEntry('tide', sanitizeHtml(html).text)).toEqual({
    reading,
    sense,
  });
});

test('a sense has at most 300 characters', () => {
  const {text} = sanitizeHtml('潮'.repeat(5000));
  expect(summarizeEntry('tide', text).sense).toBe(`${'潮'.repeat(299)}…`);
});
