import alarms from './alarms.json';
import alertStyle from './alert-style.json';
import apps from './apps.json';
import automation from './automation.json';
import backup from './backup.json';
import band from './band.json';
import bandDetails from './band-details.json';
import bandText from './band-text.json';
import buttonActions from './button-actions.json';
import calls from './calls.json';
import common from './common.json';
import contacts from './contacts.json';
import health from './health.json';
import help from './help.json';
import history from './history.json';
import home from './home.json';
import navigation from './navigation.json';
import notifications from './notifications.json';
import onboarding from './onboarding.json';
import pairing from './pairing.json';
import permissions from './permissions.json';
import profiles from './profiles.json';
import quickReplies from './quick-replies.json';
import reminders from './reminders.json';
import settings from './settings.json';
import tools from './tools.json';
import uploads from './uploads.json';
import widgets from './widgets.json';

export const messages = {
  alarms,
  alertStyle,
  apps,
  automation,
  backup,
  band,
  bandDetails,
  bandText,
  buttonActions,
  calls,
  common,
  contacts,
  health,
  help,
  history,
  home,
  navigation,
  notifications,
  onboarding,
  pairing,
  permissions,
  profiles,
  quickReplies,
  reminders,
  settings,
  tools,
  uploads,
  widgets,
};
