import { SAMPLE_INSTALLS } from '../../dev/seed/installs.js';
import { findSampleSurvey } from '../support/sampleSurvey.js';
import { SitesPage } from './SitesPage.js';
import { SurveyPage } from './SurveyPage.js';

/** The assistant sheet over the wiring step of a sample thermostat, labelled "Sales floor". */
export class AssistantPage extends SurveyPage {
  get sheet() {
    return this.page.getByRole('dialog', { name: 'Ask about this step' });
  }

  /** Signs in, opens the site, which downloads the guide, and opens the sheet on the step. */
  async openSheet() {
    const { label, entries } = findSampleSurvey(SAMPLE_INSTALLS.small, 'Sales floor');
    const wiringIndex = entries.findIndex(({ step }) => step.kind === 'wiring');
    await this.phone.signIn();
    await new SitesPage(this.phone).openSite(SAMPLE_INSTALLS.small.site.name);
    await this.openDevice(label);
    await this.answerSteps(entries.slice(0, wiringIndex));
    await this.getButton('Ask').click();
  }

  async askQuestion(text) {
    await this.getField('Your question').fill(text);
    await this.getButton('Send question').click();
  }

  openCitation(sectionTitle) {
    return this.getButton(`Open in the guide: ${sectionTitle}`).last().click();
  }

  openQuestions() {
    return this.getButton('See your questions').last().click();
  }
}
