import { expect, test } from 'bun:test';
import palette from '../../mobile/design/palette.json';

test("the application page has the app's colours", async () => {
  const css = await Bun.file(new URL('../src/web/apply/public/style.css', import.meta.url)).text();
  const [dark, light] = css
    .split('prefers-color-scheme: light')
    .map((rules) =>
      Object.fromEntries(
        [...rules.matchAll(/--(\w+): (#\w+)/g)].map(([, name, hex]) => [name, hex.toUpperCase()]),
      ),
    );
  expect(Object.keys(dark)).toContain('accent');
  expect(Object.keys(light)).toEqual(Object.keys(dark));
  expect(palette).toMatchObject({ dark, light });
});
