import { getEventText, type HealthEvent } from '../../src/domain/events/healthEvent';
import type { NoticeContent } from '../../src/domain/notices/notice';

export function createAdjustmentMessage(points: number, reason: string): NoticeContent {
  const amount = `${Math.abs(points).toLocaleString('en')} pt`;
  const [change, changeEn] = points > 0 ? ['追加しました', 'added'] : ['差し引きました', 'removed'];
  return {
    title: `ポイントを${change}`,
    titleEn: `Points ${changeEn}`,
    body: `事務局が ${amount} を${change}。\n理由：${reason}`,
    bodyEn: `The programme office has ${changeEn} ${amount}.\nReason: ${reason}`,
  };
}

export function createCheckInMessage(event: HealthEvent): NoticeContent {
  const amount = `${event.points.toLocaleString('en')} pt`;
  const [award, awardEn] =
    event.points > 0 ? [`、${amount} を追加し`, ` and added ${amount}`] : ['', ''];
  return {
    title: 'イベントへの参加を登録しました',
    titleEn: 'Your attendance was recorded',
    body: `事務局が「${event.title}」への参加を登録し${award}ました。`,
    bodyEn: `The programme office has checked you in to “${getEventText(event, 'title', 'en')}”${awardEn}.`,
  };
}

const MODERATION_MESSAGES = {
  nameHidden: {
    title: 'ニックネームを非表示にしました',
    titleEn: 'Your nickname is hidden',
    body: 'ランキングとグループで、ニックネームを非表示にしました。メニューのプロフィールで変更し、お問い合わせ先へご連絡ください。',
    bodyEn:
      'Your nickname is hidden in rankings and groups. Please change it under Profile in the Menu, then contact us.',
  },
  nameShown: {
    title: 'ニックネームの非表示を解除しました',
    titleEn: 'Your nickname is no longer hidden',
    body: '事務局によるニックネームの非表示を解除しました。',
    bodyEn: 'The programme office no longer hides your nickname.',
  },
  groupNameHidden: {
    title: 'グループ名を非表示にしました',
    titleEn: 'Your group’s name is hidden',
    body: 'ランキングで、グループ名を非表示にしました。名前を変更し、お問い合わせ先へご連絡ください。',
    bodyEn: 'Your group’s name is hidden in rankings. Please change it, then contact us.',
  },
  groupNameShown: {
    title: 'グループ名の非表示を解除しました',
    titleEn: 'Your group’s name is no longer hidden',
    body: '事務局によるグループ名の非表示を解除しました。',
    bodyEn: 'The programme office no longer hides your group’s name.',
  },
  excluded: {
    title: 'ランキングの対象外になりました',
    titleEn: 'You are no longer ranked',
    body: 'あなたの歩数は、ランキング、平均歩数、対抗戦の集計に含まれなくなります。記録とポイントは、そのまま使えます。お心当たりがない場合は、お問い合わせください。',
    bodyEn:
      'Your steps will not count in rankings, averages or contests. Your records and points are unchanged. If you think this is a mistake, please contact us.',
  },
  included: {
    title: 'ランキングの対象に戻りました',
    titleEn: 'You are ranked again',
    body: '次回の集計から、あなたの歩数がランキング、平均歩数、対抗戦に含まれます。確定した結果は変わりません。',
    bodyEn:
      'From the next update, your steps count in rankings, averages and contests. Final results do not change.',
  },
  groupExcluded: {
    title: 'グループがランキングの対象外になりました',
    titleEn: 'Your group is no longer ranked',
    body: 'あなたのグループは、ランキングと対抗戦の集計に含まれなくなります。お心当たりがない場合は、お問い合わせください。',
    bodyEn:
      'Your group will not count in rankings or contests. If you think this is a mistake, please contact us.',
  },
  groupIncluded: {
    title: 'グループがランキングの対象に戻りました',
    titleEn: 'Your group is ranked again',
    body: '次回の集計から、あなたのグループがランキングと対抗戦に含まれます。確定した結果は変わりません。',
    bodyEn:
      'From the next update, your group counts in rankings and contests. Final results do not change.',
  },
};

export type ModerationMessageName = keyof typeof MODERATION_MESSAGES;

export function createModerationMessage(
  name: ModerationMessageName,
  reason: string,
): NoticeContent {
  const { body, bodyEn, ...titles } = MODERATION_MESSAGES[name];
  return { ...titles, body: `${body}\n理由：${reason}`, bodyEn: `${bodyEn}\nReason: ${reason}` };
}
