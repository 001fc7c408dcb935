/** Checkout: the read-back, the upload panel, the sign-off and Submit. */
export class CheckoutPage {
  /** @param {import('../support/Phone.js').Phone} phone */
  constructor(phone) {
    this.phone = phone;
    this.page = phone.page;
    this.uploadPanel = this.page.getByTestId('upload-panel');
    this.submitButton = this.page.getByRole('button', { name: 'Submit for review' });
  }

  /** Opens Checkout from the install overview. */
  openCheckout() {
    return this.page.getByRole('button', { name: 'Checkout', exact: true }).click();
  }

  /** Returns the read-back's red row for a step. */
  getBlankItem(deviceLabel, stepLabel) {
    return this.page.getByRole('button', { name: `${deviceLabel}, ${stepLabel},` });
  }

  enterManagerName(name) {
    return this.page.getByLabel("Manager's name").fill(name);
  }

  async sign() {
    await this.page.getByRole('button', { name: 'Tap to sign' }).click();
    await this.phone.drawSignature();
    await this.page.getByRole('button', { name: 'Done' }).click();
  }

  /** Returns a status card's text on the open screen; the screens below stay in the document. */
  getStatus(text) {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }
}
