import { account } from './account';
import { alerts } from './alerts';
import { common } from './common';
import { countries } from './countries';
import { crash } from './crash';
import { discovery } from './discovery';
import { errors } from './errors';
import { events } from './events';
import { favourites } from './favourites';
import { format } from './format';
import { menu } from './menu';
import { news } from './news';
import { profile } from './profile';
import { reports } from './reports';
import { schedule } from './schedule';
import { settings } from './settings';
import { trucks } from './trucks';

export const en = {
  account,
  alerts,
  common,
  countries,
  crash,
  discovery,
  errors,
  events,
  favourites,
  format,
  menu,
  news,
  profile,
  reports,
  schedule,
  settings,
  trucks,
};
