const { expandLocalTime } = require('./times');

/** The app in one browser context. It finds controls by role and name, as a screen reader does. */
class Phone {
  constructor(page) {
    this.page = page;
  }

  getButton(name) {
    return this.page.getByRole('button', { name });
  }

  /** Finds text in the front layer. Covered screens and other tabs stay in the page, hidden. */
  getText(text) {
    return this.page.getByText(text).and(this.page.locator(':visible:not([aria-hidden=true] *)'));
  }

  tapButton(name) {
    return this.getButton(name).click();
  }

  openTab(name) {
    return this.page.getByRole('tab', { name }).click();
  }

  fillField(name, value) {
    return this.page.getByRole('textbox', { name }).fill(value);
  }

  /** Opens the "From" or "Until" row and enters `localTime` in the picker. */
  async pickTime(rowTitle, localTime) {
    await this.tapButton(new RegExp(`^${rowTitle},`));
    await this.page.getByLabel('Date and time').fill(expandLocalTime(localTime));
    await this.tapButton('Done');
  }

  /** Reads what the stand-ins recorded: notifications, reminders, sharedTexts or calendarEvents. */
  readDeviceRecord(name) {
    return this.page.evaluate((key) => window.nextbayDevice[key], name);
  }
}

module.exports = { Phone };
