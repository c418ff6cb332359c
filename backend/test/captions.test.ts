import { expect, test } from 'bun:test';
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
    expect(await readCaptions(save(SRT))).toEqual(CUES);
    expect(await readCaptions(save(VTT))).toEqual(CUES);
  },
);

test.each([
  ['an old code page', Buffer.from(SRT, 'latin1'), /Save it as UTF-8/],
  ['a mistyped time', Buffer.from(SRT.replace('00:00:04,250', '4 s')), /line 7/],
  ['an end before its start', Buffer.from(SRT.replace('06,000', '04,000')), /line 11/],
  ['captions that run together', Buffer.from(SRT.replaceAll('\n\n', '\n')), /empty line/],
  ['a transcript without times', Buffer.from('Hello, we are Tidewrap.'), /no captions/],
])('%s is refused rather than misread', async (_, bytes, message) => {
  await expect(readCaptions(bytes)).rejects.toThrow(message);
});
