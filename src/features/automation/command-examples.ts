import type { Translate } from '../../i18n/localization';
import type { CommandName } from './command';

/** Each example has at most three extras, which is as many as Tasker's Send Intent takes. */
export function buildExampleExtras(
  command: CommandName,
  token: string,
  t: Translate,
): Record<string, string> {
  const parameters: Record<CommandName, Record<string, string>> = {
    alert: { text: t('automation.exampleText') },
    profile: { name: 'default' },
    pause: { minutes: '30' },
    resume: {},
    countdown: { seconds: '300' },
    findBand: {},
  };
  return { token, command, ...parameters[command] };
}
