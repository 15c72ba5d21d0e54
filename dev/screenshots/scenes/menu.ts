import { DEMO_RESIDENT_ID } from '../../seed/testLogins';
import type { Scene } from '../Scene';

export const showMenu: Scene = async (phone, capture) => {
  const { t } = phone;
  async function captureRow(label: string, name: string): Promise<void> {
    await phone.pressControl(new RegExp(`(^|, )${label}`));
    await capture(name);
    await phone.pressControl(t('common.back'));
  }

  await phone.signIn(DEMO_RESIDENT_ID);
  await phone.pressControl(t('tabs.Menu'), 'tab');
  await phone.waitForText(phone.variant.language === 'ja' ? '萩市' : 'Hagi City');
  await capture('menu');
  await captureRow(t('menu.profile'), 'menu-profile');
  await captureRow(`${t('display.title')},`, 'menu-display');
  await captureRow(t('sources.title'), 'menu-sources');

  await phone.pressControl(t('menu.help'));
  await capture('help');
  for (const topic of ['points', 'transfer', 'estimates'] as const) {
    await captureRow(t(`help.topics.${topic}.title`), `help-${topic}`);
  }
};
