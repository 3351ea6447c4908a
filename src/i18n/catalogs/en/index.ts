import common from './common.json';
import shell from './shell.json';
import cycle from './cycle.json';
import periods from './periods.json';
import entries from './entries.json';
import today from './today.json';
import calendar from './calendar.json';
import journal from './journal.json';
import statistics from './statistics.json';
import pattern from './pattern.json';
import report from './report.json';
import treatments from './treatments.json';
import checkIn from './checkIn.json';
import help from './help.json';
import share from './share.json';
import settings from './settings.json';
import reminders from './reminders.json';
import lock from './lock.json';
import widget from './widget.json';
import backup from './backup.json';
import recovery from './recovery.json';

export default {
  common,
  shell,
  cycle,
  periods,
  entries,
  today,
  calendar,
  journal,
  statistics,
  pattern,
  report,
  treatments,
  checkIn,
  help,
  share,
  settings,
  reminders,
  lock,
  widget,
  backup,
  recovery,
};
