import { expect, test } from '../support/browserApp';

test('a lesson is offered, hides its answer until asked, and is offered again at the next launch', async ({
  app,
  page,
}) => {
  await app.open('/power');
  await expect(app.get('field-true')).toHaveValue('105');
  await app.tap('action-offer');
  await expect(app.get('field-true')).toHaveValue('100');
  await expect(app.get('lesson-answer')).toHaveCount(0);
  await app.tap('action-answer');
  await expect(app.get('lesson-answer')).toContainText('5 tests in 100');
  await app.tap('action-dismiss');
  await expect(app.get('action-offer')).toHaveCount(0);
  await page.reload();
  await expect(app.get('action-offer')).toBeVisible();
});

test('an answer stays while n changes, and gives way once the population does', async ({ app }) => {
  await app.open('/means');
  await app.tap('action-offer', 'action-answer');
  await app.type('n', 30);
  await expect(app.get('lesson-answer')).toContainText('7.10 mm');
  await app.tap('action-population', 'choice-population-adelie-flippers');
  await expect(app.get('lesson-answer')).toHaveCount(0);
  await app.tap('action-restart');
  await app.expectStats({ 'theory-sd': '3.889' });
  await expect(app.get('action-answer')).toBeVisible();
});

test('the card follows Undo back through the sets, and out of the lesson', async ({ app }) => {
  await app.open('/regression');
  await app.tap('action-presets', 'choice-preset-anscombe', 'choice-set-2', 'choice-set-3', 'action-undo');
  await expect(app.get('choice-set-2')).toBeChecked();
  await app.tap('action-undo', 'action-undo');
  await app.expectStats({ n: '0' });
  await expect(app.get('action-restart')).toBeVisible();
});

test('the result is held back only until the first step is taken', async ({ app }) => {
  await app.open('/power');
  await app.tap('action-presets', 'choice-preset-smaller-alpha');
  await expect(app.get('note-result')).toHaveText('Make your prediction first.');
  await app.tap('choice-alpha-0.01');
  await expect(app.get('note-result')).toContainText('25.5% of samples');
  await app.tap('choice-alpha-0.05');
  await expect(app.get('note-result')).toContainText('50.9% of samples');

  await app.open('/coverage');
  await app.tap('action-offer');
  await expect(app.get('interval-caption')).toHaveText('Make your prediction first.');
  await app.tap('action-simulate-100');
  await expect(app.get('interval-caption')).toContainText('95% of samples');
});

test('a folded card stays folded through the steps, and unfolds when the lesson is opened again', async ({
  app,
}) => {
  await app.open('/means');
  await app.tap('action-offer', 'action-fold', 'action-draw-10');
  await app.expectStats({ count: '10' });
  await expect(app.get('action-answer')).toHaveCount(0);
  await app.tap('action-presets', 'choice-preset-larger-n');
  await expect(app.get('action-answer')).toBeVisible();
});
