import { acts } from './acts';
import { applicants } from './applicants';
import { auth } from './auth';
import { availability } from './availability';
import { bookings } from './bookings';
import { chat } from './chat';
import { errors } from './errors';
import { favorites } from './favorites';
import { feed } from './feed';
import { format } from './format';
import { home } from './home';
import { jobs } from './jobs';
import { moderation } from './moderation';
import { navigation } from './navigation';
import { notifications } from './notifications';
import { offers } from './offers';
import { payments } from './payments';
import { photos } from './photos';
import { plan } from './plan';
import { posting } from './posting';
import { profile } from './profile';
import { schedule } from './schedule';
import { settings } from './settings';
import { standby } from './standby';
import { ui } from './ui';
import { venues } from './venues';

export const en = {
  acts,
  applicants,
  auth,
  availability,
  bookings,
  chat,
  errors,
  favorites,
  feed,
  format,
  home,
  jobs,
  moderation,
  navigation,
  notifications,
  offers,
  payments,
  photos,
  plan,
  posting,
  profile,
  schedule,
  settings,
  standby,
  ui,
  venues,
};
