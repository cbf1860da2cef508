import {screen} from '@testing-library/react-native';

import {FakeFailure} from '../../../dev/fakeServer/types';
import {actAs} from '../../../dev/testing/actions';
import {fill, press, startTestApp} from '../../../dev/testing/testApp';

const MESSAGE = 'The printer skips a line.';

async function openFeedback({failureCount = 0} = {}) {
  const app = await startTestApp();
  const requests = [];
  app.server.routes['POST /feedback'] = ({body}) => {
    requests.push(body);
    if (requests.length <= failureCount) {
      throw new FakeFailure(503, 'unavailable');
    }
    return {status: 204};
  };
  await app.render('Feedback');
  await fill('Message', MESSAGE);
  return {app, requests};
}

test('sends the category and the message, and says thank you', async () => {
  const {requests} = await openFeedback();

  await press(/Bug/, 'radio');
  await press('Send feedback');

  expect(await screen.findByText('Thank you!')).toBeVisible();
  expect(requests).toMatchObject([{category: 'bug', message: MESSAGE}]);
});

test('counts an emoji as one character', async () => {
  await openFeedback();

  await fill('Message', 'Good 👍');

  expect(screen.getByText('6/1000')).toBeVisible();
});

test.each([
  [9, 'Write at least 10 characters.'],
  [1001, 'Use 1000 characters or fewer.'],
])('refuses a message of %i characters', async (length, expectedMessage) => {
  const {requests} = await openFeedback();

  await fill('Message', 'x'.repeat(length));
  await press('Send feedback');

  expect(screen.getByText(expectedMessage)).toBeVisible();
  expect(requests).toEqual([]);
});

test('sends the same draft and id again after a failure', async () => {
  const {requests} = await openFeedback({failureCount: 1});
  await press('Send feedback');
  await screen.findByText(/^Not sent/);

  await press('Send feedback');

  await screen.findByText('Thank you!');
  expect(requests[1]).toEqual(requests[0]);
});

test('gives an edited draft a new id', async () => {
  const {requests} = await openFeedback({failureCount: 1});
  await press('Send feedback');
  await screen.findByText(/^Not sent/);

  await fill('Message', `${MESSAGE} Twice.`);
  await press('Send feedback');

  await screen.findByText('Thank you!');
  expect(requests[1].id).not.toBe(requests[0].id);
});

test('keeps the draft after leaving the screen', async () => {
  const {app} = await openFeedback();

  await press('Back');
  await app.navigate('Feedback');

  expect(screen.getByLabelText('Message')).toHaveDisplayValue(MESSAGE);
});

test('does not show the draft to the next employee', async () => {
  const {app} = await openFeedback();

  await app.run(actAs('Cashier'));
  await app.navigate('Feedback');

  expect(screen.getByLabelText('Message')).toHaveDisplayValue('');
});
