import { about } from './about';
import { account } from './account';
import { application } from './application';
import { calendar } from './calendar';
import { collections } from './collections';
import { common } from './common';
import { creator } from './creator';
import { dates } from './dates';
import { editor } from './editor';
import { errors } from './errors';
import { filters } from './filters';
import { home } from './home';
import { location } from './location';
import { managePlans } from './managePlans';
import { map } from './map';
import { moderation } from './moderation';
import { plan } from './plan';
import { profile } from './profile';
import { reminders } from './reminders';
import { reviews } from './reviews';
import { tabs } from './tabs';

export const en = {
  about,
  account,
  application,
  calendar,
  collections,
  common,
  creator,
  dates,
  editor,
  errors,
  filters,
  home,
  location,
  managePlans,
  map,
  moderation,
  plan,
  profile,
  reminders,
  reviews,
  tabs,
};

export type Translations = typeof en;
