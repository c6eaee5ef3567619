import type { AppHarness } from '../dev/app-harness';
import type { DecisionEvent } from '../src/rules/alert-decision';

/** Everything that the simulated band was asked to show, as `title: body` or by its call kind. */
export function listBandAlerts({ band }: AppHarness): string[] {
  return band.state.receivedAlerts.map(({ kind, title, body }) => {
    if (kind === 'call') return `call: ${title}`;
    return kind === 'callEnded' ? kind : `${title}: ${body}`;
  });
}

/** Returns a list that receives each decision of the current services. */
export function collectDecisions({ services }: AppHarness): DecisionEvent[] {
  const events: DecisionEvent[] = [];
  services.decisions.subscribe((event) => events.push(event));
  return events;
}
