import { expect, test } from 'bun:test';
import fc from 'fast-check';
import { encode } from 'iconv-lite';
import { readCaptions } from '../src/adapters/captions';

const CUES = [
  { start: 0.5, end: 2, text: 'Olá, sou a Inês.\nR&D costs < 3%' },
  { start: 2.1, end: 4.25, text: 'NOTE: Größe, “Łódź”' },
  { start: 5, end: 6, text: '2026' },
];

const SRT = `1
00:00:00,500 --> 00:00:02,000
{\\an8}Olá, sou a <i>Inês</i>.
R&D costs < 3%

2
00:00:02,100 --> 00:00:04,250 X1:40 X2:600
<font color="red">NOTE: Größe, “Łódź”</font>

3
00:00:05,000 --> 00:00:06,000
2026
`;

const VTT = `WEBVTT - pitch
Kind: captions

STYLE
::cue { color: red }

NOTE checked in May

opening
00:00.500 --> 00:02.000 align:start
<v Inês>Olá, sou a Inês.
R&amp;D costs &lt; 3%

00:02.100 --> 00:04.250
NOTE: <00:00:03.000><c>Gr&ouml;ße</c>, “Łódź”

00:05.000 --> 00:06.000
2026`;

const SAVED_AS = {
  'UTF-8': (text) => Buffer.from(text),
  'UTF-8 with a byte-order mark and CRLF': (text) =>
    Buffer.from(`\uFEFF${text.replaceAll('\n', '\r\n')}`),
  'UTF-16 LE': (text) => Buffer.from(`\uFEFF${text}`, 'utf16le'),
  'UTF-16 BE': (text) => Buffer.from(`\uFEFF${text}`, 'utf16le').swap16(),
  'CR line ends': (text) => Buffer.from(text.replaceAll('\n', '\r')),
  'separate accents': (text) => Buffer.from(text.normalize('NFD')),
  'stray spaces and blank lines': (text) => Buffer.from(`\n${text.replaceAll('\n', ' \n')}\n\n`),
};

test.each(Object.entries(SAVED_AS))(
  'SRT and WebVTT read alike when saved with %s',
  async (_, save) => {
    expect(await readCaptions(save(SRT))).toEqual({ captions: CUES, warning: null });
    expect(await readCaptions(save(VTT))).toEqual({ captions: CUES, warning: null });
  },
);

const srtOf = (lines) =>
  lines
    .map((line, n) => `${n + 1}\r\n00:00:0${n},000 --> 00:00:0${n},900\r\n${line}\r\n`)
    .join('\r\n');

async function linesIn(bytes) {
  const { captions, warning } = await readCaptions(bytes);
  return { lines: captions.map((cue) => cue.text), warning };
}

test.each([
  ['windows-1252', 'Olá, sou a Inês.', 'Transformamos algas em embalagens que não poluem.'],
  ['windows-1252', 'We’re Tidewrap.', 'A box costs €3 – and it composts in six weeks.'],
  ['windows-1252', 'Größe zählt nicht.', 'Wir sparen 40 € im Monat.'],
  ['windows-1250', 'Jestem Łucja z Łodzi.', 'Zbieramy słońce, żeby oszczędzać prąd.'],
  ['windows-1251', 'Здравейте, аз съм Иван.', 'Правим опаковки от водорасли.'],
  ['windows-1253', 'Γεια σας, είμαι η Μαρία.', 'Φτιάχνουμε συσκευασίες από φύκια.'],
  ['windows-1257', 'Mes gaminame pakuotes iš jūros dumblių.', 'Ačiū už dėmesį.'],
])('a file in %s is read, with a request to check it: %s', async (codePage, ...lines) => {
  expect(await linesIn(encode(srtOf(lines), codePage))).toEqual({
    lines,
    warning: expect.stringContaining('Check the accents'),
  });
});

test('UTF-8 is never taken for a code page, however few its accents', () => {
  const word = fc.stringMatching(/^[a-z]{0,20}[aéłßжλ€’語][a-z]{0,20}$/);
  const readsBack = async (lines) =>
    void expect(await linesIn(Buffer.from(srtOf(lines)))).toEqual({ lines, warning: null });
  return fc.assert(fc.asyncProperty(fc.array(word, { minLength: 1, maxLength: 5 }), readsBack), {
    seed: 7,
  });
});

test.each([
  ['a video', Buffer.from('\0\0\0\x18ftypmp42\0\0\0\0'), /isn't text/],
  ['a mistyped time', Buffer.from(SRT.replace('00:00:04,250', '4 s')), /line 7/],
  ['an end before its start', Buffer.from(SRT.replace('06,000', '04,000')), /line 11/],
  ['captions that run together', Buffer.from(SRT.replaceAll('\n\n', '\n')), /empty line/],
  ['a transcript without times', Buffer.from('Hello, we are Tidewrap.'), /no captions/],
])('%s is refused rather than misread', async (_, bytes, message) => {
  await expect(readCaptions(bytes)).rejects.toThrow(message);
});
