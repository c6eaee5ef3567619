import { formatCallAlert } from './format-call-alert';

test.each([
  ['{title} is calling', 'Maya is calling'],
  ['{app}: {title}', 'Chat: Maya'],
  [' ', 'Maya'],
  ['{body}', 'Chat'],
])('the template "%s" gives the title "%s"', (textTemplate, expectedTitle) => {
  const { title } = formatCallAlert(textTemplate, { app: 'Chat', title: 'Maya', body: '' });

  expect(title).toBe(expectedTitle);
});
