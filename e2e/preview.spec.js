const {expect, test: baseTest} = require('@playwright/test');

const pressButton = (scope, name) => scope.getByRole('button', {name}).click();

// `app` is the preview's phone frame, on an empty Home.
const test = baseTest.extend({
  async app({page, request}, runTest) {
    await request.post('/dev/reset');
    await page.goto('/');
    const app = page.frameLocator('iframe');
    await pressButton(app, 'Continue');
    await pressButton(app, 'Later');
    await runTest(app);
  },
});

async function runDevAction(page, title) {
  await pressButton(page, title);
  await expect(page.getByRole('status')).toHaveText(`Done. ${title}`);
}

const getScoredRow = (app, name) => app.getByRole('button', {name: `${name}, Today, Score`});

async function addRoad(app, name) {
  await pressButton(app, 'Add a road');
  await app.getByRole('searchbox').fill(name);
  await pressButton(app, name);
  await expect(getScoredRow(app, name)).toBeVisible();
}

test('a road and its score survive a reload while the server fails', async ({app, page}) => {
  await runDevAction(page, 'Weather: overcast');
  await addRoad(app, 'Stelvio Pass');
  await runDevAction(page, 'Server: respond 500');

  await page.reload();

  await expect(getScoredRow(app, 'Stelvio Pass')).toHaveAccessibleName(/Score 82 of 100, Good/);
});

test('a drag across the chart selects the hour under the pointer', async ({app, page}) => {
  await runDevAction(page, 'Weather: afternoon-storm');
  await addRoad(app, 'Sella Pass');
  await getScoredRow(app, 'Sella Pass').click();
  const chart = app.getByLabel('Hourly scores');

  await chart.hover({position: {x: 10, y: 50}});
  await page.mouse.down();
  const {x, y, width} = await chart.boundingBox();
  await page.mouse.move(x + (width * 8.5) / 15, y + 50, {steps: 10});

  await expect(app.getByText('14:00 · Score 0 22° · 8 mm')).toBeVisible();
});

test('a purchase from a locked day opens that day', async ({app}) => {
  await addRoad(app, 'Furka Pass');
  await getScoredRow(app, 'Furka Pass').click();

  await app.getByRole('tab').nth(4).click();
  await pressButton(app, 'Subscribe');

  await expect(app.getByRole('tab').nth(4)).toHaveAttribute('aria-selected', 'true');
});

test("the webcam button shows the camera's page", async ({app, page}) => {
  await page.route(/^https:/, route =>
    route.fulfill({contentType: 'text/html', body: '<h1>Summit camera</h1>'}),
  );
  await addRoad(app, 'Stelvio Pass');
  await getScoredRow(app, 'Stelvio Pass').click();

  await pressButton(app, 'Webcam');

  await expect(app.frameLocator('iframe').getByText('Summit camera')).toBeVisible();
});
