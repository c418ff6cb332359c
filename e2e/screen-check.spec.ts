import { expect, setTextScale, test } from './support';
import { findLayoutFaults } from './support/layoutFaults';

test('large text grows as on a phone: up to its own limit, and icons not at all', async ({
  openApp,
}) => {
  const page = await openApp({ as: 'investor', url: '/messages' });
  const title = page.getByRole('heading', { name: 'Messages' });
  const name = page.getByText('Kilnly', { exact: true });
  const icon = page.getByRole('tab', { name: 'Feed' }).locator('[aria-hidden]').first();
  await name.waitFor();
  const sizes = () =>
    Promise.all(
      [title, name, icon].map((text) =>
        text.evaluate((element) => parseFloat(getComputedStyle(element).fontSize)),
      ),
    );
  const before = await sizes();
  await setTextScale(page, 2);
  expect((await sizes()).map((size, n) => (size / before[n]).toFixed(1))).toEqual([
    '1.4',
    '2.0',
    '1.0',
  ]);
  await setTextScale(page, 1);
  expect(await sizes()).toEqual(before);
});

test('the layout check finds what is cut off, and lets what scrolls be', async ({ page }) => {
  await page.setContent(`
    <meta name="viewport" content="width=device-width"><body style="overflow:hidden">
    <div style="overflow:hidden"><button style="margin-left:380px" aria-label="Beyond"></button></div>
    <button style="height:10px"><div>Tall</div></button>
    <p style="width:30px;overflow-wrap:anywhere">Following</p>
    <div style="height:40px;overflow-y:auto"><p style="height:300px">Squeezed</p></div>
    <div style="overflow:auto hidden"><button style="margin-left:900px">Scrolled to</button></div>`);
  expect(await page.evaluate(findLayoutFaults)).toEqual([
    'A control is cut off: "Beyond"',
    'Text is cut off: "Tall"',
    '"Following" breaks in two: "Following"',
    'Only 40 points are left to scroll: "Squeezed"',
  ]);
});
