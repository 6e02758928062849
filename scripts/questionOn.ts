import type {Page} from '@playwright/test';
import {waysToWork} from '../src/techniques/questions';
import {readSum} from '../src/techniques/readSum';
import type {Question} from '../src/types/questions';
import type {Sum} from '../src/types/sums';

/** Reads the sum that a page is asking, and works it. */
export async function questionOn(page: Page): Promise<Question> {
  const prompt = await page.getByTestId('prompt').textContent();
  return waysToWork(readSum(prompt!) as Sum).ways[0]!;
}
