/** Phrases that are about attendance wherever they occur, by the reply that they state. */
export const REPLY_PHRASES = {
  attending: `attending, attend, attendees, coming, going, playing, participating, joining, available
    confirmed, accepted, accept, registered, signed up, count me in, I'm in, be there, can play
    can come, can make it, will play, will come, put me down, love to, see you there, definitely, yes I'm in
    参加, 參加, 出席, 出場, 参加予定, 参加希望, 出席予定, 参加可, 参加可能, 参加できます, 出席できます
    行きます, いきます, 行けます, いけます, 行ける, 確定, 参赛, 參賽, 报名, 報名, 确认, 确定, 确认参加
    確認參加, 确定参加, 报名参加, 能参加, 可以参加, 会参加, 能来, 能去, 我来, 我去, 准时到, 准时参加, 一定到
    确认出席, 算我一个, 承諾`,
  declined: `declined, decline, declines, absent, regrets, apologies, unavailable, cancelled, canceled
    withdrawn, withdrew, dropped out, pulled out, I'm out, count me out, not this time, no can do
    not attending, not coming, not going, not playing, not available, not joining, no longer playing
    can't make it, can't play, can't come, can't attend, can't go, cannot make it, cannot play
    cannot come, cannot attend, unable to attend, unable to play, unable to make it, won't be there
    won't make it, will not attend, will not be there
    不参加, 不參加, 欠席, 欠場, 辞退, キャンセル, 見送り, 見送ります, 参加不可, 参加しません, 参加しない
    参加できません, 参加出来ません, 参加できない, 出席しません, 出席しない, 出席できません, 行けません
    いけません, 行けない, 不出席, 不参赛, 不能参加, 不能參加, 无法参加, 無法參加, 没法参加, 不方便参加
    参加不了, 来不了, 去不了, 打不了, 不来, 不去, 不能来, 缺席, 请假, 請假, 取消, 退出, 退赛, 没空, 婉拒`,
  undecided: `maybe, maybes, undecided, unsure, not sure, tentative, tbc, tbd, pending, unconfirmed
    to be confirmed, not confirmed, if need be, ifneedbe, don't know, possibly, possibles
    未定, 保留, 調整中, 検討中, 確認中, 未確定, わかりません, 分かりません, わからない, 待定, 暂定, 不确定
    不確定, 未确定, 待确认, 待確認, 不一定, 看情况, 再看, 考虑中, 仮の予定`,
  waiting: `waiting list, wait list, waitlist, waitlisted, reserve, reserves, standby, alternates
    キャンセル待ち, 補欠, 候补, 候補, 替补`,
  partyOnly: `party only, dinner only, lunch only, meal only, banquet only, social only, just dinner
    パーティーのみ, パーティのみ, 懇親会のみ, 表彰式のみ, 宴会のみ, パーティーだけ, 懇親会だけ, 只参加晚宴
    仅参加晚宴, 只参加聚餐, 仅参加聚餐, 仅晚宴, 仅聚餐, 只聚餐, 只吃饭`,
  golfOnly: `golf only, just golf, ゴルフのみ, プレーのみ, コンペのみ, 只打球, 仅打球, 只参加比赛, 仅参赛`,
  golfAndParty: `golf and party, golf and dinner, golf & dinner, golf + dinner, 両方参加, 都参加
    ゴルフと懇親会, ゴルフとパーティー, プレーとパーティー, プレーと懇親会, 打球和聚餐, 打球+聚餐, 打球+晚宴`,
  noReply: `no reply, no response, no answer, not replied, not responded, not yet replied, invited
    not yet responded, yet to reply, awaiting reply, awaiting response, haven't replied
    haven't heard, not heard, waiting to hear, still to hear, still to reply
    未回答, 未返信, 未確認, 回答待ち, 返事待ち, 返信待ち, 連絡待ち, 回答なし, 返事なし, 返信なし, 返事がない
    未回复, 未回覆, 没回复, 待回复, 未答复, 未报名`,
};

/** Answers that also occur in names and in other sentences, so they count only by themselves. */
export const SHORT_ANSWERS = {
  attending: `○, ◯, 〇, ◎, ●, ⭕, ✓, ✔, ✅, ☑, √, 👍, y, yes, yep, yeah, yup, in, ok, true
    はい, 出, 参, 可, 是, 来, 去, 能, 可以`,
  declined: '×, ✕, ✖, ✗, ✘, ☓, ❌, ❎, 👎, n, no, nope, out, ng, false, いいえ, 欠, 否, 不可, 不行',
  undecided: '△, ▲, 🔺, ?, ❓, ❔, 🤔',
  noReply: '未',
};

/** Words that may withdraw a person, but that are no complete reply. */
export const WITHDRAWAL_WORDS = `can't, cannot, won't, unable, not able, cancel, withdraw, pull out
  drop out, is out, are out, injured, sick, away, miss this, next time, replaced, instead
  遠慮, 無理, むり, ムリ, だめ, ダメ, やめ, パス, 休み, やすみ, 厳し, 難し, 見合わ, できません, できない, 行けな
  いけな, 来られ, 来れな, 代わり, 不能, 不了, 不打, 无法, 没法, 有事, 出差, 下次`;

export const JOB_TITLES = `社長, 副社長, 会長, 専務, 常務, 取締役, 本部長, 支店長, 部長, 副部長, 次長, 課長
  係長, 室長, 所長, 主任, 顧問, 董事长, 总经理, 经理, 总监, 会长, 秘书长, 队长, 老师, 教练, 教授, 博士`;

export const REMARK_WORDS = {
  /** Words around a reply that do not change it. */
  courtesy: `I, I'm, I'll, I'd, am, is, are, will, would, be, has, please, thanks
    thank you, this time, still, yet, can't wait, looking forward to it
    は, も, で, です, します, する, いたします, 致します, させていただきます, させて頂きます, お願いします
    よろしくお願いします, よろしくお願いいたします, 今回は, ぜひ, 是非, 喜んで, まだ, 私, ご, 我, 已, 了, 也
    这次, 本次, 还, 暂, 谢谢, 先生, 女士, ⛳, 🏌, 😀, 😃, 😄, 😁, 😊, 🙂, 😎, 🎉, ✨, 💪, 🌹, 🌸, ⭐, ★, ☆, ♪`,
  /** Words that fit any reply except attending. */
  apology: `sorry, sadly, unfortunately, afraid, regretfully, 残念ながら, 残念ですが
    すみません, ごめんなさい, 申し訳ありません, 抱歉, 不好意思`,
  /** Words that describe a person, and say nothing about a reply beside them. */
  attribute: `0, +0, 0 r, 0 m, 0 am, 0 pm, 0 名, 0 人, 0 位, 0 歳, 0 岁, 0 回目, ${JOB_TITLES}
    guest, guests, member, members, visitor, visitors, captain, organiser, organizer, secretary
    treasurer, new, beginner, senior, seniors, junior, men, ladies, women, male, female, m, f, nh, avg
    average, score, sales, marketing, finance, engineering, accounts, hr, legal, operations
    幹事, ゲスト, ビジター, 会員, 初参加, 初心者, シニア, レディース, 男, 女, 男性, 女性, 平均, スコア, 本社, 部
    課, 営業, 総務, 経理, 開発, 人事, 製造, 企画, 技術, 管理, 財務, 法務, 広報, 業務, 購買, システム, 会员
    メンバー, 本部, 嘉宾, 访客, 新手, 销售, 营业, 市场, 财务, 技术, 研发, 行政, 运营, 采购`,
  /** Any text with one of these names a company or an office. */
  company: `inc, ltd, llc, corp, plc, 株式会社, 株, 有限会社, 商事, 工業, 建設, 銀行, 物産
    産業, 支店, 支社, 営業所, 公司, 集团, 科技, 银行`,
  /** Arrangements for the day. A short answer after one, as in "cart, no", can be about it. */
  arrangement: `paid, unpaid, not paid, owes, deposit, cash, venmo, £, $, €, ¥, 円, 元
    cart, buggy, no cart, no buggy, needs a, need a, needs, lift, ride, driving, driver, can drive
    walking, vegetarian, veggie, vegan, gluten free, rental clubs, left handed
    車, 車出し, 車出し可, 車出し可能, 車出せます, 車を出せます, 車あり, 車なし, 自家用車, 自走, 電車, 送迎希望
    同乗希望, 現地集合, 直行, 前泊, 支払済, 支払い済, 入金済, 振込済, 集金済, 済, 済み, 支払済み, 支払い済み
    入金済み, 振込済み, 未払い, 未入金, レンタルクラブ, 已转账, 已转, 已付, 已付款, 已交, 已交费, 已缴, 已缴费
    未付, 未付款, 开车, 自驾, 有车, 拼车, 求拼车, 搭车, 需要搭车, 求带, 需接送, 需要接送, 素食, 租杆, 蓝t, 白t
    红t, 金t, 可带0人, 可以带0人, 可带人, 可以带人, 开车带人, 可以开车, 可以开车带人`,
};
