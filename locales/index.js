import coreEn from './core.en.json';
import coreEs from './core.es.json';
import documentsEn from './documents.en.json';
import documentsEs from './documents.es.json';
import calendarEn from './calendar.en.json';
import calendarEs from './calendar.es.json';
import deadlinesEn from './deadlines.en.json';
import deadlinesEs from './deadlines.es.json';
import staffEn from './staff.en.json';
import staffEs from './staff.es.json';
import messagingEn from './messaging.en.json';
import messagingEs from './messaging.es.json';
import liveEn from './live.en.json';
import liveEs from './live.es.json';

export const CATALOGS = [
  { en: coreEn, es: coreEs },
  { en: documentsEn, es: documentsEs },
  { en: calendarEn, es: calendarEs },
  { en: deadlinesEn, es: deadlinesEs },
  { en: staffEn, es: staffEs },
  { en: messagingEn, es: messagingEs },
  { en: liveEn, es: liveEs },
];
