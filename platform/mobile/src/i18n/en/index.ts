import backup from './backup.json';
import cloud from './cloud.json';
import common from './common.json';
import demo from './demo.json';
import fronting from './fronting.json';
import groups from './groups.json';
import home from './home.json';
import insights from './insights.json';
import lock from './lock.json';
import members from './members.json';
import notes from './notes.json';
import onboarding from './onboarding.json';
import recovery from './recovery.json';
import relationships from './relationships.json';
import retention from './retention.json';
import sessions from './sessions.json';
import settings from './settings.json';
import support from './support.json';
import time from './time.json';
import timeline from './timeline.json';
import units from './units.json';
import validation from './validation.json';

export const en = {
  backup,
  cloud,
  common,
  demo,
  fronting,
  groups,
  home,
  insights,
  lock,
  members,
  notes,
  onboarding,
  recovery,
  relationships,
  retention,
  sessions,
  settings,
  support,
  time,
  timeline,
  units,
  validation,
};
