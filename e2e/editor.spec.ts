import { toneWav } from '@/src/audio/testing/files';
import { expect, test } from './app';

const numbersOf = async (row) =>
  (await row.innerText())
    .match(/([\d.]+)–([\d.]+) s · ([\d.]+)–([\d.]+) Hz/)
    .slice(1)
    .map(Number);

async function pinch(page, from, to) {
  const session = await page.context().newCDPSession(page);
  const touch = (type, points) =>
    session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: points.map((point, id) => ({ ...point, id })),
    });
  await touch('touchStart', from);
  for (let step = 0; step <= 20; step++) {
    const share = Math.max(0.005, step / 20);
    await touch(
      'touchMove',
      from.map(({ x, y }, i) => ({ x: x + (to[i].x - x) * share, y: y + (to[i].y - y) * share })),
    );
  }
  await touch('touchEnd', []);
}

test('a drag past the edges is clamped, down to 0 Hz, and is named Region 1 at −24 dB', async ({ app }) => {
  await app.openStudy();
  const { x, y } = await app.pointOf(0, 20);
  await app.drag(await app.pointOf(3, 200), { x: x - 30, y: y + 30 });
  const [start, end, low, high] = await numbersOf(app.rows);
  expect([start, low]).toEqual([0, 0]);
  expect(end).toBeCloseTo(3, 1);
  expect(Math.abs(high - 200)).toBeLessThan(6);
  await expect(app.rows).toContainText(/Region 1.*−24 dB/);
});

test('one slider drag is one undo step', async ({ app }) => {
  await app.openStudy();
  await app.typeRegion(1, 5, 1900, 2100);
  await app.slideTo(-55);
  await app.tap('Undo');
  await expect(app.page.getByRole('slider')).toHaveAttribute('aria-valuenow', '-24');
  await app.tap('Undo');
  await expect(app.rows).toHaveCount(0);
});

test('a tap on the canvas selects the region under it', async ({ app }) => {
  await app.openStudy();
  await app.typeRegion(1, 2, 1990, 2010, 'Thin');
  await app.typeRegion(4, 5, 100, 300, 'Low');
  const { x, y } = await app.pointOf(1.5, 2000);
  await app.page.mouse.click(x, y + 10);
  await expect(app.button(/^Edit Thin/)).toHaveAttribute('aria-selected', 'true');
  await expect(app.button(/^Edit Low/)).toHaveAttribute('aria-selected', 'false');
});

test('the wheel zooms, and a double tap zooms out', async ({ app }) => {
  await app.openStudy();
  const [from, middle, to] = [
    await app.pointOf(1, 4000),
    await app.pointOf(3, 2000),
    await app.pointOf(5, 1000),
  ];
  await app.page.mouse.move(middle.x, middle.y);
  await app.page.mouse.wheel(0, -600);
  await app.drag(from, to);
  const [start, end] = await numbersOf(app.rows);
  expect(start).toBeCloseTo(2.5, 1);
  expect(end).toBeCloseTo(3.5, 1);
  await app.page.mouse.dblclick(middle.x, middle.y, { delay: 20 });
  await app.drag(from, to);
  expect((await numbersOf(app.rows.nth(1)))[0]).toBeCloseTo(1, 1);
});

test.describe('on a touch screen', () => {
  test.use({ hasTouch: true });

  test('a sideways pinch zooms time alone and draws nothing', async ({ app }) => {
    await app.openStudy();
    const at = (seconds) => app.pointOf(seconds, 700);
    await pinch(app.page, [await at(2), await at(4)], [await at(1), await at(5)]);
    await expect(app.rows).toHaveCount(0);
    await app.drag(await app.pointOf(1, 4000), await app.pointOf(5, 1000));
    const [start, end, low, high] = await numbersOf(app.rows);
    expect(start).toBeCloseTo(2, 1);
    expect(end).toBeCloseTo(4, 1);
    expect(high / low).toBeCloseTo(4, 0);
  });
});

test('the form names each broken rule beside its field, and shows the widened range', async ({ app }) => {
  await app.openStudy();
  await app.tap('Add region');
  await app.fill({ Name: ' ', Start: 2, End: 7, Low: 100, High: '15,734' });
  await app.tap('Done');
  await expect(app.dialog.getByRole('alert')).toHaveText([
    'Name must be 1 to 40 characters',
    'The recording ends at 6 s',
    'The mark in 15,734 could mean thousands or decimals; type 15734 or 15.73',
  ]);
  await app.fill({ Name: 'Hum', End: 6, Low: 55, High: 65 });
  await expect(app.dialog).toContainText('Affects about 13–107 Hz at this sample rate');
  await app.tap('Done');
  await app.tap(/^Edit Hum/);
  await app.fill({ High: 70 });
  await app.tap('Done');
  expect(await numbersOf(app.rows)).toEqual([2, 6, 55, 70]);
});

test('switching signal keeps the position, and leaving the screen stops the sound', async ({ app }) => {
  await app.open('long.wav', toneWav({ seconds: 12 }));
  await app.typeRegion(1, 5, 1900, 2100);
  await app.render();
  const players = () =>
    app.page.evaluate(() =>
      window.played.map(({ element }) => ({
        paused: element.paused,
        from: element.played.length ? element.played.start(0) : null,
        at: element.currentTime,
      })),
    );
  await app.tap('Play');
  await expect.poll(async () => (await players())[0]?.at).toBeGreaterThan(1);
  await app.pill('Listen to Removed').click();
  await expect.poll(async () => (await players())[1]?.from ?? 0).toBeGreaterThan(1);
  expect((await players()).map(({ paused }) => paused)).toEqual([true, false]);
  await app.tap('Export');
  await expect.poll(async () => (await players())[1].paused).toBe(true);
});

test('playback ends by itself', async ({ app }) => {
  await app.open('short.wav', toneWav({ seconds: 1.5 }));
  await app.tap('Play');
  await expect(app.button('Stop')).toBeVisible();
  await expect(app.button('Play')).toBeVisible();
  await expect(app.page.getByTestId('clock')).toHaveText('0.0 / 1.5 s');
});

test('a project is saved, renamed, duplicated, reopened after a relaunch and deleted', async ({
  app,
  launch,
}) => {
  await app.open('take.wav', toneWav());
  await app.typeRegion(0, 1, 1900, 2100);
  await app.save();
  await app.tap('Back');
  await expect(app.button(/^Open take, 1.0 s · 16 kHz · Mono · 1 region, updated /)).toBeVisible();
  await app.menu('take', 'Rename');
  await app.page.keyboard.type('Interview');
  await app.page.keyboard.press('Enter');
  await app.menu('Interview', 'Duplicate');
  await app.menu('Interview', 'Delete');
  await app.tap('Delete');
  await expect(app.page.getByText('1 of 12 projects')).toBeVisible();
  await app.page.close();

  const again = await launch();
  await again.tap(/^Open Interview copy/);
  await again.tap('Discard');
  await again.ready();
  await again.render();
  await expect(again.rows).toHaveCount(1);
});

test('on a small phone every control has a name and a 44-point target, and the canvas a third', async ({
  app,
}) => {
  const audit = async () => {
    const controls = await ['button', 'radio', 'tab', 'switch', 'slider', 'textbox']
      .map((role) => app.page.getByRole(role))
      .reduce((all, some) => all.or(some))
      .all();
    expect(controls.length).toBeGreaterThan(0);
    for (const control of controls) {
      const [name, { x, width, height }] = [
        await control.getAttribute('aria-label'),
        await control.boundingBox(),
      ];
      expect(name).toBeTruthy();
      expect(Math.min(width, height), name).toBeGreaterThanOrEqual(44);
      expect(x + width, name).toBeLessThanOrEqual(375);
    }
  };
  await app.page.setViewportSize({ width: 375, height: 667 });
  await audit();
  await app.open(`${'A long name '.repeat(8)}.wav`, toneWav({ channels: 2 }));
  await app.typeRegion(0, 1, 1900, 2100, 'W'.repeat(40));
  await audit();
  expect((await app.canvas.boundingBox()).height).toBeGreaterThanOrEqual(667 / 3);
  await app.tap('Add region');
  await audit();
  await app.tap('Cancel');
  await app.render();
  await app.save();
  await app.tap('Export');
  await expect(app.button('Share ZIP')).toBeEnabled();
  await audit();
  await app.tap('Back');
  await app.tap('Back');
  await audit();
  await app.tap(/^Actions for/);
  await audit();
});
