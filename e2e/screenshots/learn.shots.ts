import { emulateFontScale, expect } from '../support';
import { learnFixture } from '../support/LearnPage';
import { test as baseTest } from './fixtures';

/** No example of the third module has one of these answers. */
const WRONG_ANSWER = /^(2 against 1|An octave: the notes blend)$/;

const test = baseTest.extend(learnFixture);

test('lesson and quiz', async ({ learn, saveScreenshot }) => {
  await learn.openModule(3);
  await saveScreenshot('learn-module');
  await learn.tapButton('Play Three against two');
  await saveScreenshot('learn-module-playing');
  await learn.tapButton('Take the quiz');
  await saveScreenshot('learn-question');
  await learn.tapButton(WRONG_ANSWER);
  await saveScreenshot('learn-question-wrong');
  for (let count = 0; count < 2; count++) {
    await learn.showNextQuestion();
    await learn.tapButton(WRONG_ANSWER);
  }
  await learn.showNextQuestion();
  await saveScreenshot('learn-score-missed');
});

test('progress', async ({ learn, saveScreenshot }) => {
  await learn.completeFirstModule();
  await saveScreenshot('learn-score-complete');
  await learn.tapButton('Next module');
  await learn.openTab('Learn');
  await saveScreenshot('learn-course');
});

test('practice', async ({ learn, saveScreenshot }) => {
  await learn.openTab('Learn');
  await learn.tapButton('Practice');
  await learn.tapButton(/^Intervals/);
  for (let count = 0; count < 3; count++) {
    await learn.chooseFirstAnswer();
    await learn.showNextQuestion();
  }
  await learn.chooseFirstAnswer();
  await saveScreenshot('learn-practice-answered');
  await learn.tapButton('Back');
  await saveScreenshot('learn-practice');
  await learn.tapButton(/^Find your threshold/);
  await saveScreenshot('learn-threshold');
  await learn.tapButton('Start');
  await expect(learn.getButton('It’s a tone now')).toBeEnabled();
  await saveScreenshot('learn-threshold-sweep');
  await learn.tapButton('It’s a tone now');
  await saveScreenshot('learn-threshold-result');
});

test('large text', async ({ page, learn, saveScreenshot }) => {
  await emulateFontScale(page, 2);
  await learn.openTab('Learn');
  await saveScreenshot('learn-course-large-text');
  await learn.tapButton(/^6\. /);
  await learn.tapButton('Play Into one note');
  await saveScreenshot('learn-module-large-text');
  await learn.tapButton('Quiz');
  await learn.chooseFirstAnswer();
  await saveScreenshot('learn-question-large-text');
});
