import { readFileSync } from 'node:fs';

import { createPairedContext } from '../create-test-context';
import { replayCase } from './replay-case';

/** The alerts as they were before the band's text encoding. A pulse has no text and is no alert. */
function collectSentAlerts({ services }) {
  const sentAlerts = [];
  services.alertQueue.outcomes.subscribe(({ alert, outcome }) => {
    if (outcome === 'sent' && alert.kind !== 'wakePulse') sentAlerts.push(alert);
  });
  return sentAlerts;
}

/** On the wire, every alert other than a call and its ending is a notification. */
function toBandKind({ kind }) {
  return kind === 'call' || kind === 'callEnded' ? kind : 'notification';
}

function expectAlertText({ title, body }, { contains, excludes = [] }) {
  const text = `${title}\n${body}`;
  for (const expectedText of contains) expect(text).toContain(expectedText);
  for (const excludedText of excludes) expect(text).not.toContain(excludedText);
  expect(text.isWellFormed()).toBe(true);
}

async function expectCaseAlerts({ expected, ...notificationCase }) {
  const context = await createPairedContext({ modelId: 'smart-band-7' });
  const sentAlerts = collectSentAlerts(context);
  const encodeText = (body) => context.services.bandTextStore.encodeText({ title: '', body }).body;

  await replayCase(context, notificationCase);

  const { receivedAlerts, protocolViolations } = context.band.state;
  expect(sentAlerts.map((alert) => alert.kind)).toEqual(expected.map((alert) => alert.kind));
  expect(receivedAlerts.map((alert) => alert.kind)).toEqual(expected.map(toBandKind));
  for (const [index, expectedAlert] of expected.entries()) {
    expectAlertText(sentAlerts[index], expectedAlert);
    expectAlertText(receivedAlerts[index], { contains: expectedAlert.contains.map(encodeText) });
    expect(sentAlerts[index].title.length).toBeLessThanOrEqual(32);
    expect(sentAlerts[index].body.length).toBeLessThanOrEqual(256);
  }
  expect(protocolViolations).toEqual([]);
  expect(context.platform.errorLog.entries).toEqual([]);
}

/** Defines one test per case of the file at `casesPath`, titled with the case's name. */
export function defineCaseTests(casesPath) {
  const { cases } = JSON.parse(readFileSync(casesPath, 'utf8'));
  for (const notificationCase of cases) {
    test(notificationCase.name, () => expectCaseAlerts(notificationCase));
  }
}
