import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readBody } from '../../support/guide-sources.js';

const TARGET_FILE = { 'sub/My page.md': '# Other\nText\n## Wiring it\nText\n### Deep\nText' };

for (const [description, markdown, expectedBody] of [
  ['a link to a file', '[x](sub/My%20page.md)', '[x](#other)'],
  ['a link with a space', '[x](sub/My page.md#wiring-it)', '[x](#other-wiring-it)'],
  ['a link to a subheading', '[x](sub/my%20page.html#deep)', '[x](#other-wiring-it)'],
  ['a wiki link', '[[My page#Wiring it|x]]', '[x](#other-wiring-it)'],
  ['a link within the file', '[x](#A)', '[x](#a)'],
  ['a reference link', '[x][1]\n\n[1]: https://maker.example', '[x](https://maker.example)'],
  ['a bare address', 'https://maker.example', '[https://maker.example](https://maker.example)'],
  ['inline HTML', '<b>On </b>1.5 mm<sup>2</sup><br>Next<br>', '**On** 1.5 mm²\\\nNext'],
  ['a placeholder that looks like a tag', 'Type b<n> to set it', 'Type b\\<n> to set it'],
  ['details', '<details><summary>More</summary>\n\n- *a*\n\n</details>', '**More**\n\n- *a*'],
  ['HTML in code', '```html\n<b>[x](y)</b>\n```', '```html\n<b>[x](y)</b>\n```'],
  ['a MyST callout', '```{warning}\nLive **wires**\n```', '> **Warning**\n>\n> Live **wires**'],
  ['a Docusaurus callout', ':::tip[Quick]\nText\n:::', '> **Tip: Quick**\n>\n> Text'],
  ['a MkDocs callout', '!!! note\n    Text\n\nAfter', '> **Note**\n>\n> Text\n\nAfter'],
  ['a GitHub callout', '> [!CAUTION]\n> Text', '> **Caution:** Text'],
  ['a footnote', 'Fuse[^1]\n\n[^1]: Slow', 'Fuse (Slow)'],
  [
    'a line break in a cell',
    '| A | B |\n|-|-|\n| 1<br>2 | 3 |',
    '| A | B |\n| - | - |\n| 1&#xA;2 | 3 |',
  ],
  ['a table with only headings', '| Live | Neutral |\n|-|-|', 'Live\n\nNeutral'],
  [
    'an HTML table with a caption and merged cells',
    '<table><caption>Fuses</caption><tr><th>A<th>B<tr><td rowspan=2>x|y<td>1<tr><td>2</table>',
    '**Fuses**\n\n| A | B |\n| - | - |\n| x\\|y | 1 |\n| x\\|y | 2 |',
  ],
]) {
  test(`converts ${description}`, async () => {
    const { body, warnings } = await readBody(markdown, TARGET_FILE);

    assert.deepEqual({ body, warnings }, { body: expectedBody, warnings: [] });
  });
}

for (const [description, markdown, expectedBody, expectedWarning] of [
  ['a link out of the guide', 'A\nsee [x](../b.md)', 'A see x', /^a.md: line 3: .*"..\/b.md"/],
  ['a link to an unknown heading', '[x](#y)', 'x', /^a.md: line 2: .*no section "y"/],
  ['a script link', '[x](javascript:alert(1))', 'x', /^a.md: line 2: .*can’t be opened/],
  ['a script', 'Text\n<div>\n<script>alert(1)</script></div>', 'Text', /^a.md: line 4: .*<script>/],
  ['an unused footnote', 'Text\n\n[^a]: Note', 'Text', /^a.md: line 4: .*\[\^a\]/],
  ['a link in a callout', ':::note\n\n[x](y)\n:::', '> **Note**\n>\n> x', /^a.md: line 4: /],
  [
    'a video',
    '<iframe src="https://video.example/1" title="Tour"></iframe>',
    '[Tour](https://video.example/1)',
    /^a.md: line 2: .*<iframe>/,
  ],
  [
    'a cell past the last column',
    '| A | B |\n|-|-|\n| 1 | 2 | lost |',
    '| A | B |\n|-|-|\n| 1 | 2 | lost |',
    /^a.md: line 4: .*"lost"/,
  ],
]) {
  test(`warns about ${description}, with its line`, async () => {
    const { body, warnings } = await readBody(markdown);

    assert.equal(body, expectedBody);
    assert.match(warnings.join('\n'), expectedWarning);
  });
}
