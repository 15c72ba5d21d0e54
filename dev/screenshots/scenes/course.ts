import { DEMO_RESIDENT_ID } from '../../seed/testLogins';
import type { PreviewPhone } from '../PreviewPhone';
import type { Scene } from '../Scene';
import { scrollToText } from './scrollToText';

const COURSE_NAME = /^(やまぐち一周|Around Yamaguchi)/;
const START_STAMP_LABEL = /^(萩市|Hagi City),/;

async function openStampBook(phone: PreviewPhone): Promise<void> {
  await phone.pressControl(COURSE_NAME);
  await phone.pressControl(phone.t('stampBook.seeAll'));
}

export const showCourse: Scene = async (phone, capture) => {
  const { t } = phone;
  await phone.signInAsNewResident({ historyDayCount: 33, seenStampCount: 3 });
  await phone.waitForText(t('newStamp.openStampBook'));
  await capture('course-new-stamps');
  await phone.pressControl(new RegExp(t('newStamp.openShops', { name: '.+' })));
  await capture('shop-list');
  await phone.pressControl(t('common.back'));
  await phone.pressControl(COURSE_NAME);
  await capture('course');
  await phone.pressControl(t('stampBook.seeAll'));
  await capture('course-stamp-book');
  await phone.pressControl(t('stampBook.notReached'));
  await capture('course-stamp-not-reached');
};

export const showCourseSecondLap: Scene = async (phone, capture) => {
  await phone.signIn(DEMO_RESIDENT_ID);
  await openStampBook(phone);
  await capture('course-stamp-book-second-lap');
  await scrollToText(phone, phone.t('milestones.title'));
  await capture('course-milestones');
  await phone.pressControl(START_STAMP_LABEL);
  await capture('course-stamp');
};
