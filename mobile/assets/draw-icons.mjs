// Redraws the PNG files in this folder: node mobile/assets/draw-icons.mjs
import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';

const beside = (name) => fileURLToPath(new URL(name, import.meta.url));
const { page, soft, accent, white } = JSON.parse(
  readFileSync(beside('../design/palette.json')),
).dark;

/** A pitch card with a play sign cut out, and the next card behind it. */
const mark = (color, scale) => `
  <mask id="play">
    <rect x="-50" y="-50" width="100" height="100" fill="white"/>
    <path d="M-6 -11 L12 0 L-6 11 Z" stroke="black" stroke-width="6" stroke-linejoin="round"/>
  </mask>
  <g transform="scale(${scale})" fill="${color}">
    <path d="M-2 -35 H-24 a14 14 0 0 0 -14 14 V23 a14 14 0 0 0 14 14 H-14 Z" opacity="0.35" transform="rotate(-12)"/>
    <g transform="translate(9 0) rotate(7)">
      <rect x="-28" y="-41" width="56" height="82" rx="16" mask="url(#play)"/>
    </g>
  </g>`;

const ground = (radius) => `
  <radialGradient id="glow" cy="0.2" r="0.9">
    <stop stop-color="${soft}"/><stop offset="1" stop-color="${page}"/>
  </radialGradient>
  <rect x="-50" y="-50" width="100" height="100" rx="${radius}" fill="url(#glow)"/>`;

const draw = (size, shapes) =>
  sharp(
    Buffer.from(
      `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="-50 -50 100 100">${shapes}</svg>`,
    ),
  );

await Promise.all([
  // The App Store refuses an icon with an alpha channel.
  draw(1024, ground(0) + mark(accent, 0.72))
    .removeAlpha()
    .toFile(beside('icon.png')),
  // Android launchers crop to the middle 61%.
  draw(1024, mark(accent, 0.5)).toFile(beside('adaptive-icon.png')),
  draw(512, mark(accent, 1)).toFile(beside('splash.png')),
  draw(96, mark(white, 1)).toFile(beside('notification-icon.png')),
  draw(96, ground(22) + mark(accent, 0.85)).toFile(beside('favicon.png')),
]);
