import { expect } from '@playwright/test';

import { control, press, shown, test } from './support/app';

test('scales and diagrams follow the band, and a diagram opens Chord lookup, which swipes', async ({ page }) => {
  await page.goto('/song/exercise-dominants-round-the-cycle');
  await press(page, 'Scales', 'switch');
  await expect(shown(page, 'C mixolydian')).toBeVisible();
  await expect(shown(page, 'C D E F G A B♭')).toBeVisible();
  await press(page, 'Diagrams: Off');
  await press(page, 'Guitar', 'radio');

  await press(page, 'Play');
  const playing = page.getByRole('button', { name: /^B♭7, frets x 1 3 1 3 1/, pressed: true });
  await expect(playing).toBeInViewport({ ratio: 1, timeout: 20_000 });
  await press(page, 'Pause');
  await press(page, /^E♭7, frets/);

  const first = control(page, /^E♭7, voicing 1 of/, 'img');
  await first.hover();
  const { x, y, height } = (await first.boundingBox())!;
  await page.mouse.down();
  await page.mouse.move(x, y + height / 2, { steps: 6 });
  await page.mouse.up();
  await expect(control(page, /^E♭7, voicing 2 of/, 'img')).toBeInViewport({ ratio: 1 });

  await press(page, 'Piano', 'radio');
  await press(page, 'm9', 'radio');
  await expect(control(page, 'E♭m9, voicing 1 of 4: left hand E♭ 5; right hand G♭ 1, B♭ 2, D♭ 3, F 5', 'img')).toBeVisible();
});
