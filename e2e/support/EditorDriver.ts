import { expect, type Locator } from '@playwright/test';

import type { EditorStep, PlanFieldName } from '@/utils/editor/planFields';

import type { AppDriver } from './AppDriver';

export const PHOTO_PATHS = ['albufera', 'paella', 'cabanyal', 'fireworks'].map(
  (name) => `assets/illustrations/${name}.webp`,
);

/** Operates the open editor in the language of `app`. */
export class EditorDriver {
  constructor(private readonly app: AppDriver) {}

  getInput(label: string): Locator {
    return this.app.page.getByRole('textbox', { name: label, exact: true });
  }

  getField(name: PlanFieldName): Locator {
    return this.getInput(this.app.t(`editor.fields.${name}`));
  }

  async openStep(step: EditorStep): Promise<void> {
    await this.app.page
      .getByRole('tab', { name: this.app.t(`editor.steps.${step}.title`) })
      .click();
  }

  async selectOption(name: string): Promise<void> {
    await this.app.page.getByRole('radio', { name }).last().click();
  }

  async addPhotos(paths: string[]): Promise<void> {
    const fileChooser = this.app.page.waitForEvent('filechooser');
    await this.app.getButton(this.app.t('editor.photos.add')).click();
    await (await fileChooser).setFiles(paths);
  }

  /** Sets the last date or time field with `label`. */
  async pickValue(label: string, value: string): Promise<void> {
    const picker = this.app.page.getByTestId('date-picker');
    await this.app.getButton(`${label},`).click();
    await picker.fill(value);
    await this.app.getButton(this.app.t('common.done')).click();
    await expect(picker).toBeHidden();
  }

  async fillBasics(title: string): Promise<void> {
    await this.getField('title').fill(title);
    await this.selectOption(this.app.t('plan.categories.event'));
    await this.getField('body').fill('Two sets on a rooftop in Russafa, with vermouth in between.');
    await this.getField('recommendation').fill('Come early and sit by the lemon tree.');
  }

  async selectAddress(): Promise<void> {
    await this.getField('address').fill('c/ sueca 21');
    await this.app.getButton('Carrer de Sueca, 21').click();
  }
}
