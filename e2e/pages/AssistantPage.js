import { SAMPLE_INSTALLS } from '../../dev/seed/installs.js';
import { getSampleSurveys } from '../support/sampleSurvey.js';
import { SurveyPage } from './SurveyPage.js';

/** The assistant sheet over the wiring step of a sample thermostat, labelled "Sales floor". */
export class AssistantPage extends SurveyPage {
  get sheet() {
    return this.page.getByRole('dialog', { name: 'Ask about this step' });
  }

  /** Goes from Sites to the wiring step, which also downloads the guide. */
  async openWiringStep() {
    const { small } = SAMPLE_INSTALLS;
    const { label, entries } = getSampleSurveys(small).find(
      (survey) => survey.label === 'Sales floor',
    );
    await this.getText(small.site.name).click();
    await this.openDevice(label);
    await this.answerSteps(
      entries.slice(
        0,
        entries.findIndex(({ step }) => step.kind === 'wiring'),
      ),
    );
  }

  openSheet() {
    return this.getButton('Ask').click();
  }

  async askQuestion(text) {
    await this.getField('Your question').fill(text);
    await this.getButton('Send question').click();
  }

  openCitation(sectionTitle) {
    return this.getButton(`Open in the guide: ${sectionTitle}`).click();
  }

  openQuestions() {
    return this.getButton('See your questions').click();
  }
}
